import type {ReactNode} from 'react';

export function ClubPickerScreen(): ReactNode {
  return null;
}
