import type {ReactNode} from 'react';

export function ConditionChips(): ReactNode {
  return null;
}
