import {useQuery} from '@tanstack/react-query';
import type {ReactNode} from 'react';
import type {PreviewAdapters} from '../adapters';
import {listTestLogins, signInWithTestLogin} from '../devApi';

export function LoginList({adapters}: {adapters: PreviewAdapters}): ReactNode {
  const {data: logins, isError} = useQuery({
    queryKey: ['logins'],
    queryFn: () => listTestLogins(adapters),
  });
  return (
    <section>
      <h2>Test logins</h2>
      {isError && <p>The API at {adapters.apiUrl} does not respond.</p>}
      <div className="logins">
        {logins?.map(({displayName, email, role}) => (
          <button
            key={email}
            title={email}
            onClick={() => signInWithTestLogin(adapters, email)}>
            <strong>{displayName}</strong>
            {role ?? 'no club'}
          </button>
        ))}
      </div>
    </section>
  );
}
