import type {Adapters} from '../../src/platform/adapters';
import {getSelectionKey, THEME_KEY} from '../../src/sync/storageKeys';
import {signInWithTestLogin} from './devApi';

/**
 * Applies the `login` (an e-mail address), `clubId` and `night` query parameters, then removes
 * them, so that a reload is a plain launch.
 */
export async function applyLaunchOptions(adapters: Adapters): Promise<void> {
  const url = new URL(window.location.href);
  const [email, clubId, night] = ['login', 'clubId', 'night'].map(name => {
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    return value;
  });
  window.history.replaceState(null, '', url);

  if (night) {
    await adapters.storage.setItem(
      THEME_KEY,
      JSON.stringify({isNightMode: true}),
    );
  }
  if (email) {
    const user = await signInWithTestLogin(adapters, email);
    await adapters.storage.setItem(
      getSelectionKey(user.id),
      JSON.stringify({clubId}),
    );
  }
}
