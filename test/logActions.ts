import {screen, userEvent, waitFor} from '@testing-library/react-native';
import type {ClubRecords} from '../src/domain/records';
import {buildStand} from './builders';
import {buildWeather} from './logBuilders';
import {createSignedInDevice, renderApp, type TestDevice} from './renderApp';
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
  screen.unmount();
  renderApp(device);
  await openTab('Logs');
}

export async function fillField(label: string, text: string) {
  await userEvent.paste(await screen.findByLabelText(label), text);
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
