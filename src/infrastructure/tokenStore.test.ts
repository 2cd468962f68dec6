import * as SecureStore from 'expo-secure-store';

import { tokenStore } from './tokenStore';

jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(async () => 'stored-token'),
  setItemAsync: jest.fn(),
  deleteItemAsync: jest.fn(),
}));

const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

it('stores the token for this device only', async () => {
  await tokenStore.setToken('new-token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'new-token', OPTIONS);
});

it('reads the token', async () => {
  expect(await tokenStore.getToken()).toBe('stored-token');
  expect(SecureStore.getItemAsync).toHaveBeenCalledWith('sessionToken', OPTIONS);
});

it('deletes the token', async () => {
  await tokenStore.deleteToken();

  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('sessionToken', OPTIONS);
});
