import {act, screen} from '@testing-library/react-native';
import axios from 'axios';
import {AppState, type AppStateStatus} from 'react-native';
import {USER_ID} from '../../test/builders';
import {
  createDevice,
  createSignedInDevice,
  renderApp,
  type TestDevice,
} from '../../test/renderApp';
import {MINUTE_MS} from '../domain/slots';
import {getSelectionKey} from './storageKeys';

// Longer than the longest polling interval, the forecast's.
const BACKGROUND_DURATION_MS = 31 * MINUTE_MS;

const appStateListeners = new Set<(state: AppStateStatus) => void>();

beforeEach(() => {
  jest.useFakeTimers();
  AppState.currentState = 'active';
  jest.mocked(AppState.addEventListener).mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return {remove: () => appStateListeners.delete(listener)};
  });
});
afterEach(() => jest.useRealTimers());

function advanceTime(durationMs: number) {
  return act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function changeAppState(state: AppStateStatus) {
  AppState.currentState = state;
  act(() => appStateListeners.forEach(listener => listener(state)));
  await advanceTime(0);
}

/** Launches the app, moves it to the background, and returns the paths of its later requests. */
async function launchIntoBackground(device: TestDevice, expectedText: string) {
  const requestPaths: unknown[] = [];
  axios.defaults.adapter = request => {
    requestPaths.push(request.url);
    return device.api.adapter(request);
  };
  renderApp(device);
  await screen.findByText(expectedText);
  await advanceTime(1000);
  await changeAppState('background');
  requestPaths.length = 0;
  return requestPaths;
}

describe('in the background', () => {
  test('an open club sends no request', async () => {
    const device = await createSignedInDevice();
    const requestPaths = await launchIntoBackground(device, 'Map');

    await advanceTime(BACKGROUND_DURATION_MS);

    expect(requestPaths).toEqual([]);
  });

  test('the Club picker sends no request', async () => {
    const device = await createSignedInDevice();
    await device.adapters.storage.removeItem(getSelectionKey(USER_ID));
    const requestPaths = await launchIntoBackground(device, 'Create club');

    await advanceTime(BACKGROUND_DURATION_MS);

    expect(requestPaths).toEqual([]);
  });

  test('a failed token revocation is not retried', async () => {
    const device = createDevice();
    await device.adapters.tokenStore.writeToken('ended-token');
    device.api.isUnavailable = true;
    const requestPaths = await launchIntoBackground(device, 'Standboard');

    await advanceTime(BACKGROUND_DURATION_MS);

    expect(requestPaths).toEqual([]);
  });
});

test('a return to the foreground pulls at once', async () => {
  const device = await createSignedInDevice();
  const requestPaths = await launchIntoBackground(device, 'Map');

  await changeAppState('active');

  expect(requestPaths).toContain('/changes');
});
