import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { discardCopy } from './files';

/**
 * Lets the user choose a photo, and returns it as a JPEG no larger than `maxSide`: a camera's own
 * file is too big to upload, and may be HEIC, which the server does not read.
 */
export async function pickPhoto(maxSide: number): Promise<Uint8Array<ArrayBuffer> | undefined> {
  const [picked] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!picked) return undefined;

  const editing = ImageManipulator.manipulate(picked.uri);
  if (Math.max(picked.width, picked.height) > maxSide) {
    editing.resize(picked.width > picked.height ? { width: maxSide } : { height: maxSide });
  }
  const image = await editing.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: 0.85, base64: true });
  for (const { uri } of [picked, saved]) discardCopy(uri);
  return Uint8Array.from(atob(saved.base64 ?? ''), (character) => character.charCodeAt(0));
}
