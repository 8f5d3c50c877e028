import * as SecureStore from 'expo-secure-store';

/** Small values that outlive the app, kept in the keychain. Never anyone's position. */
export function readStored(key: string): string | null {
  return SecureStore.getItem(key);
}

export async function store(key: string, value: string | null): Promise<void> {
  await (value === null ? SecureStore.deleteItemAsync(key) : SecureStore.setItemAsync(key, value));
}
