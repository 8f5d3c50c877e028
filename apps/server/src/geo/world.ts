/** Natural Earth's land and borders, so that the map is never blank outside a region. */
import { readFile } from 'node:fs/promises';
import type { MultiLineString, MultiPolygon, Position } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type { GeometryCollection, Polygon, Topology } from 'topojson-specification';

export interface World {
  land: MultiPolygon;
  borders: MultiLineString;
}

export async function readWorld(): Promise<World> {
  const file = new URL(import.meta.resolve('world-atlas/countries-10m.json'));
  const atlas = JSON.parse(await readFile(file, 'utf8')) as Topology<{
    countries: GeometryCollection;
  }>;
  const { countries } = atlas.objects;
  const land = merge(atlas, countries.geometries as Polygon[]);
  const borders = mesh(atlas, countries, (one, other) => one !== other);
  return {
    land: { ...land, coordinates: land.coordinates.map((rings) => rings.map(flattenRing)) },
    borders: { ...borders, coordinates: borders.coordinates.map(unwrap) },
  };
}

/** The atlas is drawn on a sphere. On a flat map, a line runs on past 180° instead of jumping. */
function unwrap(line: Position[]): Position[] {
  let previous = line[0]?.[0] ?? 0;
  return line.map(([lng = 0, lat = 0]) => {
    previous = lng + 360 * Math.round((previous - lng) / 360);
    return [previous, lat];
  });
}

/** Antarctica's ring goes right round the world, so it is closed by way of the pole. */
function flattenRing(ring: Position[]): Position[] {
  const flat = unwrap(ring);
  const [[startLng = 0, startLat = 0] = [], [endLng = 0] = []] = [flat[0], flat.at(-1)];
  if (Math.abs(startLng - endLng) < 180) return flat;
  return [...flat, [endLng, -90], [startLng, -90], [startLng, startLat]];
}
