import {PortalProvider} from '@gorhom/portal';
import {
  DarkTheme,
  NavigationContainer,
  type Theme,
} from '@react-navigation/native';
import {useMemo, useState, type PropsWithChildren, type ReactNode} from 'react';
import {View} from 'react-native';
import {ConfirmationHost} from '../components/Confirmation';
import {useClubStore} from '../store/clubStore';
import {useSessionStore} from '../store/sessionStore';
import {useSheetStore} from '../store/sheetStore';
import {usePalette, useThemeName} from '../theme/ThemeScope';
import {BackgroundTasks} from './BackgroundTasks';
import {navigationRef} from './clubNavigation';
import {RootNavigator, type SessionStage} from './RootNavigator';

function useNavigationTheme(): Theme {
  const {background} = usePalette();
  const dark = useThemeName() !== 'light';
  return useMemo(
    () => ({
      ...DarkTheme,
      dark,
      colors: {...DarkTheme.colors, background, card: background},
    }),
    [background, dark],
  );
}

function useSessionStage(): SessionStage {
  return useSessionStore(({credentials}) => {
    if (!credentials) {
      return 'signedOut';
    }
    return credentials.user.displayName ? 'signedIn' : 'needsDisplayName';
  });
}

/** Android has no `aria-modal`, so the screens are hidden from TalkBack while a sheet is open. */
function SheetUnderlay({children}: PropsWithChildren): ReactNode {
  const hasOpenSheet = useSheetStore(state => state.sheetIds.length > 0);
  return (
    <View aria-hidden={hasOpenSheet} collapsable={false} className="flex-1">
      {children}
    </View>
  );
}

export function AppNavigation(): ReactNode {
  const stage = useSessionStage();
  const clubId = useClubStore(state => state.clubId);
  const [isReady, setIsReady] = useState(false);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <PortalProvider>
        <SheetUnderlay>
          <RootNavigator stage={stage} />
        </SheetUnderlay>
        {isReady && stage === 'signedIn' && <BackgroundTasks />}
        <ConfirmationHost key={clubId} />
      </PortalProvider>
    </NavigationContainer>
  );
}
