import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from '@tanstack/query-persist-client-core';
import {
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import {memoizeByIdentity} from '../domain/collections';
import type {ScopedStorage} from '../sync/ScopedStorage';

interface CachedQueryOptions<Data> {
  queryKey: QueryKey;
  queryFn(): Promise<Data>;
  enabled?: boolean;
  staleTime?: number;
  refetchInterval?: number;
}

export const getPersister = memoizeByIdentity((storage: ScopedStorage) =>
  createQueryPersister<PersistedQuery>({
    prefix: 'query',
    maxAge: Infinity,
    serialize: query => query,
    deserialize: query => query,
    storage: {
      getItem: name => storage.readValue(name),
      // A response that cannot be cached is still shown.
      setItem: (name, query) =>
        storage.writeValues({[name]: query}).catch(() => {}),
      removeItem: name => storage.removeValues([name]),
    },
  }),
);

/**
 * A query whose last response is kept in `storage` and shown at once, also after an offline start.
 * Pass the sync manager's storage for a user's data and the sync engine's for a club's.
 */
export function useCachedQuery<Data>(
  storage: ScopedStorage,
  options: CachedQueryOptions<Data>,
): UseQueryResult<Data> {
  return useQuery({...options, persister: getPersister(storage).persisterFn});
}
