import type {PropsWithChildren, ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
import {useSessionStore} from '../store/sessionStore';
import {useThemeStore} from '../store/themeStore';
import type {ThemeName} from '../theme/palettes';
import {ThemeScope} from '../theme/ThemeScope';

function useActiveTheme(): ThemeName {
  const colorScheme = useColorScheme();
  const isNightMode = useThemeStore(state => state.isNightMode);
  const isSignedIn = useSessionStore(state => state.credentials !== null);
  if (isNightMode) {
    return 'night';
  }
  // The launch and sign-in screens are always dark, so that starting the app never flashes white.
  return colorScheme === 'light' && isSignedIn ? 'light' : 'dark';
}

export function ThemeProvider({children}: PropsWithChildren): ReactNode {
  const theme = useActiveTheme();
  return (
    <ThemeScope theme={theme}>
      <StatusBar
        barStyle={theme === 'light' ? 'dark-content' : 'light-content'}
      />
      {children}
    </ThemeScope>
  );
}
