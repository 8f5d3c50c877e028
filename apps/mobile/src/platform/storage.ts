import * as SecureStore from 'expo-secure-store';

/** Small values that outlive the app, kept in the keychain. Never anyone's position. */
export function readStored(key: string): string | null {
  return SecureStore.getItem(key);
}

export async function store(key: string, value: string | null): Promise<void> {
  if (value === null) return SecureStore.deleteItemAsync(key);
  // By default, restoring an iPhone's backup would sign another phone in.
  const keychainAccessible = SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY;
  await SecureStore.setItemAsync(key, value, { keychainAccessible });
}
