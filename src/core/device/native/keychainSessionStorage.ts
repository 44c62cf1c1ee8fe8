import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeyValueStorage, SessionStorage } from '../services';

const KEYCHAIN_OPTIONS = { service: 'com.crosslace.app.session' };
const INSTALL_MARKER_KEY = 'has-signed-in';

/** The iOS keychain outlives an uninstall. `installStorage` does not, so its marker detects a reinstall. */
export function createKeychainSessionStorage(installStorage: KeyValueStorage): SessionStorage {
  async function clearSession(): Promise<void> {
    await resetGenericPassword(KEYCHAIN_OPTIONS);
  }

  return {
    clearSession,
    async readSession() {
      if ((await installStorage.getItem(INSTALL_MARKER_KEY)) === null) {
        await clearSession();
      }
      const credentials = await getGenericPassword(KEYCHAIN_OPTIONS);
      return credentials ? { userId: credentials.username, token: credentials.password } : null;
    },
    async writeSession({ userId, token }) {
      await setGenericPassword(userId, token, {
        ...KEYCHAIN_OPTIONS,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
        storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
      });
      await installStorage.setItem(INSTALL_MARKER_KEY, 'true');
    },
  };
}
