import Geolocation from '@react-native-community/geolocation';
import {Platform} from 'react-native';
import {checkMultiple, requestMultiple} from 'react-native-permissions';
import {createLocationProvider} from './locationProvider';

jest.mock('react-native-permissions', () =>
  require('react-native-permissions/mock'),
);
jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  watchPosition: jest.fn(() => 1000),
  clearWatch: jest.fn(),
}));

const IOS_PERMISSION = 'ios.permission.LOCATION_WHEN_IN_USE';
const APPROXIMATE_ONLY = {
  'android.permission.ACCESS_FINE_LOCATION': 'denied',
  'android.permission.ACCESS_COARSE_LOCATION': 'granted',
};

const checkPermissions = checkMultiple as jest.Mock;
const requestPermissions = requestMultiple as jest.Mock;
const watchPosition = Geolocation.watchPosition as jest.Mock;

/** Starts a request with a 3 s timeout, and returns once it is watching. */
async function startRequest() {
  const resultPromise = createLocationProvider().getCurrentPosition(3_000);
  await jest.advanceTimersByTimeAsync(0);
  const [onFix, emitError, options] = watchPosition.mock.lastCall;
  const emitFix = (accuracy: number, ageMs = 0) =>
    onFix({
      coords: {latitude: 37.5, longitude: -77.25, accuracy},
      timestamp: Date.now() - ageMs,
    });
  return {resultPromise, emitFix, emitError, options};
}

beforeEach(() => {
  jest.useFakeTimers().clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  checkPermissions.mockResolvedValue({[IOS_PERMISSION]: 'granted'});
});

describe('requestPermission', () => {
  test('reports a denial', async () => {
    requestPermissions.mockResolvedValue({[IOS_PERMISSION]: 'blocked'});

    expect(await createLocationProvider().requestPermission()).toBe(false);
  });

  test('accepts approximate location on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    requestPermissions.mockResolvedValue(APPROXIMATE_ONLY);

    expect(await createLocationProvider().requestPermission()).toBe(true);
    expect(requestPermissions).toHaveBeenCalledWith(
      Object.keys(APPROXIMATE_ONLY),
    );
  });
});

describe('getCurrentPosition', () => {
  test('returns an accurate fix at once and stops watching', async () => {
    const {resultPromise, emitFix} = await startRequest();

    emitFix(8);

    expect(await resultPromise).toEqual({
      status: 'located',
      position: {lat: 37.5, lng: -77.25},
      accuracyMeters: 8,
    });
    expect(Geolocation.clearWatch).toHaveBeenCalledWith(1000);
  });

  test('ignores a cached fix', async () => {
    const {resultPromise, emitFix} = await startRequest();

    emitFix(5, 600_000);
    emitFix(20);

    expect(await resultPromise).toMatchObject({accuracyMeters: 20});
  });

  test('returns the best inaccurate fix at the timeout', async () => {
    const {resultPromise, emitFix} = await startRequest();

    [900, 60, 150].forEach(accuracy => emitFix(accuracy));
    jest.advanceTimersByTime(3_000);

    expect(await resultPromise).toMatchObject({accuracyMeters: 60});
  });

  test('is unavailable at the timeout without a fix', async () => {
    const {resultPromise} = await startRequest();

    jest.advanceTimersByTime(3_000);

    expect(await resultPromise).toEqual({status: 'unavailable'});
  });

  test('is unavailable when location services report an error', async () => {
    const {resultPromise, emitError} = await startRequest();

    emitError({code: 2, message: 'No location provider available.'});

    expect(await resultPromise).toEqual({status: 'unavailable'});
  });

  test('takes the first network fix when Android allows only approximate location', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    checkPermissions.mockResolvedValue(APPROXIMATE_ONLY);
    const {resultPromise, emitFix, options} = await startRequest();

    emitFix(2_000);

    expect(options.enableHighAccuracy).toBe(false);
    expect(await resultPromise).toMatchObject({accuracyMeters: 2_000});
  });

  test('reports a missing permission without a prompt', async () => {
    checkPermissions.mockResolvedValue({[IOS_PERMISSION]: 'denied'});

    expect(await createLocationProvider().getCurrentPosition(3_000)).toEqual({
      status: 'denied',
    });
    expect(requestPermissions).not.toHaveBeenCalled();
  });

  test('is unavailable when the permission check fails', async () => {
    checkPermissions.mockRejectedValue(new Error('E_INVALID_ACTIVITY'));

    expect(await createLocationProvider().getCurrentPosition(3_000)).toEqual({
      status: 'unavailable',
    });
  });
});
