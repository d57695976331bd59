import {createContext, useContext, type Context} from 'react';
import type {User} from '../domain/records';
import type {Adapters} from '../platform/adapters';
import type {ApiClient} from '../services/client';
import type {SyncEngine} from '../sync/SyncEngine';
import type {SyncManager} from '../sync/SyncManager';

function createRequiredContext<Value>(
  name: string,
): [Context<Value | null>, () => Value] {
  const context = createContext<Value | null>(null);
  function useValue(): Value {
    const value = useContext(context);
    if (value === null) {
      throw new Error(`${name} has no provider`);
    }
    return value;
  }
  return [context, useValue];
}

export const [AdaptersContext, useAdapters] =
  createRequiredContext<Adapters>('AdaptersContext');

export const [ApiClientContext, useApiClient] =
  createRequiredContext<ApiClient>('ApiClientContext');

/** Provided while a user is signed in. */
export const [UserContext, useCurrentUser] =
  createRequiredContext<User>('UserContext');

/** Provided while a user is signed in. */
export const [SyncManagerContext, useSyncManager] =
  createRequiredContext<SyncManager>('SyncManagerContext');

/** Provided to club screens, once the selected club's records are loaded. */
export const [SyncEngineContext, useSyncEngine] =
  createRequiredContext<SyncEngine>('SyncEngineContext');
