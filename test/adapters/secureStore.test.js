import * as SecureStore from 'expo-secure-store';
import { secureStore } from '../../src/adapters/secureStore';

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: async (key) => items.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => items.set(key, value)),
    deleteItemAsync: async (key) => items.delete(key),
  };
});

test('returns a stored item', async () => {
  await secureStore.setItem('session', 'token');

  expect(await secureStore.getItem('session')).toBe('token');
});

test('returns null for a deleted item', async () => {
  await secureStore.setItem('session', 'token');
  await secureStore.deleteItem('session');

  expect(await secureStore.getItem('session')).toBeNull();
});

test('stores items for this device only', async () => {
  await secureStore.setItem('session', 'token');

  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('session', 'token', {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
});
