/** Encrypts under a key that never leaves this phone. */
import { aesDecryptAsync, aesEncryptAsync, AESEncryptionKey, AESSealedData } from 'expo-crypto';
import { readStored, store } from './storage';

const KEY = 'cipher-key';

export interface Cipher {
  encrypt(text: string): Promise<Uint8Array>;
  /** Rejects what was cut short, or encrypted under another key. */
  decrypt(bytes: Uint8Array): Promise<string>;
}

let loadedKey: AESEncryptionKey | undefined;

async function loadKey(): Promise<AESEncryptionKey> {
  const kept = readStored(KEY);
  if (kept) return AESEncryptionKey.import(kept, 'base64');
  const key = await AESEncryptionKey.generate();
  await store(KEY, await key.encoded('base64'));
  return key;
}

export async function openCipher(): Promise<Cipher> {
  const key = (loadedKey ??= await loadKey());
  return {
    async encrypt(text) {
      const sealed = await aesEncryptAsync(new TextEncoder().encode(text), key);
      return sealed.combined();
    },
    async decrypt(bytes) {
      const sealed = AESSealedData.fromCombined(bytes);
      return new TextDecoder().decode(await aesDecryptAsync(sealed, key));
    },
  };
}

export async function forgetCipherKey(): Promise<void> {
  loadedKey = undefined;
  await store(KEY, null);
}
