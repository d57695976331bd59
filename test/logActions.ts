import {screen, waitFor} from '@testing-library/react-native';
import type {ClubRecords} from '../src/domain/records';
import {buildStand} from './builders';
import {buildWeather} from './logBuilders';
import {
  createSignedInDevice,
  renderApp,
  restartApp,
  type TestDevice,
} from './renderApp';
import {openTab, pressButton} from './userActions';

export async function renderFeed(records: Partial<ClubRecords> = {}) {
  const device = await createSignedInDevice(records);
  device.api.routes['GET /weather'] = () => buildWeather();
  renderApp(device);
  await openTab('Logs');
  await screen.findByRole('button', {name: 'Log hunt'});
  return device;
}

/** Opens a new log in a club whose only stand is Pine Ridge. */
export async function renderEditor(records: Partial<ClubRecords> = {}) {
  const device = await renderFeed({stands: [buildStand()], ...records});
  await pressButton('Log hunt');
  await screen.findByText(/Partly cloudy/);
  return device;
}

export async function restartOnFeed(device: TestDevice) {
  restartApp(device);
  await openTab('Logs');
}

/** Presses a button that saves a log, and returns the log that the API then has. */
export async function submitLog({api}: TestDevice, buttonName = 'Save log') {
  const previousLogs = api.records.logs;
  await pressButton(buttonName);
  await waitFor(() => {
    expect(api.records.logs).not.toBe(previousLogs);
    expect(screen.queryAllByLabelText(buttonName).length).toBe(0);
  });
  return api.records.logs.at(-1)!;
}
