import {fireEvent, screen} from '@testing-library/react-native';
import {buildClub} from '../../../test/builders';
import {createDeviceWithoutClub} from '../../../test/clubActions';
import {buildClubSummary, buildJoinRequest} from '../../../test/clubBuilders';
import {createSignedInDevice, renderApp} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';

async function renderCreationForm(name: string) {
  const device = await createDeviceWithoutClub();
  renderApp(device);
  await screen.findByText('No clubs yet');
  await pressButton('Create club');
  fireEvent.changeText(await screen.findByLabelText('Club name'), name);
  return device;
}

test("a club's row opens its map", async () => {
  const device = await createDeviceWithoutClub();
  device.api.routes['GET /clubs'] = () => [buildClubSummary()];
  renderApp(device);

  await pressButton(/Owner · 2 members/);

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});

test('the clubs are listed after an offline restart', async () => {
  const device = await createDeviceWithoutClub();
  device.api.routes['GET /clubs'] = () => [buildClubSummary({role: 'admin'})];
  renderApp(device);
  await screen.findByText('Creek Lease');
  screen.unmount();
  device.api.isUnavailable = true;

  renderApp(device);

  expect(await screen.findByText('Admin · 2 members')).toBeOnTheScreen();
});

test('a stored club is listed although the club list never loaded', async () => {
  const device = await createSignedInDevice();
  renderApp(device);
  await screen.findByRole('tab', {name: 'Map'});
  device.api.isUnavailable = true;

  await pressButton('Creek Lease, switch club');

  expect(await screen.findByText('Owner · 2 members')).toBeOnTheScreen();
});

test('each join request shows its status', async () => {
  const device = await createDeviceWithoutClub();
  device.api.routes['GET /me/join-requests'] = () => [
    buildJoinRequest(),
    buildJoinRequest({id: 'request-2', clubId: 'club-2', status: 'denied'}),
  ];

  renderApp(device);

  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  expect(screen.getByText('Not approved')).toBeOnTheScreen();
});

test('a cancelled request leaves the list', async () => {
  const device = await createDeviceWithoutClub();
  const requests = [buildJoinRequest()];
  device.api.routes['GET /me/join-requests'] = () => [...requests];
  device.api.routes['POST /me/join-requests/request-1/cancel'] = () =>
    requests.pop();
  renderApp(device);

  await pressButton('Cancel request to join Creek Lease');
  await pressButton('Cancel request');

  expect(await screen.findByText('No clubs yet')).toBeOnTheScreen();
});

test('a new club gets the trimmed name and the chosen timezone', async () => {
  const {api} = await renderCreationForm(' Creek Lease ');
  api.routes['POST /clubs'] = () => buildClub();
  await pressButton(/Time zone/);
  fireEvent.changeText(screen.getByLabelText('Search'), 'dallas');
  await pressButton(/Central Time \(Chicago\)/);

  await pressButton('Create club');

  await screen.findByRole('tab', {name: 'Map'});
  expect(api.listRequestBodies('POST /clubs')).toEqual([
    {name: 'Creek Lease', timezone: 'America/Chicago'},
  ]);
});

test.each([
  [' C ', 'Use at least 2 characters.'],
  ['C'.repeat(61), 'Use 60 characters or fewer.'],
])('the club name %j is refused', async (name, expectedMessage) => {
  await renderCreationForm(name);

  await pressButton('Create club');

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
});

test('a failed creation keeps the typed name', async () => {
  const {api} = await renderCreationForm('Creek Lease');
  api.isUnavailable = true;

  await pressButton('Create club');

  expect(await screen.findByText(/having trouble/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Club name')).toHaveDisplayValue('Creek Lease');
});
