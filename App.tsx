import './global.css';
import './src/i18n';
import type {ReactNode} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {DoubleTapGuard} from './src/components/DoubleTapGuard';
import {ToastHost} from './src/components/Toast';
import {AppNavigation} from './src/navigation/AppNavigation';
import type {Adapters} from './src/platform/adapters';
import {DeviceProvider} from './src/providers/DeviceProvider';
import {ErrorBoundary} from './src/providers/ErrorBoundary';
import {SessionProvider} from './src/providers/SessionProvider';
import {ThemeProvider} from './src/providers/ThemeProvider';
import {InviteLinkListener} from './src/screens/invites/InviteLinkListener';

export function App({adapters}: {adapters: Adapters}): ReactNode {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <ErrorBoundary>
            <DeviceProvider adapters={adapters}>
              <InviteLinkListener />
              <SessionProvider>
                <AppNavigation />
              </SessionProvider>
            </DeviceProvider>
          </ErrorBoundary>
          <ToastHost />
          <DoubleTapGuard />
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
