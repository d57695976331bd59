import {
  fireEvent,
  screen,
  waitForElementToBeRemoved,
} from '@testing-library/react-native';
import {renderClubTab} from '../../../test/clubActions';
import {CLUB_PATH} from '../../../test/clubBuilders';
import {reconnectNetwork} from '../../../test/networkActions';
import {pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

async function renderSettings(records: Partial<ClubRecords> = {}) {
  const device = await renderClubTab(records);
  const {api} = device;
  api.routes[`PATCH ${CLUB_PATH}`] = ({data}) => {
    api.records.club = {...api.records.club, ...JSON.parse(data)};
    return api.records.club;
  };
  await pressButton(/Club settings/);
  await screen.findByText('Season start');
  return device;
}

async function typeClubName(name: string) {
  await pressButton(/Club name/);
  fireEvent.changeText(screen.getByLabelText('Club name'), name);
}

test('an admin renames the club', async () => {
  await renderSettings({role: 'admin'});
  await typeClubName('Ridge Camp');

  await pressButton('Save');

  expect(await screen.findByText('Ridge Camp')).toBeOnTheScreen();
});

test('a failed rename keeps the typed name', async () => {
  const {api} = await renderSettings();
  await typeClubName('Ridge Camp');
  api.isUnavailable = true;

  await pressButton('Save');

  await screen.findByText(/having trouble/, {includeHiddenElements: true});
  expect(screen.getByLabelText('Club name')).toHaveDisplayValue('Ridge Camp');
});

test('cancelling a rename asks before it discards the typed name', async () => {
  await renderSettings();
  await typeClubName('Ridge Camp');

  await pressButton('Cancel');
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Club name')).toHaveDisplayValue('Ridge Camp');
});

test('the season start takes a month and a day', async () => {
  const {api} = await renderSettings();
  await pressButton(/Season start/);
  await pressButton('Next month');
  fireEvent.press(screen.getByRole('radio', {name: 'Aug 15'}));

  await pressButton('Save');

  await screen.findByText('Aug 15');
  expect(api.records.club.seasonStart).toBe('08-15');
});

test.each([
  [/Units/, 'Metric (°C, km/h, kg)', {units: 'metric'}],
  [/Time zone/, 'Mountain Time (Denver)', {timezone: 'America/Denver'}],
])('a choice under %s is saved', async (rowName, label, expectedFields) => {
  const {api} = await renderSettings();
  await pressButton(rowName);

  await pressButton(label);

  await screen.findByText(label);
  expect(api.records.club).toMatchObject(expectedFields);
});

test('an admin cannot unlock, transfer or delete the club', async () => {
  await renderSettings({role: 'admin'});

  expect(screen.getByText('Boundary')).toBeOnTheScreen();
  expect(screen.queryByText(/^(Unlock|Transfer|Delete)/)).toBeNull();
});

test('a member can only read the settings', async () => {
  await renderSettings({role: 'member'});

  expect(screen.getByText('Eastern Time (New York)')).toBeOnTheScreen();
  expect(screen.getByRole('button')).toHaveAccessibleName('Back');
});

test('a choice reads "Saving…" until the server responds', async () => {
  const {api} = await renderSettings();
  let sendResponse!: (body: unknown) => void;
  api.routes[`PATCH ${CLUB_PATH}`] = () =>
    new Promise(resolve => (sendResponse = resolve));
  await pressButton(/Units/);

  await pressButton(/^Metric/);

  expect(await screen.findByText('Saving…')).toBeOnTheScreen();
  sendResponse(api.records.club);
  await waitForElementToBeRemoved(() => screen.queryByText('Saving…'));
});

test('offline, the screen says that changes need signal', async () => {
  const device = await renderSettings();
  device.api.isUnavailable = true;

  await reconnectNetwork(device);

  expect(await screen.findByText(/settings needs signal/)).toBeOnTheScreen();
});
