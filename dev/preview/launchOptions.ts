import {getSelectionKey, THEME_KEY} from '../../src/sync/storageKeys';
import type {PreviewAdapters} from './adapters';
import {signInWithTestLogin} from './devApi';

const OPTION_NAMES = ['login', 'clubId', 'night', 'push'];

/**
 * Applies the `login` (an e-mail address), `clubId`, `night` and `push` (the JSON data of a tapped
 * push) query parameters, then removes them, so that a reload is a plain launch.
 */
export async function applyLaunchOptions(
  adapters: PreviewAdapters,
): Promise<void> {
  const url = new URL(window.location.href);
  const [email, clubId, night, push] = OPTION_NAMES.map(name => {
    const value = url.searchParams.get(name);
    url.searchParams.delete(name);
    return value;
  });
  window.history.replaceState(null, '', url);

  if (push) {
    adapters.push.emitOpen(JSON.parse(push));
  }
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
