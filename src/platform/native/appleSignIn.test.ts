import {appleAuth} from '@invertase/react-native-apple-authentication';
import {appleSignIn} from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    Error: {CANCELED: '1001'},
    Operation: {LOGIN: 1},
    Scope: {EMAIL: 0, FULL_NAME: 1},
    performRequest: jest.fn(),
  },
}));

const performRequest = appleAuth.performRequest as jest.Mock;
const TOKENS = {identityToken: 'jwt', authorizationCode: 'code'};

test('passes the raw nonce to the library', async () => {
  performRequest.mockResolvedValue(TOKENS);

  await appleSignIn.requestCredential('nonce-1');

  expect(performRequest).toHaveBeenLastCalledWith(
    expect.objectContaining({nonce: 'nonce-1'}),
  );
});

test.each([
  ['Avery', 'Cole', 'Avery Cole'],
  ['Avery', null, 'Avery'],
  [null, null, null],
])(
  'joins the name parts %p and %p',
  async (givenName, familyName, expectedName) => {
    performRequest.mockResolvedValue({
      ...TOKENS,
      fullName: {givenName, familyName},
    });

    expect(await appleSignIn.requestCredential('nonce-1')).toEqual({
      ...TOKENS,
      fullName: expectedName,
    });
  },
);

test('returns null when the user cancels', async () => {
  performRequest.mockRejectedValue({code: '1001'});

  expect(await appleSignIn.requestCredential('nonce-1')).toBeNull();
});

test('rejects a credential without an identity token', async () => {
  performRequest.mockResolvedValue({identityToken: null});

  await expect(appleSignIn.requestCredential('nonce-1')).rejects.toThrow(
    'no identityToken',
  );
});
