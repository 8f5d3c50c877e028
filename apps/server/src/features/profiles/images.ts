import { ApiError, invalid, unavailable } from '@car-meet-map/contract/errors';
import sharp, { type ResizeOptions } from 'sharp';
import type { FileStore } from '../../services/files.ts';

/** A small file can claim a huge canvas. This admits any phone camera's. */
const MAX_MEGAPIXELS = 50;

// Only the decoders that photos need. SVG and the rest are never parsed.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({
  operation: ['Jpeg', 'Png', 'Webp', 'Nsgif'].map((format) => `VipsForeignLoad${format}Buffer`),
});

/** Everything that a user uploaded lives under one folder. */
export function folderOf(userId: string): string {
  return `users/${userId}`;
}

/** Stores an upload as an upright JPEG with no metadata: a photo's EXIF says where it was taken. */
export async function storePhoto(
  files: FileStore,
  key: string,
  upload: Buffer,
  size: ResizeOptions,
): Promise<void> {
  const jpeg = await reencode(upload, size);
  await files.put(key, jpeg).catch((cause: unknown) => {
    throw unavailable("The server couldn't save the photo. Try again shortly.", cause);
  });
}

async function reencode(upload: Buffer, size: ResizeOptions): Promise<Buffer> {
  try {
    return await sharp(upload, { limitInputPixels: MAX_MEGAPIXELS * 1e6, failOn: 'truncated' })
      .autoOrient()
      .resize(size)
      .flatten({ background: '#ffffff' })
      .jpeg({ quality: 82 })
      .toBuffer();
  } catch (error) {
    throw (error as Error).message.includes('pixel limit')
      ? new ApiError(413, 'too_large', `That photo has over ${MAX_MEGAPIXELS} megapixels.`)
      : invalid('That file is not a whole JPEG, PNG, WebP or GIF image.');
  }
}
