import {useCallback, type PropsWithChildren, type ReactNode} from 'react';
import {AdaptersContext} from '../hooks/contexts';
import {useStartupTask} from '../hooks/useStartupTask';
import type {Adapters} from '../platform/adapters';
import {persistStore} from '../store/persistStore';
import {restoreSession} from '../store/sessionStore';
import {useThemeStore} from '../store/themeStore';
import {THEME_KEY} from '../sync/storageKeys';

/** Provides the adapters, once the theme and the session are restored from storage. */
export function DeviceProvider({
  adapters,
  children,
}: PropsWithChildren<{adapters: Adapters}>): ReactNode {
  const restoreState = useCallback(async () => {
    // The theme comes first: a restored session would show the light theme until night mode loads.
    await persistStore(useThemeStore, adapters.storage, THEME_KEY);
    await restoreSession(adapters);
  }, [adapters]);
  const isRestored = useStartupTask(restoreState);

  return (
    isRestored && <AdaptersContext value={adapters}>{children}</AdaptersContext>
  );
}
