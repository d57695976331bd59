import type {ReactNode} from 'react';
import type {Stand} from '../../domain/records';

export function RecentLogs(_: {stand: Stand}): ReactNode {
  return null;
}
