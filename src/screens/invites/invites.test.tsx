import {act, fireEvent, screen} from '@testing-library/react-native';
import {buildUser, CLUB_ID} from '../../../test/builders';
import {createDeviceWithoutClub} from '../../../test/clubActions';
import {
  buildJoinRequest,
  INVITE_TOKEN,
  INVITE_URL,
} from '../../../test/clubBuilders';
import {buildErrorHandler} from '../../../test/networkFaults';
import {
  createDevice,
  renderApp,
  type TestDevice,
} from '../../../test/renderApp';
import {pressButton} from '../../../test/userActions';
import {startSession} from '../../store/sessionStore';

const STATUS_ROUTE = `GET /invites/${INVITE_TOKEN}/status`;

function setInviteStatus({api}: TestDevice, status: string) {
  api.routes[STATUS_ROUTE] = () => ({
    status,
    clubName: 'Creek Lease',
    clubId: status === 'already_member' ? CLUB_ID : null,
  });
}

async function createInvitedDevice(status = 'available') {
  const device = await createDeviceWithoutClub();
  setInviteStatus(device, status);
  return device;
}

function launchApp(device: TestDevice, url: string | null) {
  device.adapters.links.initialUrl = url;
  renderApp(device);
}

function signIn({adapters}: TestDevice, displayName: string | null) {
  const user = buildUser({displayName});
  return act(() => startSession(adapters, {token: 'token-2', user}));
}

function findRequestButton() {
  return screen.findByRole('button', {name: 'Request to join'});
}

function findSignInForm() {
  return screen.findByLabelText(/^E-mail/);
}

async function pasteInvite(text: string) {
  await pressButton('Paste invite');
  fireEvent.changeText(screen.getByLabelText('Invite link'), text);
  await pressButton('Open invite');
}

test('an invitee sends a request from the link that launched the app', async () => {
  const device = await createInvitedDevice();
  device.api.routes[`POST /invites/${INVITE_TOKEN}/join-requests`] = () => {
    setInviteStatus(device, 'already_requested');
    return buildJoinRequest();
  };
  launchApp(device, INVITE_URL);

  await pressButton('Request to join');

  expect(await screen.findByText('Request sent')).toBeOnTheScreen();
});

test('a standboard:// link opens while the app runs', async () => {
  const device = await createInvitedDevice();
  renderApp(device);
  await screen.findByText('No clubs yet');

  await act(async () =>
    device.adapters.links.emitUrl(`standboard://join/${INVITE_TOKEN}`),
  );

  expect(await screen.findByText('Creek Lease')).toBeOnTheScreen();
});

test('a link survives a cold start, sign-in and the display name step', async () => {
  const device = createDevice();
  setInviteStatus(device, 'available');
  launchApp(device, INVITE_URL);
  await findSignInForm();
  screen.unmount();
  launchApp(device, null);
  await findSignInForm();

  await signIn(device, null);
  await screen.findByLabelText(/name/i);
  await signIn(device, 'Sam Hollis');

  expect(await findRequestButton()).toBeOnTheScreen();
});

test('a link survives an expired session', async () => {
  const device = await createInvitedDevice();
  device.api.routes[STATUS_ROUTE] = buildErrorHandler(401, 'unauthorized');
  launchApp(device, INVITE_URL);
  await findSignInForm();
  setInviteStatus(device, 'available');

  await signIn(device, 'Sam Hollis');

  expect(await findRequestButton()).toBeOnTheScreen();
});

test('an invite that was shown does not open at the next launch', async () => {
  const device = await createInvitedDevice();
  launchApp(device, INVITE_URL);
  await findRequestButton();
  screen.unmount();

  launchApp(device, null);

  expect(await screen.findByText('No clubs yet')).toBeOnTheScreen();
});

test.each([
  [410, 'invite_expired', 'This invite has expired'],
  [410, 'invite_revoked', 'This invite was withdrawn'],
  [404, 'not_found', "We can't find this invite"],
])(
  'a %i %s response has its own state',
  async (status, code, expectedTitle) => {
    const device = await createInvitedDevice();
    device.api.routes[STATUS_ROUTE] = buildErrorHandler(status, code);

    launchApp(device, INVITE_URL);

    expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  },
);

test('a user who already asked cannot ask again', async () => {
  launchApp(await createInvitedDevice('already_requested'), INVITE_URL);

  expect(await screen.findByText("You've already asked")).toBeOnTheScreen();
  expect(screen.queryByText('Request to join')).toBeNull();
});

test("a member's link leads to the club's map", async () => {
  launchApp(await createInvitedDevice('already_member'), INVITE_URL);

  await pressButton('Open the map');

  expect(await screen.findByRole('tab', {name: 'Map'})).toBeOnTheScreen();
});

test('an invite that failed to load can be retried', async () => {
  const device = await createInvitedDevice();
  device.api.routes[STATUS_ROUTE] = buildErrorHandler(
    503,
    'service_unavailable',
  );
  launchApp(device, INVITE_URL);
  await screen.findByText("That didn't load");
  setInviteStatus(device, 'available');

  await pressButton('Try again');

  expect(await findRequestButton()).toBeOnTheScreen();
});

test('a pasted message opens its invite', async () => {
  renderApp(await createInvitedDevice());

  await pasteInvite(`Join Creek Lease on Standboard: ${INVITE_URL}`);

  expect(await findRequestButton()).toBeOnTheScreen();
});

test('an opened link closes the paste sheet', async () => {
  const device = await createInvitedDevice('already_requested');
  renderApp(device);
  await pressButton('Paste invite');

  await act(async () => device.adapters.links.emitUrl(INVITE_URL));
  await pressButton('Go to your clubs');

  expect(await screen.findByText('No clubs yet')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Invite link')).toBeNull();
});

test('pasted text without an invite is refused', async () => {
  renderApp(await createInvitedDevice());

  await pasteInvite('https://example.com');

  expect(await screen.findByText(/isn't an invite link/)).toBeOnTheScreen();
});
