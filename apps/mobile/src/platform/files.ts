import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

const handedOver = (): Directory => new Directory(Paths.cache, 'handed-over');

/** Pickers leave copies in the cache, and a recorded drive or a photo says where its owner was. */
export function discardCopy(uri: string): void {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}

/** Of any type: phones disagree about what type a GPX file is. */
export async function pickFile(): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const [picked] = (await getDocumentAsync()).assets ?? [];
  return picked && new File(picked.uri).bytes().finally(() => discardCopy(picked.uri));
}

/** The file stays until the next one, since the app that takes it may read it later. */
export async function saveFile(name: string, mimeType: string, bytes: Uint8Array): Promise<void> {
  forgetFiles();
  handedOver().create({ intermediates: true });
  const file = new File(handedOver(), name);
  await file.write(bytes);
  await shareAsync(file.uri, { mimeType });
}

export function forgetFiles(): void {
  if (handedOver().exists) handedOver().delete();
}
