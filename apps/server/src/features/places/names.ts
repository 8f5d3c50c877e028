import { metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import { toPosition } from '@car-meet-map/contract/paths';
import type { Place } from '@car-meet-map/contract/places';
import lookUpTimeZone from '@photostructure/tz-lookup';
import { sql } from 'kysely';
import type { Db } from '../../db/schema.ts';

const NAMES_A_SPOT_WITHIN_M = 300;

/** The index measures in degrees, so the true nearest is picked from a few of its nearest. */
const CANDIDATES = 12;

/** The nearest place to each spot, in one query. */
export async function nameSpots(db: Db, spots: LatLng[]): Promise<(Place | undefined)[]> {
  if (spots.length === 0) return [];
  const [lats, lngs] = [spots.map(({ lat }) => lat), spots.map(({ lng }) => lng)];
  const { rows } = await sql<LatLng & { label: string | null }>`
    select label, spot[1] as lat, spot[0] as lng
    from unnest(${lats}::float8[], ${lngs}::float8[]) with ordinality as asked (lat, lng, number)
    left join lateral (
      select * from (
        select label, spot from places
        order by spot <-> point(asked.lng, asked.lat) limit ${sql.lit(CANDIDATES)}
      ) as candidates
      order by ((spot[0] - asked.lng) * cosd(asked.lat)) ^ 2 + (spot[1] - asked.lat) ^ 2 limit 1
    ) as nearest on true
    order by asked.number
  `.execute(db);
  return rows.map(({ label, ...found }, index) =>
    label !== null && metresBetween(found, spots[index] ?? found) <= NAMES_A_SPOT_WITHIN_M
      ? { label, center: toPosition(found) }
      : undefined,
  );
}

export function timeZoneAt({ lat, lng }: LatLng): string {
  return lookUpTimeZone(lat, lng);
}
