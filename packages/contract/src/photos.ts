import { object, string } from 'yup';
import { endpoint } from './endpoint.ts';

export const MAX_PHOTO_BYTES = 2 * 1024 * 1024;
export const AVATAR_PIXELS = 512;
export const VEHICLE_PHOTO_PIXELS = 1280;

export const putAvatar = endpoint({
  method: 'PUT',
  path: '/media/avatars/{userId}.jpg',
  summary: 'Replace my profile photo',
  access: 'account',
  upload: { maxBytes: MAX_PHOTO_BYTES },
  reply: object({ photo_url: string().defined() }),
});

export const deleteAvatar = endpoint({
  method: 'DELETE',
  path: '/media/avatars/{userId}.jpg',
  summary: 'Remove my profile photo',
  access: 'account',
});

export const getAvatar = endpoint({
  method: 'GET',
  path: '/media/avatars/{userId}.jpg',
  // Map SDKs cannot send headers with an image, so the unguessable `v` stands in for the token.
  summary: 'A profile photo; needs the `v` from its photo_url, or a token',
  access: 'public',
  query: object({ v: string().max(64) }),
  download: 'image/jpeg',
});
