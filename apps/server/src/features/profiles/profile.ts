import { notFound } from '@car-meet-map/contract/errors';
import type { Profile } from '@car-meet-map/contract/users';
import { sql } from 'kysely';
import type { Db } from '../../db/schema.ts';
import { cardColumn } from '../../db/user-card.ts';
import { canSeeContactLine, canSeeDriver, canSeeGarage } from '../../policy/drivers.ts';
import type { Sendable } from '../feature.ts';
import { relationshipWith } from '../friends/pair.ts';
import { readGarage } from './garage.ts';

export async function readProfile(
  db: Db,
  viewerId: string,
  userId: string,
): Promise<Sendable<Profile>> {
  const user = await db
    .selectFrom('users')
    .select([
      cardColumn,
      'contact_line',
      canSeeGarage(viewerId).as('garage_open'),
      canSeeContactLine(viewerId).as('contact_open'),
      sql<number>`(
        select count(*) from friends as mine join friends as theirs using (friend_id)
        where mine.user_id = ${viewerId} and theirs.user_id = ${userId}
      )`.as('mutual_count'),
    ])
    .where('id', '=', userId)
    .where(canSeeDriver(viewerId))
    .executeTakeFirst();
  if (!user) throw notFound('driver');

  const [garage, relationship] = await Promise.all([
    readGarage(db, userId),
    relationshipWith(db, viewerId, userId),
  ]);
  return {
    ...user.card,
    ...relationship,
    // The reply's schema keeps only its name.
    primary_vehicle: garage.find((vehicle) => vehicle.is_primary) ?? null,
    vehicles: user.garage_open ? garage : null,
    contact_line: user.contact_open ? user.contact_line : null,
    mutual_count: viewerId === userId ? 0 : user.mutual_count,
  };
}
