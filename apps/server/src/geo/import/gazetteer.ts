import type { DatabaseSync, StatementSync } from 'node:sqlite';
import { metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import { boundsOf, lengthOf, spaceEvenly } from '@car-meet-map/contract/paths';
import { cleanLine } from '@car-meet-map/contract/text';
import type { Tags } from '../osm.ts';
import { searchWords } from '../search-words.ts';

/** How far from its centre each kind of settlement lends its name. */
const TOWN_REACH_M: Record<string, number> = {
  city: 15_000,
  town: 5000,
  village: 2000,
  hamlet: 600,
};

/** What an unnamed one is called, and the words that also find it. */
const AMENITIES: Record<string, [name: string, alsoFoundBy: string]> = {
  parking: ['Car park', 'car park parking lot'],
  fuel: ['Fuel station', 'fuel gas petrol station'],
  charging_station: ['Charging station', 'charging station charger'],
};

const NAMED_KINDS = [
  'place',
  'amenity',
  'shop',
  'tourism',
  'leisure',
  'natural',
  'historic',
  'building',
  'aeroway',
  'mountain_pass',
];

/** A street is stored as points this far apart, so that the nearest point names a spot. */
const STREET_POINT_GAP_M = 60;

/** Fewer addresses than this that name a town may be a slip of the mapper's. */
const MIN_ADDRESSES = 3;

/** About 500 m across. */
const cellOf = ({ lat, lng }: LatLng): string =>
  `${Math.round(lat * 200)} ${Math.round(lng * 200)}`;

/** Collects the places of an import into its atlas. */
export class Gazetteer {
  readonly #db: DatabaseSync;
  readonly #insert: StatementSync;
  readonly #towns: (LatLng & { name: string; reach: number })[] = [];
  readonly #findableStreets = new Set<string>();

  constructor(db: DatabaseSync) {
    this.#db = db;
    db.exec(
      'create table places (name text, town text, extra text, lat real, lng real, label text, words text)',
    );
    this.#insert = db.prepare(
      'insert into places (name, town, extra, lat, lng) values (?, ?, ?, ?, ?)',
    );
  }

  static isPlace(tags: Tags): boolean {
    return nameOf(tags) !== undefined || Boolean(tags['addr:housenumber']);
  }

  addStreet(name: string, points: LatLng[]): void {
    const count = 2 + Math.floor(lengthOf(points) / STREET_POINT_GAP_M);
    for (const point of spaceEvenly(points, count)) {
      // One point per kilometre or so is enough for search. The others only name spots.
      const area = `${name} ${point.lat.toFixed(2)} ${point.lng.toFixed(2)}`;
      this.#add(name, null, this.#findableStreets.has(area) ? null : '', point);
      this.#findableStreets.add(area);
    }
  }

  addPlace(tags: Tags, outline: LatLng[]): void {
    const [west, south, east, north] = boundsOf(outline);
    const centre = { lat: (south + north) / 2, lng: (west + east) / 2 };
    const [name, town] = [nameOf(tags), tags['addr:city'] ?? null];
    const reach = TOWN_REACH_M[tags.place ?? ''];
    if (name && reach) this.#towns.push({ ...centre, name, reach });
    if (name)
      this.#add(name, reach ? name : town, AMENITIES[tags.amenity ?? '']?.[1] ?? '', centre);

    const [number, street] = [tags['addr:housenumber'], tags['addr:street'] ?? tags['addr:place']];
    if (number && street) {
      this.#add(
        numberComesFirst(centre) ? `${number} ${street}` : `${street} ${number}`,
        town,
        '',
        centre,
      );
    }
  }

  /** Labels every place as "Name, Town", now that the towns are known. */
  finish(regionName: string): void {
    this.#addTownsFromAddresses();
    const townByCell = this.#addressedTownByCell();
    const townAt = (place: LatLng): string => {
      const cell = cellOf(place);
      const town = townByCell.get(cell) ?? this.#nearestTown(place) ?? regionName;
      townByCell.set(cell, town);
      return town;
    };
    this.#db.function('label_of', (name, given, lat, lng) => {
      const town = given ?? townAt({ lat: Number(lat), lng: Number(lng) });
      return cleanLine(name === town ? String(name) : `${name}, ${town}`);
    });
    this.#db.function('words_of', (text) => searchWords(String(text)).join(' '));
    this.#db.exec(`
      update places set label = label_of(name, town, lat, lng);
      update places set words = words_of(label || ' ' || extra) where extra is not null;
    `);
  }

  /** A town whose centre is outside the extract is known only from its addresses. */
  #addTownsFromAddresses(): void {
    this.#db.exec(`
      insert into places (name, town, extra, lat, lng)
      select town, town, '', avg(lat), avg(lng) from places where town is not null
      group by town having count(*) >= ${MIN_ADDRESSES} and not max(name = town)
    `);
  }

  /** What the addresses around a place say is better than a guess from the nearest town centre. */
  #addressedTownByCell(): Map<string, string> {
    this.#db.function('cell_of', (lat, lng) => cellOf({ lat: Number(lat), lng: Number(lng) }));
    const commonestLast = this.#db.prepare(`
      select cell_of(lat, lng) as cell, town from places where town is not null
      group by cell, town having count(*) >= ${MIN_ADDRESSES} order by count(*)
    `);
    return new Map(commonestLast.all().map(({ cell, town }) => [String(cell), String(town)]));
  }

  #add(name: string, town: string | null, extraWords: string | null, { lat, lng }: LatLng): void {
    this.#insert.run(name, town, extraWords, lat, lng);
  }

  /** Distance is measured in each town's own reach, so a city outweighs a hamlet. */
  #nearestTown(place: LatLng): string | undefined {
    let best: { name?: string; score: number } = { score: 3 };
    for (const town of this.#towns) {
      const score = metresBetween(town, place) / town.reach;
      if (score < best.score) best = { name: town.name, score };
    }
    return best.name;
  }
}

function nameOf(tags: Tags): string | undefined {
  const amenity = AMENITIES[tags.amenity ?? ''];
  if (amenity)
    return tags.name ?? tags.brand ?? (tags.access === 'private' ? undefined : amenity[0]);
  return tags.name && NAMED_KINDS.some((kind) => tags[kind]) ? tags.name : undefined;
}

/** Roughly: North America, the British Isles, and Australia and East Asia. */
function numberComesFirst({ lat, lng }: LatLng): boolean {
  return (lng < -50 && lat > 25) || (lng < 2 && lat > 49.5) || lng > 110;
}
