import type {UseQueryResult} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import {ErrorState} from './ErrorState';
import {Skeleton} from './Skeleton';

interface QueryStateProps<Data> {
  query: UseQueryResult<Data>;
  children(data: Data): ReactNode;
}

/** Renders a query's data whenever it has some, and otherwise its loading or error state. */
export function QueryState<Data>({
  query,
  children,
}: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) {
    return children(query.data);
  }
  return query.error ? (
    <ErrorState error={query.error} onRetry={query.refetch} />
  ) : (
    <Skeleton />
  );
}
