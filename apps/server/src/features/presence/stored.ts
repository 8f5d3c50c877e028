/** The one position per driver that is kept, for "last seen". */
import { PRESENCE_EXPIRY_MS } from '@car-meet-map/contract/presence';
import { isInAnyZone, type Circle } from '@car-meet-map/contract/zones';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import { fromNow, type Clock } from '../../services/clock.ts';

export interface PresenceSave {
  user_id: string;
  /** The epoch under which this state was accepted. */
  epoch: number;
  online: boolean;
  heard_at: Date;
  /** Left out, the stored position stays. */
  lat?: number;
  lng?: number;
  heading?: number | null;
  updated_at?: Date;
}

/** Writes many drivers in one statement. A save overtaken by an erasure or a newer one is lost. */
export async function savePresence(db: Db, saves: PresenceSave[]): Promise<void> {
  // Times go as numbers: writing them as text took most of the time that a save holds up the sockets.
  const rows = saves.map(({ user_id, epoch, online, heard_at, lat, lng, heading, updated_at }) => ({
    user_id,
    epoch,
    online,
    lat,
    lng,
    heading,
    heard_ms: heard_at.getTime(),
    updated_ms: updated_at?.getTime(),
  }));
  await sql`
    update presence set
      online = save.online,
      heard_at = to_timestamp(heard_ms / 1000),
      lat = coalesce(save.lat, presence.lat),
      lng = coalesce(save.lng, presence.lng),
      heading = case when save.lat is null then presence.heading else save.heading end,
      updated_at = coalesce(to_timestamp(updated_ms / 1000), presence.updated_at)
    from json_to_recordset(${JSON.stringify(rows)}::text::json) as save (
      user_id uuid, epoch int, online boolean, lat float8, lng float8, heading float8,
      heard_ms float8, updated_ms float8
    )
    where presence.user_id = save.user_id
      and presence.epoch = save.epoch
      and (presence.heard_at is null or presence.heard_at <= to_timestamp(heard_ms / 1000))
  `.execute(db);
}

const NO_POSITION = { lat: null, lng: null, heading: null, updated_at: null };

/** Also voids every save that is queued or in flight for this driver. */
export async function erasePosition(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('presence')
    .set((eb) => ({
      ...NO_POSITION,
      online: false,
      heard_at: null,
      epoch: eb('epoch', '+', 1),
      erasures: eb('erasures', '+', 1),
    }))
    .where('user_id', '=', userId)
    .execute();
}

/** For a new zone. Saves in flight are voided wherever they are, since they were not held to it. */
export async function erasePositionWithin(tx: Tx, userId: string, zone: Circle): Promise<void> {
  const row = tx.db.updateTable('presence').where('user_id', '=', userId);
  const { lat, lng } = await row
    .set((eb) => ({ epoch: eb('epoch', '+', 1) }))
    .returning(['lat', 'lng'])
    .executeTakeFirstOrThrow();
  if (lat !== null && lng !== null && isInAnyZone([zone], { lat, lng })) {
    await row.set(NO_POSITION).execute();
  }
}

/** Whether the `presence` row is online, whether or not the scheduled job has run. */
export function isOnline(clock: Clock): RawBuilder<boolean> {
  const oldest = fromNow(clock, -PRESENCE_EXPIRY_MS);
  return sql<boolean>`(presence.online and presence.heard_at > ${oldest})`;
}

/** Tidies up after a process that died with drivers live. */
export async function expireStalePresence(db: Db, clock: Clock): Promise<void> {
  await db
    .updateTable('presence')
    .set({ online: false })
    .where(sql<boolean>`online and not ${isOnline(clock)}`)
    .execute();
}
