import {focusManager, skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {DeviceToken} from '../platform/notifications';
import {saveDeviceToken} from '../services/notifications';
import {usePushStore} from '../store/pushStore';
import {useAdapters, useApiClient} from './contexts';

const UPLOAD_RETRY_INTERVAL_MS = 60_000;

/** The request is idempotent, so a query sends it: once per token, and again after a failure. */
function useDeviceTokenUpload(deviceToken: DeviceToken | null): void {
  const client = useApiClient();
  useQuery({
    queryKey: ['deviceTokenUpload', deviceToken],
    queryFn: deviceToken
      ? () => saveDeviceToken(client, deviceToken).then(() => true)
      : skipToken,
    staleTime: ({state}) => (state.data ? 'static' : 0),
    refetchInterval: ({state}) => !state.data && UPLOAD_RETRY_INTERVAL_MS,
  });
}

/** Registers again on each return to the foreground, since the permission may have changed. */
export function usePushRegistration(isEnabled: boolean): void {
  const {push} = useAdapters();
  const [deviceToken, setDeviceToken] = useState<DeviceToken | null>(null);
  useDeviceTokenUpload(deviceToken);

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      usePushStore.setState({status: await push.register(setDeviceToken)});
    }

    usePushStore.setState({status: null});
    if (isEnabled) {
      registerDevice();
      return focusManager.subscribe(isFocused => isFocused && registerDevice());
    }
  }, [isEnabled, push]);
}
