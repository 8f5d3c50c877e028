import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Of any type: phones disagree about what type a GPX file is. */
export async function pickFile(): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  return picked && new File(picked.uri).bytes();
}

export async function saveFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  const file = new File(Paths.cache, name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}
