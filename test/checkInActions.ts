import {screen} from '@testing-library/react-native';
import type {ClubRecords} from '../src/domain/records';
import {getInstant} from './clubTime';
import {createSignedInDevice, renderApp} from './renderApp';
import {openTab, pressButton} from './userActions';

/** Launches the app at `time` on the club's wall clock. */
export async function renderAppAt(
  time: string,
  records: Partial<ClubRecords> = {},
) {
  const device = await createSignedInDevice(records);
  device.adapters.clock.setTime(getInstant(time));
  renderApp(device);
  await screen.findByLabelText(/^Who's out/, {includeHiddenElements: true});
  return device;
}

export async function openStandSheet(standName: string) {
  await openTab('Bookings');
  await pressButton(new RegExp(`^${standName}, Morning`));
}
