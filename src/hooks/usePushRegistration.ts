import {focusManager, skipToken, useQuery} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import type {DeviceToken} from '../platform/notifications';
import type {ApiClient} from '../services/client';
import {deleteDeviceToken, saveDeviceToken} from '../services/notifications';
import {usePushStore} from '../store/pushStore';
import {useAdapters, useApiClient} from './contexts';

const RETRY_INTERVAL_MS = 60_000;

type Registration = DeviceToken | 'denied';

/** A denial deletes any earlier token, because a registered token stops the e-mail fallback. */
function sendRegistration(
  client: ApiClient,
  registration: Registration,
): Promise<void> {
  return registration === 'denied'
    ? deleteDeviceToken(client)
    : saveDeviceToken(client, registration);
}

/** The request is idempotent, so a query sends it: once per change, and again after a failure. */
function useRegistrationUpload(registration: Registration | null): void {
  const client = useApiClient();
  useQuery({
    queryKey: ['pushRegistration', registration],
    queryFn: registration
      ? () => sendRegistration(client, registration).then(() => true)
      : skipToken,
    gcTime: 0,
    staleTime: ({state}) => (state.data ? 'static' : 0),
    refetchInterval: ({state}) => !state.data && RETRY_INTERVAL_MS,
  });
}

/** Registers again on each return to the foreground, since the permission may have changed. */
export function usePushRegistration(isEnabled: boolean): void {
  const {push} = useAdapters();
  const [registration, setRegistration] = useState<Registration | null>(null);
  useRegistrationUpload(registration);

  useEffect(() => {
    async function registerDevice(): Promise<void> {
      const status = await push.register(setRegistration);
      usePushStore.setState({status});
      if (status === 'denied') {
        setRegistration(status);
      }
    }

    usePushStore.setState({status: null});
    if (isEnabled) {
      registerDevice();
      return focusManager.subscribe(isFocused => isFocused && registerDevice());
    }
  }, [isEnabled, push]);
}
