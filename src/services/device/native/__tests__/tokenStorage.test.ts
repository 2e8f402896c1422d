import { tokenStorage } from '../tokenStorage';
import {
  getGenericPassword,
  passwordsByService,
  setGenericPassword,
} from './fakeKeychain';

jest.mock('react-native-keychain', () => require('./fakeKeychain'));

beforeEach(() => passwordsByService.clear());

test('a saved token is read back', async () => {
  await tokenStorage.saveToken('token-1');

  expect(await tokenStorage.readToken()).toBe('token-1');
});

test('readToken returns null when no token is stored', async () => {
  expect(await tokenStorage.readToken()).toBeNull();
});

test('readToken returns null when the keychain rejects', async () => {
  await tokenStorage.saveToken('token-1');
  getGenericPassword.mockRejectedValueOnce(new Error('E_STORAGE_ACCESS_ERROR'));

  expect(await tokenStorage.readToken()).toBeNull();
});

test('the token is stored for this device only, without biometrics or cloud sync', async () => {
  await tokenStorage.saveToken('token-1');

  expect(setGenericPassword.mock.lastCall?.[2]).toEqual({
    service: 'com.farefold.app.access-token',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

test('saveToken rejects when the keychain returns false', async () => {
  setGenericPassword.mockResolvedValueOnce(false);

  await expect(tokenStorage.saveToken('token-1')).rejects.toThrow(
    'setGenericPassword failed',
  );
});
