import {fireEvent, screen} from '@testing-library/react-native';
import {buildUser} from '../../../test/builders';
import {buildErrorHandler} from '../../../test/networkFaults';
import {
  createDevice,
  createSignedInDevice,
  renderApp,
  restartApp,
  type TestDevice,
} from '../../../test/renderApp';
import {openTab, pressButton} from '../../../test/userActions';
import {ApiError} from '../../services/errors';

const CORRECT_CODE = '482913';
const NEW_USER = buildUser({displayName: null});

function addSignInRoutes({api}: TestDevice, user = buildUser()) {
  api.routes['GET /auth/methods'] = () => ({apple: true});
  api.routes['POST /auth/codes'] = () => {};
  api.routes['POST /auth/tokens'] = ({data}) => {
    if (JSON.parse(data).code !== CORRECT_CODE) {
      throw new ApiError(401, 'invalid_code', 'code is incorrect');
    }
    return {token: 'token-2', user};
  };
  api.routes['POST /auth/apple/nonces'] = () => ({nonce: 'nonce-1'});
  api.routes['POST /auth/apple/tokens'] = () => ({token: 'token-2', user});
  api.routes['GET /clubs'] = api.routes['GET /me/join-requests'] = () => [];
  api.routes['PATCH /me'] = ({data}) => ({...user, ...JSON.parse(data)});
}

function renderSignIn(user = buildUser()) {
  const device = createDevice();
  addSignInRoutes(device, user);
  renderApp(device);
  return device;
}

async function requestCode(email = 'sam@example.com') {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send me a code');
}

async function enterCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);
}

async function expectSignedIn({adapters}: TestDevice) {
  await screen.findByText('No clubs yet');
  expect(await adapters.tokenStore.readToken()).toBe('token-2');
}

describe('by e-mail', () => {
  test('the address is trimmed and lower-cased', async () => {
    const {api} = renderSignIn();

    await requestCode(' Sam@Example.com ');

    await screen.findByText('sam@example.com');
    expect(api.listRequestBodies('POST /auth/codes')).toEqual([
      {email: 'sam@example.com'},
    ]);
  });

  test('a malformed address is refused without a request', async () => {
    const {api} = renderSignIn();

    await requestCode('sam@example');

    await screen.findByText("That doesn't look like an e-mail address.");
    expect(api.listRequestBodies('POST /auth/codes')).toEqual([]);
  });

  test('a wrong code is cleared, and the correct one then signs in', async () => {
    const device = renderSignIn();
    await requestCode();
    await enterCode('000000');
    await screen.findByText('That code is wrong or has expired.');
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');

    await enterCode(CORRECT_CODE);

    await expectSignedIn(device);
  });

  test('the fifth wrong code asks for a new one', async () => {
    renderSignIn();
    await requestCode();
    for (const code of ['000001', '000002', '000003', '000004']) {
      await enterCode(code);
      await screen.findByText('That code is wrong or has expired.');
    }

    await enterCode('000005');

    expect(await screen.findByText(/^Too many wrong tries/)).toBeOnTheScreen();
  });

  test('a code entered during an outage is kept for a retry', async () => {
    const device = renderSignIn();
    await requestCode();
    await screen.findByLabelText('6-digit code');
    device.api.isUnavailable = true;
    await enterCode(CORRECT_CODE);
    await screen.findByText(/server is having trouble/);
    device.api.isUnavailable = false;

    await pressButton('Sign in');

    await expectSignedIn(device);
  });

  test('a new code can be sent after 30 seconds, which restarts the countdown', async () => {
    const {api, adapters} = renderSignIn();
    await requestCode();
    const waitingButton = {name: 'Send a new code in 30 s', disabled: true};
    await screen.findByRole('button', waitingButton);
    adapters.clock.advanceTime(30_000);

    await pressButton('Send a new code');

    await screen.findByRole('button', waitingButton);
    expect(api.listRequestBodies('POST /auth/codes')).toHaveLength(2);
  });

  test('the last code can still be entered at the rate limit', async () => {
    const device = renderSignIn();
    device.api.routes['POST /auth/codes'] = buildErrorHandler(
      429,
      'rate_limited',
    );
    await requestCode();
    await screen.findByText(/^Too many codes this hour/);

    await pressButton('I have a code');
    await enterCode(CORRECT_CODE);

    await expectSignedIn(device);
  });

  test('a new user must give a display name', async () => {
    renderSignIn(NEW_USER);
    await requestCode();
    await enterCode(CORRECT_CODE);
    fireEvent.changeText(await screen.findByLabelText('Your name'), '  ');

    await pressButton('Continue');

    expect(await screen.findByText(/^Enter the name/)).toBeOnTheScreen();
  });
});

describe('with Apple', () => {
  test("the request carries the server's nonce", async () => {
    const device = renderSignIn();

    await pressButton('Continue with Apple');

    await expectSignedIn(device);
    expect(device.api.listRequestBodies('POST /auth/apple/tokens')).toEqual([
      {
        identityToken: expect.stringContaining('"nonce":"nonce-1"'),
        authorizationCode: 'code-fake-apple-user',
        nonce: 'nonce-1',
      },
    ]);
  });

  test("Apple's name prefills the display name", async () => {
    renderSignIn(NEW_USER);

    await pressButton('Continue with Apple');

    expect(await screen.findByLabelText('Your name')).toHaveDisplayValue(
      'Avery Cole',
    );
  });

  test('cancelling stays on the sign-in screen', async () => {
    const {api, adapters} = renderSignIn();
    adapters.appleSignIn.account = null;

    await pressButton('Continue with Apple');

    await screen.findByRole('button', {name: /Apple/, busy: false});
    expect(api.listRequestBodies('POST /auth/apple/nonces')).toHaveLength(1);
    expect(api.listRequestBodies('POST /auth/apple/tokens')).toEqual([]);
  });

  test.each([
    ['the phone', false, true],
    ['the server', true, false],
  ])('it is not offered when %s lacks it', async (_, isSupported, apple) => {
    const device = createDevice();
    device.adapters.appleSignIn.isSupported = isSupported;
    device.api.routes['GET /auth/methods'] = () => ({apple});
    renderApp(device);

    await pressButton('Send me a code');

    await screen.findByText('Enter your e-mail address.');
    expect(screen.queryByText('Continue with Apple')).toBeNull();
  });
});

test('work that was unsent at a 401 is sent after a restart and a new sign-in', async () => {
  const device = await createSignedInDevice();
  const {api} = device;
  addSignInRoutes(device);
  const handleSync = api.routes['POST /sync'];
  api.routes['POST /sync'] = request => {
    if (request.headers.Authorization === 'Bearer token-1') {
      throw new ApiError(401, 'unauthorized', 'token is revoked');
    }
    return handleSync(request);
  };
  renderApp(device);
  await openTab('Bookings');
  await pressButton('Oak Flat, Morning, free');
  await pressButton('Book this morning');
  await screen.findByText("You've been signed out");
  restartApp(device);
  await screen.findByText("You've been signed out");

  await pressButton('Send me a code');
  await enterCode(CORRECT_CODE);

  await openTab('Bookings');
  expect(api.appliedOperations).toMatchObject([{type: 'booking.create'}]);
});
