import {NativeModules} from 'react-native';

const keychain = {
  getGenericPasswordForOptions: jest.fn(),
  setGenericPasswordForOptions: jest.fn(),
};
// The library reads its native module when it is imported.
NativeModules.RNKeychainManager = keychain;
const {tokenStore} = require('./tokenStore');

test('readToken returns the stored token', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue({
    password: 'token-1',
  });

  expect(await tokenStore.readToken()).toBe('token-1');
});

test('readToken returns null for an empty keychain', async () => {
  keychain.getGenericPasswordForOptions.mockResolvedValue(false);

  expect(await tokenStore.readToken()).toBeNull();
});

test('writeToken keeps the token on this device and readable while it is locked', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue({
    service: 'app.standboard.session',
  });

  await tokenStore.writeToken('token-1');

  expect(keychain.setGenericPasswordForOptions).toHaveBeenLastCalledWith(
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    }),
    'bearer',
    'token-1',
  );
});

test('writeToken rejects when the keychain reports failure', async () => {
  keychain.setGenericPasswordForOptions.mockResolvedValue(false);

  await expect(tokenStore.writeToken('token-1')).rejects.toThrow(
    'Keychain write failed',
  );
});
