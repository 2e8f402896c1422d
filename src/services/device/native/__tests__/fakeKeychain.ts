/** An in-memory react-native-keychain with one password per service. */
export const passwordsByService = new Map<string, string>();

export const ACCESSIBLE = {
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

type Options = { service: string };

export const setGenericPassword = jest.fn(
  async (_username: string, password: string, { service }: Options) => {
    passwordsByService.set(service, password);
    return { service } as Options | false;
  },
);

export const getGenericPassword = jest.fn(async ({ service }: Options) => {
  const password = passwordsByService.get(service);
  return password === undefined ? false : { password };
});

export async function resetGenericPassword({ service }: Options) {
  passwordsByService.delete(service);
  return true;
}
