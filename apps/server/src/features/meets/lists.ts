import type { LatLng } from '@car-meet-map/contract/geometry';
import {
  listLiveMeets,
  listMeetsInBox,
  listMeetsTonight,
  listMyMeets,
  listUpcomingMeets,
  NEARBY_M,
  TONIGHT_MS,
} from '@car-meet-map/contract/meets';
import type { Page, PageQuery } from '@car-meet-map/contract/paging';
import { DAY } from '@car-meet-map/contract/time';
import { sql } from 'kysely';
import { isAmong, isInBox, isWithin } from '../../db/conditions.ts';
import { byTime, fetchPage } from '../../db/paging.ts';
import type { Rule } from '../../policy/drivers.ts';
import type { Context } from '../context.ts';
import { handle, type Caller, type EndpointHandler } from '../feature.ts';
import { isOnAt, meetSpot, meetsSeenBy, wasOnAtLastSweep, type SummaryRow } from './read.ts';

const ON_THE_MAP_AHEAD_MS = 7 * DAY;

const startsBy = (now: Date, aheadMs: number): Rule =>
  sql`starts_at <= ${new Date(+now + aheadMs)}`;

/** By place first. By time, which is the order of the page, would go through every other city. */
function isOnNear(centre: LatLng, now: Date): Rule {
  const near = sql`select id from meets where ${wasOnAtLastSweep} and ${isWithin(meetSpot, centre, NEARBY_M)}`;
  return sql`${isAmong('meets.id', near)} and ${isOnAt(now)}`;
}

export function meetListEndpoints({ db, clock }: Context): EndpointHandler[] {
  function list(
    { userId }: Caller,
    page: PageQuery,
    which: (now: Date) => Rule,
  ): Promise<Page<SummaryRow>> {
    const now = clock.now();
    const meets = meetsSeenBy(db, userId, now).where(which(now));
    return fetchPage(meets, page, byTime('meets', 'asc', 'starts_at'));
  }

  return [
    handle(listMeetsTonight, ({ caller, query }) =>
      list(
        caller,
        query,
        (now) =>
          sql`${isOnNear(query, now)} and starts_at > ${now} and ${startsBy(now, TONIGHT_MS)}`,
      ),
    ),

    handle(listLiveMeets, ({ caller, query }) =>
      list(caller, query, (now) => sql`${isOnNear(query, now)} and ${startsBy(now, 0)}`),
    ),

    handle(listUpcomingMeets, ({ caller, query }) =>
      list(
        caller,
        query,
        (now) => sql`${isOnNear(query, now)} and not ${startsBy(now, TONIGHT_MS)}`,
      ),
    ),

    handle(listMyMeets, ({ caller, query }) =>
      list(
        caller,
        query,
        (now) => sql`ends_at > ${now} and meets.id in (
        select id from meets where host_id = ${caller.userId} and ends_at > ${now}
        union all
        select meet_id from guests where user_id = ${caller.userId}
      )`,
      ),
    ),

    handle(listMeetsInBox, ({ caller, query }) => {
      const inView = isInBox(meetSpot, [query.west, query.south, query.east, query.north]);
      return list(
        caller,
        query,
        (now) => sql`${isOnAt(now)} and ${inView} and ${startsBy(now, ON_THE_MAP_AHEAD_MS)}`,
      );
    }),
  ];
}
