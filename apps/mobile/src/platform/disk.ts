/**
 * Named texts that outlive the app. What may go here is decided in session/saved-reads.ts.
 * They are encrypted, since an iPhone's backup takes the folder along, privacy zones and all.
 */
import { Directory, File, Paths } from 'expo-file-system';
import { forgetCipherKey, openCipher } from './cipher';

// Not the cache folder, which the system may empty on the morning of a drive.
const folder = (): Directory => new Directory(Paths.document, 'saved-reads');

/** A text that cannot be decrypted is empty. */
export async function readDisk(): Promise<[name: string, text: string][]> {
  const files = folder().exists ? folder().list() : [];
  const cipher = await openCipher();
  return Promise.all(
    files.map(async ({ name }) => {
      const bytes = await new File(folder(), name).bytes();
      return [name, await cipher.decrypt(bytes).catch(() => '')];
    }),
  );
}

export async function writeDisk(name: string, text: string | null): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  const file = new File(folder(), name);
  if (text !== null) {
    const cipher = await openCipher();
    await file.write(await cipher.encrypt(text));
  } else if (file.exists) {
    file.delete();
  }
}

export async function emptyDisk(): Promise<void> {
  if (folder().exists) folder().delete();
  await forgetCipherKey();
}
