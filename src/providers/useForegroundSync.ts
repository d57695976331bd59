import {focusManager, onlineManager} from '@tanstack/react-query';
import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useAdapters} from '../hooks/contexts';
import type {SyncManager} from '../sync/SyncManager';

/** Runs `manager` while the app is in the foreground, and restarts it when the network returns. */
export function useForegroundSync(manager: SyncManager): void {
  const {network} = useAdapters();

  useEffect(() => {
    function applyAppState(): void {
      const isInForeground = AppState.currentState !== 'background';
      focusManager.setFocused(isInForeground);
      if (isInForeground) {
        manager.start();
      } else {
        manager.stop();
      }
    }

    applyAppState();
    const appStateSubscription = AppState.addEventListener(
      'change',
      applyAppState,
    );
    const unsubscribeFromNetwork = network.subscribe(isConnected => {
      onlineManager.setOnline(isConnected);
      // After a disconnection too: the failed sync is what shows the offline banner.
      applyAppState();
    });
    return () => {
      appStateSubscription.remove();
      unsubscribeFromNetwork();
      manager.stop();
    };
  }, [manager, network]);
}
