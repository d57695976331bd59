import type {ReactNode} from 'react';

export function ActiveCheckInsChip(): ReactNode {
  return null;
}
