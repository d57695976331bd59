import type {StoreApi} from 'zustand';
import type {Unsubscribe} from '../platform/device';
import type {KeyValueStorage} from '../platform/storage';

const subscriptions = new Map<unknown, Unsubscribe>();

/** Replaces the state of `store` with the one under `key`, and stores each later change there. */
export async function persistStore<State extends object>(
  store: StoreApi<State>,
  storage: KeyValueStorage,
  key: string,
): Promise<void> {
  const json = await storage.getItem(key);
  subscriptions.get(store)?.();
  store.setState(
    {...store.getInitialState(), ...JSON.parse(json ?? '{}')},
    true,
  );
  subscriptions.set(
    store,
    // A preference that cannot be stored still applies until the app restarts.
    store.subscribe(state =>
      storage.setItem(key, JSON.stringify(state)).catch(() => {}),
    ),
  );
}
