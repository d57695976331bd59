import type {ReactNode} from 'react';

export function CheckInReminders(): ReactNode {
  return null;
}
