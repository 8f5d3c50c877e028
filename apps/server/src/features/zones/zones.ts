import { conflict } from '@car-meet-map/contract/errors';
import { metresBetween } from '@car-meet-map/contract/geometry';
import { MAX_ZONES, type Circle, type Zone } from '@car-meet-map/contract/zones';
import type { Db } from '../../db/schema.ts';
import { lock, type Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { announceSettingsChange } from '../events.ts';
import type { Sendable } from '../feature.ts';
import { erasePositionWithin } from '../presence/stored.ts';
import { disguise } from './disguise.ts';

const COLUMNS = ['id', 'lat', 'lng', 'radius_m', 'created_at'] as const;

export function zonesOf(db: Db, userId: string): Promise<Sendable<Zone>[]> {
  return db
    .selectFrom('privacy_zones')
    .select(COLUMNS)
    .where('user_id', '=', userId)
    .orderBy('created_at')
    .orderBy('id')
    .execute();
}

export async function createZone(
  context: Context,
  tx: Tx,
  userId: string,
  asked: Circle,
): Promise<Sendable<Zone>> {
  await lock(tx, `zones ${userId}`);
  const zones = await zonesOf(tx.db, userId);
  // Several circles around one address would give it away, as the place where they overlap.
  const covering = zones.find(
    (zone) => metresBetween(zone, asked) + asked.radius_m <= zone.radius_m,
  );
  if (covering) return covering;
  if (zones.length >= MAX_ZONES) throw conflict(`You can have at most ${MAX_ZONES} privacy zones.`);

  const zone = await tx.db
    .insertInto('privacy_zones')
    .values({ ...disguise(asked), user_id: userId, created_at: context.clock.now() })
    .returning(COLUMNS)
    .executeTakeFirstOrThrow();
  await tx.db.updateTable('users').set({ zone_offered: true }).where('id', '=', userId).execute();
  await erasePositionWithin(tx, userId, zone);
  announceSettingsChange(context, tx, userId);
  return zone;
}

export async function removeZone(
  context: Context,
  tx: Tx,
  userId: string,
  zoneId: string,
): Promise<void> {
  await tx.db
    .deleteFrom('privacy_zones')
    .where((eb) => eb.and({ id: zoneId, user_id: userId }))
    .execute();
  announceSettingsChange(context, tx, userId);
}
