import {useQuery} from '@tanstack/react-query';
import type {Coordinates} from '../domain/records';
import {useAdapters} from '../hooks/contexts';

const LOCATION_TIMEOUT_MS = 10_000;

/** Returns the device's position for a map that has nothing else to open on. It never prompts. */
export function useFallbackPosition(isEnabled: boolean): Coordinates | null {
  const {location} = useAdapters();
  const {data} = useQuery({
    queryKey: ['fallbackPosition'],
    queryFn: () => location.getCurrentPosition(LOCATION_TIMEOUT_MS),
    enabled: isEnabled,
  });
  return isEnabled && data?.status === 'located' ? data.position : null;
}
