import {appleAuth} from '@invertase/react-native-apple-authentication';
import type {AppleCredential, AppleSignIn} from '../device';
import {hasNativeErrorCode} from './errors';

async function performLogin(nonce: string): Promise<AppleCredential> {
  const {identityToken, authorizationCode, fullName} =
    await appleAuth.performRequest({
      requestedOperation: appleAuth.Operation.LOGIN,
      // The library documents that the name is omitted unless its scope comes first.
      requestedScopes: [appleAuth.Scope.FULL_NAME, appleAuth.Scope.EMAIL],
      // The library hashes the nonce.
      nonce,
    });
  if (!identityToken) {
    throw new Error('Apple credential has no identityToken');
  }
  // Apple supplies the name only at the first sign-in.
  const nameParts = [fullName?.givenName, fullName?.familyName].filter(Boolean);
  return {
    identityToken,
    authorizationCode,
    fullName: nameParts.join(' ') || null,
  };
}

export const appleSignIn: AppleSignIn = {
  isSupported: appleAuth.isSupported,

  async requestCredential(nonce) {
    try {
      return await performLogin(nonce);
    } catch (error) {
      if (hasNativeErrorCode(error, appleAuth.Error.CANCELED)) {
        return null;
      }
      throw error;
    }
  },
};
