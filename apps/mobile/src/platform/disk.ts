/** Named texts that outlive the app. What may go here is decided in session/saved-reads.ts. */
import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system may empty on the morning of a drive.
const folder = (): Directory => new Directory(Paths.document, 'saved-reads');

export async function readDisk(): Promise<[name: string, text: string][]> {
  const files = folder().exists ? folder().list() : [];
  return Promise.all(files.map(async ({ name }) => [name, await new File(folder(), name).text()]));
}

export async function writeDisk(name: string, text: string | null): Promise<void> {
  folder().create({ idempotent: true, intermediates: true });
  const file = new File(folder(), name);
  if (text !== null) await file.write(text);
  else if (file.exists) file.delete();
}

export async function emptyDisk(): Promise<void> {
  if (folder().exists) folder().delete();
}
