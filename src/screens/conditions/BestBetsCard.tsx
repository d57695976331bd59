import type {ReactNode} from 'react';

export function BestBetsCard(): ReactNode {
  return null;
}
