import type { Friend } from '@car-meet-map/contract/friends';
import type { Page, PageQuery } from '@car-meet-map/contract/paging';
import { sql } from 'kysely';
import { friendIdsOf, isAmong } from '../../db/conditions.ts';
import { fetchPage } from '../../db/paging.ts';
import { cardColumn } from '../../db/user-card.ts';
import { canSeeDriver, canSeeWhereabouts } from '../../policy/drivers.ts';
import type { Context } from '../context.ts';
import type { Sendable } from '../feature.ts';
import { nameSpots } from '../places/names.ts';
import type { LiveDrivers } from '../presence/live-drivers.ts';
import { isOnline } from '../presence/stored.ts';

export async function friendsOf(
  { db, clock }: Context,
  live: LiveDrivers,
  viewerId: string,
  page: PageQuery,
): Promise<Page<Sendable<Friend>>> {
  const friends = db
    .selectFrom('users')
    .leftJoin('presence', (join) =>
      join.onRef('presence.user_id', '=', 'users.id').on(canSeeWhereabouts(viewerId)),
    )
    .select([cardColumn, 'lat', 'lng', 'updated_at', 'epoch', isOnline(clock).as('online')])
    .select(sql<boolean>`visibility = 'hidden'`.as('hidden'))
    .select(
      sql<boolean>`exists (
        select from ping_mutes where ping_mutes.user_id = ${viewerId} and muted_id = users.id
      )`.as('muted'),
    )
    .where(isAmong('users.id', friendIdsOf(viewerId)))
    .where(canSeeDriver(viewerId));
  const { items, next } = await fetchPage(friends, page, {
    keys: [['username', 'text']],
    direction: 'asc',
  });

  const rows = items.map(({ card, hidden, muted, epoch, ...stored }) => {
    // Memory is ahead of the last batch that was saved.
    const unsaved = epoch === null ? undefined : live.unsavedState(card.id, epoch);
    const { online, lat, lng, updated_at } = { ...stored, ...unsaved };
    const known = lat !== null && lng !== null && updated_at !== null;
    const last_seen = known ? { lat, lng, updated_at } : null;
    return { ...card, hidden, muted, online: online ?? false, last_seen };
  });

  const spots = rows.flatMap(({ last_seen }) => last_seen ?? []);
  const places = (await nameSpots(db, spots)).values();
  return {
    next,
    items: rows.map((row) => ({
      ...row,
      place_label: (row.last_seen && places.next().value?.label) ?? null,
    })),
  };
}
