import Geolocation, {
  type GeolocationResponse,
} from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {
  checkMultiple,
  PERMISSIONS,
  requestMultiple,
  RESULTS,
  type Permission,
} from 'react-native-permissions';
import type {LocationProvider, LocationResult} from '../device';

const MAX_FIX_AGE_MS = 15_000;
const TARGET_ACCURACY_METERS = 35;

/** Lists the permissions from the most precise. Android 12 ignores a request for FINE alone. */
function listPermissions(): Permission[] {
  return Platform.OS === 'ios'
    ? [PERMISSIONS.IOS.LOCATION_WHEN_IN_USE]
    : [
        PERMISSIONS.ANDROID.ACCESS_FINE_LOCATION,
        PERMISSIONS.ANDROID.ACCESS_COARSE_LOCATION,
      ];
}

/**
 * Resolves to the first fix within the target accuracy, or to the best fix at the timeout. The
 * library's `getCurrentPosition` takes the first fix, which on iOS can be cached from the drive in.
 */
function waitForBestFix(
  timeoutMs: number,
  isPrecise: boolean,
): Promise<LocationResult> {
  return new Promise(resolve => {
    let result: LocationResult = {status: 'unavailable'};
    const watchId = Geolocation.watchPosition(recordFix, stopWatching, {
      // With only the COARSE permission, Android has no provider for a high-accuracy request.
      enableHighAccuracy: isPrecise,
      distanceFilter: 0,
    });
    const timer = setTimeout(stopWatching, timeoutMs);

    function stopWatching(): void {
      clearTimeout(timer);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }

    function recordFix({coords, timestamp}: GeolocationResponse): void {
      if (Date.now() - timestamp > MAX_FIX_AGE_MS) {
        return;
      }
      if (
        result.status !== 'located' ||
        coords.accuracy < result.accuracyMeters
      ) {
        result = {
          status: 'located',
          position: {lat: coords.latitude, lng: coords.longitude},
          accuracyMeters: coords.accuracy,
        };
      }
      if (!isPrecise || coords.accuracy <= TARGET_ACCURACY_METERS) {
        stopWatching();
      }
    }
  });
}

export function createLocationProvider(): LocationProvider {
  Geolocation.setRNConfiguration({
    skipPermissionRequests: true,
    enableBackgroundLocationUpdates: false,
    locationProvider: 'android',
  });
  const permissions = listPermissions();

  return {
    async requestPermission() {
      const statuses = await requestMultiple(permissions);
      return Object.values(statuses).includes(RESULTS.GRANTED);
    },

    async getCurrentPosition(timeoutMs) {
      try {
        const statuses = await checkMultiple(permissions);
        const grantedIndex = permissions.findIndex(
          permission => statuses[permission] === RESULTS.GRANTED,
        );
        return grantedIndex === -1
          ? {status: 'denied'}
          : await waitForBestFix(timeoutMs, grantedIndex === 0);
      } catch {
        return {status: 'unavailable'};
      }
    },
  };
}
