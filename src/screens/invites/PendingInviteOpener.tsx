import type {ReactNode} from 'react';

export function PendingInviteOpener(): ReactNode {
  return null;
}
