/** Natural Earth's land and borders, so that the map is never blank outside a region. */
import { readFile } from 'node:fs/promises';
import type { LatLng } from '@car-meet-map/contract/geometry';
import { toPosition } from '@car-meet-map/contract/paths';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry, MultiLineString, MultiPolygon, Position } from 'geojson';
import { merge, mesh } from 'topojson-client';
import type { GeometryCollection, Polygon, Topology } from 'topojson-specification';
import { MAX_WORLD_ZOOM, TILE_FORMAT, type TileAddress } from './tiles.ts';

interface World {
  land: MultiPolygon;
  borders: MultiLineString;
}

export async function worldTiles(home: {
  name: string;
  centre: LatLng;
}): Promise<(address: TileAddress) => Uint8Array> {
  const { land, borders } = await readWorld();
  const index = (geometries: Geometry[], properties = {}): GeoJSONVT => {
    const features = geometries.map((geometry): Feature => ({
      type: 'Feature',
      geometry,
      properties,
    }));
    return new GeoJSONVT(
      { type: 'FeatureCollection', features },
      { maxZoom: MAX_WORLD_ZOOM, indexMaxZoom: 0 },
    );
  };
  const layers = Object.entries({
    land: index(land.coordinates.map((coordinates) => ({ type: 'Polygon', coordinates }))),
    borders: index([borders]),
    places: index([{ type: 'Point', coordinates: toPosition(home.centre) }], { name: home.name }),
  });
  return ({ z, x, y }) => {
    const tiles = layers
      .map(([name, layer]) => [name, layer.getTile(z, x, y)])
      .filter(([, tile]) => tile);
    return fromGeojsonVt(Object.fromEntries(tiles), TILE_FORMAT);
  };
}

async function readWorld(): Promise<World> {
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
