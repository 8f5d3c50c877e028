import { metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import type { Place } from '@car-meet-map/contract/places';
import { sql, type RawBuilder } from 'kysely';
import type { Db } from '../../db/schema.ts';
import { searchWords, typedWords } from '../../geo/search-words.ts';

const RESULTS = 8;

/** The index measures in degrees, so extra rows are fetched and put in true order here. */
const CANDIDATES = 80;

const MIN_TYPO_LENGTH = 4;

interface Found extends LatLng {
  label: string;
  words: string | null;
}

async function nearest(
  db: Db,
  near: LatLng,
  matches: RawBuilder<boolean>,
  first = sql`0::int`,
): Promise<Found[]> {
  const rows = await db
    .selectFrom('places')
    .select([
      'label',
      'words',
      sql<number>`spot[0]`.as('lng'),
      sql<number>`spot[1]`.as('lat'),
      first.as('rank'),
    ])
    .where(matches)
    .where('set_id', 'in', (eb) =>
      eb.selectFrom('place_sets').select('id').where('complete', '=', true),
    )
    .orderBy(first)
    .orderBy(sql`spot <-> point(${near.lng}, ${near.lat})`)
    .limit(CANDIDATES)
    .execute();
  return rows.sort(
    (a, b) => Number(a.rank) - Number(b.rank) || metresBetween(a, near) - metresBetween(b, near),
  );
}

const labelWords = ({ label }: Found): string => searchWords(label).join(' ');
const toPlace = ({ label, lat, lng }: Found): Place => ({ label, center: [lng, lat] });

export async function findPlaces(db: Db, query: string, near: LatLng): Promise<Place[]> {
  const words = typedWords(query);
  if (words.length === 0) return [];
  const text = words.join(' ');
  const matching = (terms: string[]): RawBuilder<boolean> =>
    sql`words is not null and to_tsvector('simple', words) @@ to_tsquery('simple', ${terms.join(' & ')})`;

  const [named, begun] = await Promise.all([
    // A town would otherwise be buried under every nearer place that has it in its label.
    nearest(db, near, sql`${matching(words)} and words = ${text}`),
    // House number 12 does not mean 120.
    nearest(
      db,
      near,
      matching(words.map((word) => (/^\d+$/.test(word) && words.length > 1 ? word : `${word}:*`))),
    ),
  ]);
  // A car park has extra words, so only its label shows that it is exactly what was typed.
  let found = [...named, ...begun.filter((place) => labelWords(place) === text), ...begun];
  if (found.length === 0 && text.length >= MIN_TYPO_LENGTH)
    found = await findWithTypo(db, text, near);

  // A street is stored in several pieces; unnamed car parks are different places with one label.
  const distinct = found.filter(
    (place, index) =>
      !found
        .slice(0, index)
        .some((other) => other.label === place.label && isSamePlace(place, other)),
  );
  return distinct.slice(0, RESULTS).map(toPlace);
}

function isSamePlace(place: Found, other: Found): boolean {
  const hasExtraWords = place.words !== labelWords(place);
  return !hasExtraWords || metresBetween(place, other) < 100;
}

function findWithTypo(db: Db, text: string, near: LatLng): Promise<Found[]> {
  return db.transaction().execute(async (tx) => {
    await sql`set local pg_trgm.word_similarity_threshold = 0.4`.execute(tx);
    const unlikeness = sql`round((${text} <<-> words) * 10)`;
    return nearest(tx, near, sql`words is not null and ${text} <% words`, unlikeness);
  });
}
