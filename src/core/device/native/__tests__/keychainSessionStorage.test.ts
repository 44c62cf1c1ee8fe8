import { createKeychainSessionStorage } from '../keychainSessionStorage';

jest.mock('react-native-keychain', () => {
  let credentials = false;
  return {
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    getGenericPassword: async () => credentials,
    setGenericPassword: async (username, password) => (credentials = { username, password }),
    resetGenericPassword: async () => (credentials = false),
  };
});

const SESSION = { userId: 'user-1', token: 'secret' };

function installApp() {
  const values = new Map();
  return createKeychainSessionStorage({
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  });
}

it('restores the session on the same install', async () => {
  const sessionStorage = installApp();
  await sessionStorage.writeSession(SESSION);
  expect(await sessionStorage.readSession()).toEqual(SESSION);
});

it('discards a session left by an earlier install', async () => {
  await installApp().writeSession(SESSION);
  expect(await installApp().readSession()).toBeNull();
});
