import {render, screen} from '@testing-library/react-native';
import axios from 'axios';
import {App} from '../App';
import type {ClubRecords} from '../src/domain/records';
import {startSession} from '../src/store/sessionStore';
import {useSlotStore} from '../src/store/slotStore';
import {getSelectionKey} from '../src/sync/storageKeys';
import {buildClubRecords, buildUser, CLUB_ID, USER_ID} from './builders';
import {createTestAdapters} from './fakes/adapters';
import {InMemoryApi} from './InMemoryApi';

export type TestDevice = ReturnType<typeof createDevice>;

/** Returns a signed-out device, and routes every request to its API. */
export function createDevice(records: Partial<ClubRecords> = {}) {
  const adapters = createTestAdapters();
  const api = new InMemoryApi(buildClubRecords(records), adapters.clock);
  axios.defaults.adapter = api.adapter;
  return {adapters, api};
}

/** Returns a device on which Sam Hollis is signed in with the club selected. */
export async function createSignedInDevice(records: Partial<ClubRecords> = {}) {
  const device = createDevice(records);
  await startSession(device.adapters, {token: 'token-1', user: buildUser()});
  await device.adapters.storage.setItem(
    getSelectionKey(USER_ID),
    JSON.stringify({clubId: CLUB_ID}),
  );
  return device;
}

export function renderApp({adapters}: TestDevice) {
  useSlotStore.setState(useSlotStore.getInitialState());
  render(<App adapters={adapters} />);
}

/** Force-quits and launches the app. */
export function restartApp(device: TestDevice) {
  screen.unmount();
  renderApp(device);
}
