import { strToU8, zipSync, type Zippable } from 'fflate';
import type { Context } from '../context.ts';
import { avatarFile } from '../profiles/avatars.ts';
import { vehiclePhotoFile } from '../profiles/vehicle-photos.ts';
import { sectionsAbout } from './sections.ts';

export async function exportAccount(context: Context, userId: string): Promise<Uint8Array> {
  const { db, files, clock } = context;
  const data: Record<string, unknown> = { exported_at: clock.now() };
  for (const [table, query] of Object.entries(sectionsAbout(userId))) {
    data[table] = (await query.execute(db)).rows;
  }

  const archive: Zippable = { 'data.json': strToU8(JSON.stringify(data, null, 2)) };
  for (const [name, key] of await photosOf(context, userId)) {
    const bytes = await files.read(key);
    if (bytes) archive[name] = bytes;
  }
  // Photos do not shrink, and deflating them would hold up every socket.
  return zipSync(archive, { level: 0 });
}

async function photosOf({ db }: Context, userId: string): Promise<[name: string, key: string][]> {
  const { photo_key } = await db
    .selectFrom('users')
    .select('photo_key')
    .where('id', '=', userId)
    .executeTakeFirstOrThrow();
  const rows = await db
    .selectFrom('vehicle_photos')
    .innerJoin('vehicles', 'vehicles.id', 'vehicle_id')
    .select(['vehicle_photos.id', 'vehicle_id'])
    .where('owner_id', '=', userId)
    .execute();
  const photos = rows.map(({ id, vehicle_id }): [string, string] => [
    `vehicles/${vehicle_id}/${id}.jpg`,
    vehiclePhotoFile(userId, vehicle_id, id),
  ]);
  return photo_key ? [['avatar.jpg', avatarFile(userId, photo_key)], ...photos] : photos;
}
