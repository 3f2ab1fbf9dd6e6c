import { AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY, getItemAsync, setItemAsync } from 'expo-secure-store';

import { secureStore } from './storage';

jest.mock('@react-native-async-storage/async-storage', () => ({}));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
  getItemAsync: jest.fn(),
  setItemAsync: jest.fn(),
}));

test('stores a secret so that a locked phone can read it and a backup cannot move it', async () => {
  await secureStore.setItem('sessionToken', 'token');

  expect(setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
    keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});

test('does not turn a failed keychain read into an absent value', async () => {
  jest.mocked(getItemAsync).mockRejectedValue(new Error('User interaction is not allowed'));

  await expect(secureStore.getItem('sessionToken')).rejects.toThrow('not allowed');
});
