import { createDeviceSecureStorage, createDeviceStorage } from './storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('expo-secure-store', () => ({ getItemAsync: async (key: string) => `value of ${key}` }));

describe('device storage', () => {
  it('lists only the keys of its namespace', async () => {
    await createDeviceStorage('cupel').setItem('real', '1');
    await createDeviceStorage('cupel-dev').setItem('fake', '2');

    expect(await createDeviceStorage('cupel').getAllKeys()).toEqual(['real']);
  });

  it('prefixes a secure key with characters that SecureStore allows', async () => {
    expect(await createDeviceSecureStorage('cupel').getItem('lockSettings')).toBe(
      'value of cupel.lockSettings',
    );
  });
});
