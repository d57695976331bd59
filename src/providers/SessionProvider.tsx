import {QueryClientProvider} from '@tanstack/react-query';
import {useState, type PropsWithChildren, type ReactNode} from 'react';
import {ApiClientContext, useAdapters} from '../hooks/contexts';
import type {Credentials} from '../services/auth';
import {createApiClient} from '../services/client';
import {expireSession, useSessionStore} from '../store/sessionStore';
import {createQueryClient} from './queryClient';
import {UserProvider} from './UserProvider';

function SessionScope({
  credentials,
  children,
}: PropsWithChildren<{credentials: Credentials | null}>): ReactNode {
  const adapters = useAdapters();
  const token = credentials?.token;
  const [queryClient] = useState(createQueryClient);
  const [client] = useState(() =>
    createApiClient({
      baseUrl: adapters.apiUrl,
      token,
      onUnauthorized: () => token && expireSession(adapters, token),
    }),
  );

  return (
    <ApiClientContext value={client}>
      <QueryClientProvider client={queryClient}>
        {credentials ? (
          <UserProvider credentials={credentials}>{children}</UserProvider>
        ) : (
          children
        )}
      </QueryClientProvider>
    </ApiClientContext>
  );
}

/** Remounts its children for each token, so that no client or cache outlives a session. */
export function SessionProvider({children}: PropsWithChildren): ReactNode {
  const credentials = useSessionStore(state => state.credentials);
  return (
    <SessionScope key={credentials?.token} credentials={credentials}>
      {children}
    </SessionScope>
  );
}
