import { existsSync } from 'node:fs';
import { readFile, rename } from 'node:fs/promises';
import { join } from 'node:path';
import envPaths from 'env-paths';
import { shipped } from '../shipped.ts';
import { digest } from '../services/secrets.ts';
import { elevationFromFiles } from './import/elevation.ts';
import { importRegion } from './import/import-region.ts';
import { changeRegions, readRegion } from './install.ts';
import type { Region } from './region.ts';

/** Raise this when an import's output changes, so that the bundled region is built again. */
const IMPORT_VERSION = '1';

const FOLDER = shipped('regions/gothenburg');

export const BUNDLED = {
  name: 'Gothenburg',
  // The elevation tile ends at 12°E.
  bounds: [11.7, 57.6, 12, 57.82],
  centre: { lat: 57.7035, lng: 11.957 },
  osmFile: join(FOLDER, 'gothenburg.osm.pbf'),
  waterFile: join(FOLDER, 'water.geojson'),
  elevationFile: join(FOLDER, 'N57E011.hgt.gz'),
} as const;

/** Imported like any other, once per machine, into the user's cache folder. */
export async function bundledRegion(announce: (line: string) => void): Promise<Region> {
  const { name, osmFile, waterFile, elevationFile } = BUNDLED;
  const inputs = await Promise.all(
    [osmFile, waterFile, elevationFile].map((file) => readFile(file)),
  );
  const root = join(envPaths('car-meet-map', { suffix: '' }).cache, 'bundled');
  const folder = join(root, `v${digest(IMPORT_VERSION, ...inputs)}`);
  if (existsSync(folder)) return readRegion(folder);

  await changeRegions(root, async (draft) => {
    if (existsSync(folder)) return;
    announce(`Preparing the map of ${name}, which is done once`);
    const elevation = await elevationFromFiles(elevationFile);
    await importRegion({ name, osmFile, elevation, shore: BUNDLED }, draft, () => {});
    await rename(draft, folder);
  });
  return readRegion(folder);
}
