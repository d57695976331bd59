import {fireEvent, screen} from '@testing-library/react-native';
import {buildCheckIn, OTHER_USER_ID} from '../../../test/builders';
import {CLUB_PATH, createClubDevice} from '../../../test/clubBuilders';
import {renderApp} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import type {ClubRecords} from '../../domain/records';

async function renderSettings(records: Partial<ClubRecords> = {}) {
  const device = await createClubDevice(records);
  const {api} = device;
  api.routes[`PATCH ${CLUB_PATH}`] = ({data}) => {
    api.records.club = {...api.records.club, ...JSON.parse(data)};
    return api.records.club;
  };
  renderApp(device);
  await openTab('Club');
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

test("deletion offers the club's archive and names who is still out", async () => {
  await renderSettings({checkIns: [buildCheckIn({userId: OTHER_USER_ID})]});

  await pressButton('Delete club');

  expect(await screen.findByText('Save a copy of the club')).toBeOnTheScreen();
  expect(screen.getByText('Not checked out: Dale Walker')).toBeOnTheScreen();
});

test('deletion requires a typed name', async () => {
  await renderSettings();
  await pressButton('Delete club');

  await pressButton('Delete club for everyone');

  expect(
    await screen.findByText("Type the club's name first."),
  ).toBeOnTheScreen();
});
