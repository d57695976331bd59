import {useMutation, type UseMutationResult} from '@tanstack/react-query';
import type {LocationResult} from '../platform/device';
import {useAdapters} from './contexts';

const LOCATION_TIMEOUT_MS = 15_000;

/** Asks for the location permission if needed, then takes one fix. */
export function useLocateDevice(): UseMutationResult<
  LocationResult,
  Error,
  void
> {
  const {location} = useAdapters();
  return useMutation({
    mutationFn: async (): Promise<LocationResult> =>
      (await location.requestPermission())
        ? location.getCurrentPosition(LOCATION_TIMEOUT_MS)
        : {status: 'denied'},
  });
}
