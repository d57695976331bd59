import type {ReactNode} from 'react';

export function ClubScreen(): ReactNode {
  return null;
}
