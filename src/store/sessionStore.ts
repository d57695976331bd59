/**
 * A session is a stored user and a token in the keychain. A user without a token is an expired
 * session. A token without a user is left by an offline sign-out or by a reinstall on iOS.
 */

import {create} from 'zustand';
import type {User} from '../domain/records';
import type {Adapters} from '../platform/adapters';
import {revokeToken, type Credentials} from '../services/auth';
import {createApiClient} from '../services/client';
import {hasErrorCode} from '../services/errors';
import {getDeviceKey} from '../sync/storageKeys';

const USER_KEY = getDeviceKey('user');

type SessionAdapters = Pick<Adapters, 'apiUrl' | 'storage' | 'tokenStore'>;

interface SessionState {
  credentials: Credentials | null;
  /** The user whose token the server refused. Their outbox stays stored for the next sign-in. */
  expiredUser: User | null;
  /** The token of an ended session, kept only until the server has revoked it. */
  unrevokedToken: string | null;
  /** The name that Apple supplied, which prefills the display name. */
  suggestedName: string | null;
}

const EMPTY_STATE: SessionState = {
  credentials: null,
  expiredUser: null,
  unrevokedToken: null,
  suggestedName: null,
};

export const useSessionStore = create<SessionState>(() => EMPTY_STATE);

function replaceState(state: Partial<SessionState>): void {
  useSessionStore.setState({...EMPTY_STATE, ...state});
}

export async function restoreSession({
  storage,
  tokenStore,
}: SessionAdapters): Promise<void> {
  const [userJson, token] = await Promise.all([
    storage.getItem(USER_KEY),
    tokenStore.readToken(),
  ]);
  const user: User | null = JSON.parse(userJson ?? 'null');
  replaceState(
    token && user
      ? {credentials: {token, user}}
      : {expiredUser: user, unrevokedToken: token},
  );
}

export async function startSession(
  adapters: SessionAdapters,
  credentials: Credentials,
  suggestedName: string | null = null,
): Promise<void> {
  // The keychain holds one token, so this is the last chance to revoke the previous one.
  await revokeEndedSession(adapters);
  useSessionStore.setState({unrevokedToken: null});
  // An interrupted start must not pair the new token with an expired user.
  await adapters.storage.removeItem(USER_KEY);
  await adapters.tokenStore.writeToken(credentials.token);
  await adapters.storage.setItem(USER_KEY, JSON.stringify(credentials.user));
  replaceState({credentials, suggestedName});
}

/** Ignores `user` unless they are still signed in. */
export async function updateSessionUser(
  {storage}: SessionAdapters,
  user: User,
): Promise<void> {
  const {credentials} = useSessionStore.getState();
  if (credentials?.user.id === user.id) {
    replaceState({credentials: {...credentials, user}});
    await storage.setItem(USER_KEY, JSON.stringify(user));
  }
}

/** Leaves the token for `revokeEndedSession`, so that signing out never waits for the network. */
export async function endSession({storage}: SessionAdapters): Promise<void> {
  await storage.removeItem(USER_KEY);
  replaceState({
    unrevokedToken: useSessionStore.getState().credentials?.token ?? null,
  });
}

/** Revokes `unrevokedToken`, and its device token with it. A failed request keeps it for a retry. */
export async function revokeEndedSession({
  apiUrl,
  tokenStore,
}: SessionAdapters): Promise<void> {
  const token = useSessionStore.getState().unrevokedToken;
  if (!token) {
    return;
  }
  const isRevoked = await revokeToken(
    createApiClient({baseUrl: apiUrl, token}),
  ).then(
    () => true,
    error => hasErrorCode(error, 'unauthorized'),
  );
  if (isRevoked && useSessionStore.getState().unrevokedToken === token) {
    useSessionStore.setState({unrevokedToken: null});
    await tokenStore.clearToken();
  }
}

/** Expires the session if `token` is still its token; a late response may belong to an earlier one. */
export async function expireSession(
  {tokenStore}: SessionAdapters,
  token: string,
): Promise<void> {
  const {credentials} = useSessionStore.getState();
  if (credentials?.token === token) {
    replaceState({expiredUser: credentials.user});
    await tokenStore.clearToken();
  }
}
