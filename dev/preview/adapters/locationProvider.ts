import type {
  LocationProvider,
  LocationResult,
} from '../../../src/platform/device';

async function getPermissionState(): Promise<PermissionState> {
  const permission = await navigator.permissions.query({name: 'geolocation'});
  return permission.state;
}

function requestPosition(timeoutMs: number): Promise<LocationResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({coords}) =>
        resolve({
          status: 'located',
          position: {lat: coords.latitude, lng: coords.longitude},
          accuracyMeters: coords.accuracy,
        }),
      error =>
        resolve({
          status:
            error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable',
        }),
      {enableHighAccuracy: true, timeout: timeoutMs},
    ),
  );
}

export const locationProvider: LocationProvider = {
  async requestPermission() {
    if ((await getPermissionState()) === 'prompt') {
      // Only a position request shows the prompt. Its timeout starts after the user's decision.
      await requestPosition(1);
    }
    return (await getPermissionState()) === 'granted';
  },

  async getCurrentPosition(timeoutMs) {
    return (await getPermissionState()) === 'granted'
      ? requestPosition(timeoutMs)
      : {status: 'denied'};
  },
};
