import {create} from 'zustand';
import type {User} from '../domain/records';
import type {Adapters} from '../platform/adapters';
import type {Credentials} from '../services/auth';
import {getDeviceKey} from '../sync/storageKeys';

const USER_KEY = getDeviceKey('user');

type SessionStorage = Pick<Adapters, 'storage' | 'tokenStore'>;

interface SessionState {
  credentials: Credentials | null;
  /** The user whose token the server refused. Their outbox stays stored for the next sign-in. */
  expiredUser: User | null;
}

export const useSessionStore = create<SessionState>(() => ({
  credentials: null,
  expiredUser: null,
}));

export async function restoreSession({
  storage,
  tokenStore,
}: SessionStorage): Promise<void> {
  const [userJson, token] = await Promise.all([
    storage.getItem(USER_KEY),
    tokenStore.readToken(),
  ]);
  if (token && !userJson) {
    // The iOS keychain survives a reinstall.
    await tokenStore.clearToken();
  }
  const credentials =
    token && userJson ? {token, user: JSON.parse(userJson)} : null;
  useSessionStore.setState({credentials, expiredUser: null});
}

export async function startSession(
  {storage, tokenStore}: SessionStorage,
  credentials: Credentials,
): Promise<void> {
  await tokenStore.writeToken(credentials.token);
  await storage.setItem(USER_KEY, JSON.stringify(credentials.user));
  useSessionStore.setState({credentials, expiredUser: null});
}

export async function endSession(
  {storage, tokenStore}: SessionStorage,
  expiredUser: User | null = null,
): Promise<void> {
  useSessionStore.setState({credentials: null, expiredUser});
  await Promise.all([storage.removeItem(USER_KEY), tokenStore.clearToken()]);
}

/** Ends the session if `token` is still its token; a late response may belong to an earlier one. */
export async function expireSession(
  adapters: SessionStorage,
  token: string,
): Promise<void> {
  const {credentials} = useSessionStore.getState();
  if (credentials?.token === token) {
    await endSession(adapters, credentials.user);
  }
}
