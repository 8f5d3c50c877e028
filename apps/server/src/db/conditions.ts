/** SQL for the questions that several features ask: what is near, what matches, who is a friend. */
import {
  boxAround,
  METRES_PER_DEGREE,
  type BBox,
  type LatLng,
} from '@car-meet-map/contract/geometry';
import { sql, type Expression, type RawBuilder } from 'kysely';
import { searchWords, typedWords } from '../geo/search-words.ts';

/** A `point` of longitude and latitude. */
type Spot = RawBuilder<unknown>;

export function isInBox(spot: Spot, [west, south, east, north]: BBox): RawBuilder<boolean> {
  const between = (from: number, to: number): RawBuilder<boolean> =>
    sql`${spot} <@ box(point(${from}, ${south}), point(${to}, ${north}))`;
  return west <= east
    ? between(west, east)
    : sql`(${between(west, 180)} or ${between(-180, east)})`;
}

export function metresFrom(spot: Spot, { lat, lng }: LatLng): RawBuilder<number> {
  return sql`(${2 * METRES_PER_DEGREE} * asind(least(1, sqrt(
    sind(((${spot})[1] - ${lat}) / 2) ^ 2
    + cosd((${spot})[1]) * cosd(${lat}) * sind(((${spot})[0] - ${lng}) / 2) ^ 2
  ))))`;
}

export function isWithin(spot: Spot, centre: LatLng, metres: number): RawBuilder<boolean> {
  const box = boxAround(centre, metres);
  return sql`(${isInBox(spot, box)} and ${metresFrom(spot, centre)} <= ${metres})`;
}

/** The value for a `words` column. */
export function wordsOf(text: string): string {
  return searchWords(text).join(' ');
}

/** Whether each typed word begins one of `words`. With nothing typed, nothing matches. */
export function matchesTyped(words: RawBuilder<unknown>, typed: string): RawBuilder<boolean> {
  const beginnings = typedWords(typed).map((word) => `'${word}':*`);
  if (beginnings.length === 0) return sql`false`;
  return sql`word_vector(${words}) @@ ${beginnings.join(' & ')}::tsquery`;
}

/**
 * `in`, for ids that a small query finds. The planner takes an array to be short and looks each id up,
 * where for `in` it may read the whole table, which then grows with every other city.
 */
export function isAmong(column: string, ids: Expression<unknown>): RawBuilder<boolean> {
  return sql`${sql.ref(column)} = any(array(${ids}))`;
}

/** Follows `=`. Unlike `in`, it takes one parameter, and an empty list. */
export function anyOf(ids: readonly string[]): RawBuilder<string> {
  return sql`any(${ids}::uuid[])`;
}

export function friendIdsOf(userId: string): RawBuilder<string> {
  return sql`select friend_id from friends where user_id = ${userId}`;
}
