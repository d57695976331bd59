import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type {TokenStore} from '../storage';

const SERVICE = 'app.standboard.session';

export const tokenStore: TokenStore = {
  async readToken() {
    const credentials = await getGenericPassword({service: SERVICE});
    return credentials ? credentials.password : null;
  },

  async writeToken(token) {
    const result = await setGenericPassword('bearer', token, {
      service: SERVICE,
      // A silent push starts a sync while the phone is locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`Keychain write failed for service=${SERVICE}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({service: SERVICE});
  },
};
