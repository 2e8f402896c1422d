import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { TokenStorage } from '../types';

const SERVICE = 'com.farefold.app.access-token';
const USERNAME = 'access-token';

// An iOS Keychain item survives reinstallation; the token's expiry bounds its use.
export const tokenStorage: TokenStorage = {
  async readToken() {
    try {
      const credentials = await getGenericPassword({ service: SERVICE });
      return credentials ? credentials.password : null;
    } catch {
      // A read rejects after Android invalidates the key. Signing in replaces the item.
      return null;
    }
  },

  async saveToken(token) {
    const result = await setGenericPassword(USERNAME, token, {
      service: SERVICE,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    if (!result) {
      throw new Error(`setGenericPassword failed for service ${SERVICE}`);
    }
  },

  async clearToken() {
    await resetGenericPassword({ service: SERVICE });
  },
};
