import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rm, stat, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DatabaseSync } from 'node:sqlite';
import type { BBox, LatLng } from '@car-meet-map/contract/geometry';
import type { Geometry } from 'geojson';
import { OperatorError } from '../../operator-error.ts';
import { readOsm } from '../osm.ts';
import { atlasFile, factsFile, routingFolder, type RegionFacts } from '../region.ts';
import { buildGraph } from '../routing/build-graph.ts';
import { MAX_TERRAIN_ZOOM, type TileAddress } from '../tiles.ts';
import { Terrain, type ElevationSource } from './elevation.ts';
import { ExtractReader } from './extract-reader.ts';
import { FeatureStore } from './feature-store.ts';
import { Gazetteer } from './gazetteer.ts';
import { terrainTile } from './terrain-tiles.ts';

/** About what fits in 4 GB of memory. */
const MAX_EXTRACT_MB = 210;

/** Each is held in memory, at up to 52 MB. */
const MAX_ELEVATION_TILES = 24;

export interface RegionSource {
  name: string;
  osmFile: string;
  elevation?: ElevationSource;
  /** For roads that come without water: a GeoJSON MultiPolygon, and the box that it is true for. */
  shore?: { waterFile: string; bounds: BBox; centre: LatLng };
}

export type Progress = (step: string, share: number) => void;

export interface ImportReport {
  facts: RegionFacts;
  missingElevation: string[];
}

export function refuseOversizedExtract(bytes: number): void {
  if (bytes <= MAX_EXTRACT_MB * 1e6) return;
  throw new OperatorError(
    `The extract is over the limit of ${MAX_EXTRACT_MB} MB. Cut out your area with: osmium extract --bbox`,
  );
}

/** Builds tiles, places and a routing graph into an empty folder. */
export async function importRegion(
  source: RegionSource,
  folder: string,
  progress: Progress,
): Promise<ImportReport> {
  refuseOversizedExtract((await stat(source.osmFile).catch(() => undefined))?.size ?? 0);
  const scratch = join(folder, 'scratch');
  await mkdir(scratch, { recursive: true });

  const elevationFolder = join(scratch, 'elevation');
  const report = await buildAtlas(source, folder, scratch, elevationFolder, progress);
  await buildGraph(source.osmFile, elevationFolder, routingFolder(folder), (share) =>
    progress('Routing', share),
  );
  await rm(scratch, { recursive: true });
  await writeFile(factsFile(folder), JSON.stringify(report.facts), { flush: true });
  return report;
}

async function buildAtlas(
  { name, osmFile, elevation, shore }: RegionSource,
  folder: string,
  scratch: string,
  elevationFolder: string,
  progress: Progress,
): Promise<ImportReport> {
  using features = new FeatureStore(join(scratch, 'features.sqlite'));
  using atlas = new DatabaseSync(atlasFile(folder));
  atlas.exec(`
    pragma journal_mode = off;
    create table tiles (kind text, z int, x int, y int, data blob, primary key (kind, z, x, y));
    begin;
  `);

  const places = new Gazetteer(atlas);
  const reader = new ExtractReader(features, places);
  await readOsm(
    osmFile,
    (element) => reader.read(element),
    (share) => progress('Reading', share),
  );
  reader.finish();
  if (!reader.bounds) throw new OperatorError('The extract has no roads.');
  const { bounds, centre } = shore ?? { bounds: reader.bounds, centre: reader.centre };
  if (shore) await addShore(features, shore.waterFile, bounds);
  places.finish(name);

  const terrain = await loadTerrain(elevation, [...reader.elevationTiles], progress);
  await terrain.writeForRouting(elevationFolder);

  const insert = atlas.prepare('insert into tiles values (?, ?, ?, ?, ?)');
  const streets = features.addresses();
  const hills = terrain.grids.size > 0 ? streets.filter((tile) => tile.z <= MAX_TERRAIN_ZOOM) : [];
  const write = async (
    kind: string,
    tiles: TileAddress[],
    make: (tile: TileAddress) => Promise<Buffer> | Buffer | undefined,
  ): Promise<void> => {
    for (const [index, tile] of tiles.entries()) {
      const data = await make(tile);
      if (data) insert.run(kind, tile.z, tile.x, tile.y, data);
      progress(`Drawing ${kind}`, (index + 1) / tiles.length);
    }
  };
  await write('streets', streets, (tile) => features.cut(tile));
  await write('terrain', hills, (tile) => terrainTile(terrain, bounds, tile));
  atlas.exec('commit');

  const hasElevation = terrain.grids.size > 0;
  return {
    facts: {
      id: randomUUID(),
      name,
      bounds,
      centre,
      hasElevation,
      imported_at: new Date().toISOString(),
    },
    missingElevation: [...reader.elevationTiles].filter((tile) => !terrain.grids.has(tile)).sort(),
  };
}

async function loadTerrain(
  source: ElevationSource | undefined,
  tiles: string[],
  progress: Progress,
): Promise<Terrain> {
  const terrain = new Terrain();
  if (!source) return terrain;
  if (tiles.length > MAX_ELEVATION_TILES) {
    throw new OperatorError(
      `The roads span ${tiles.length} elevation tiles, and the limit is ${MAX_ELEVATION_TILES}. Import a smaller area, or leave elevation out.`,
    );
  }
  for (const [index, tile] of tiles.entries()) {
    progress('Elevation', index / tiles.length);
    const grid = await source(tile);
    if (grid) terrain.grids.set(tile, grid);
  }
  return terrain;
}

/** The ground covers the world map's rough coast, so that the finer water shows. */
async function addShore(features: FeatureStore, waterFile: string, bounds: BBox): Promise<void> {
  const [west, south, east, north] = bounds;
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  features.add('ground', { type: 'Polygon', coordinates: [ring] }, bounds);
  features.add('water', JSON.parse(await readFile(waterFile, 'utf8')) as Geometry, bounds);
}
