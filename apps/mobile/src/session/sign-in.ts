import { Image } from 'expo-image';
import { create } from 'zustand';
import { forgetFiles } from '../platform/files';
import { forgetMaps } from '../platform/map/saved-maps';
import { readStored, store } from '../platform/storage';
import { forgetSavedReads } from './saved-reads';

const TOKEN = 'token';

export const useToken = create<string | null>(() => readStored(TOKEN));

/** Asks the store itself, because another browser tab may have signed out. */
export const isKeptToken = (token: string): boolean => readStored(TOKEN) === token;

export async function keepToken(token: string): Promise<void> {
  // In case the app was killed halfway through the last sign-out.
  if (!isKeptToken(token)) await forgetSavedReads();
  await store(TOKEN, token);
  useToken.setState(token, true);
}

/** Everything else of the account lives under `AccountProvider`, and goes when that unmounts. */
export async function forgetToken(token: string): Promise<void> {
  // A late refusal for the last account must not sign out the next one.
  if (useToken.getState() !== token) return;
  useToken.setState(null, true);
  // First, so that a reply that is still on its way is not saved.
  await store(TOKEN, null);
  forgetFiles();
  await Promise.all([
    forgetSavedReads(),
    forgetMaps(),
    Image.clearMemoryCache(),
    Image.clearDiskCache(),
  ]);
}
