import { Image } from 'expo-image';
import { create } from 'zustand';
import { readStored, store } from '../platform/storage';

const TOKEN = 'token';

export const useToken = create<string | null>(() => readStored(TOKEN));

export async function keepToken(token: string): Promise<void> {
  await store(TOKEN, token);
  useToken.setState(token, true);
}

/** Everything else of the account lives under `AccountProvider`, and goes when that unmounts. */
export async function forgetToken(token: string): Promise<void> {
  // A late refusal for the last account must not sign out the next one.
  if (useToken.getState() !== token) return;
  useToken.setState(null, true);
  await Promise.all([store(TOKEN, null), Image.clearMemoryCache(), Image.clearDiskCache()]);
}
