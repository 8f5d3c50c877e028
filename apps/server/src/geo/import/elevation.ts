import { mkdir, readdir, readFile, stat, writeFile } from 'node:fs/promises';
import { basename, join } from 'node:path';
import type { LatLng } from '@car-meet-map/contract/geometry';
import { OperatorError, reasonOf } from '../../operator-error.ts';
import { HeightGrid } from './height-grid.ts';

/** Finds a tile such as N42E001, if it has it. */
export type ElevationSource = (tile: string) => Promise<HeightGrid | undefined>;

const TILE_FILE = /^([NS]\d\d[EW]\d{3}).*\.hgt(\.zip|\.gz)?$/i;

export function tileNameAt({ lat, lng }: LatLng): string {
  const part = (degrees: number, [plus, minus]: string, digits: number): string =>
    (degrees < 0 ? minus : plus) + String(Math.abs(Math.floor(degrees))).padStart(digits, '0');
  return part(lat, 'NS', 2) + part(lng, 'EW', 3);
}

export async function elevationFromFiles(path: string): Promise<ElevationSource> {
  const stats = await stat(path).catch((cause: Error) => {
    throw new OperatorError(`Cannot read the elevation: ${cause.message}`, { cause });
  });
  const names = stats.isDirectory() ? await readdir(path, { recursive: true }) : [''];
  const files = new Map(
    names
      .map((name) => join(path, name))
      .map((file) => [TILE_FILE.exec(basename(file))?.[1]?.toUpperCase(), file]),
  );
  files.delete(undefined);
  if (files.size === 0) {
    throw new OperatorError(`${path} has no file named like N42E001.hgt, .hgt.zip or .hgt.gz.`);
  }
  return async (tile) => {
    const file = files.get(tile);
    return file ? new HeightGrid(basename(file), await readFile(file)) : undefined;
  };
}

/** From a tile set laid out as `N42/N42E001.hgt.gz`. */
export function elevationFromServer(baseUrl: string): ElevationSource {
  return async (tile) => {
    const name = `${tile}.hgt.gz`;
    const url = `${baseUrl.replace(/\/$/, '')}/${tile.slice(0, 3)}/${name}`;
    let bytes: ArrayBuffer;
    try {
      const response = await fetch(url);
      if (response.status === 404) return undefined;
      if (!response.ok) throw new Error(`the server answered ${response.status}`);
      bytes = await response.arrayBuffer();
    } catch (cause) {
      throw new OperatorError(`Cannot download ${url}: ${reasonOf(cause)}`, { cause });
    }
    return new HeightGrid(name, Buffer.from(bytes));
  };
}

export class Terrain {
  readonly grids = new Map<string, HeightGrid>();
  #last?: { south: number; west: number; grid?: HeightGrid };

  /** Zero where there is no data. */
  heightAt(lat: number, lng: number): number {
    const [south, west] = [Math.floor(lat), Math.floor(lng)];
    if (this.#last?.south !== south || this.#last.west !== west) {
      this.#last = { south, west, grid: this.grids.get(tileNameAt({ lat, lng })) };
    }
    return this.#last.grid?.heightAt(south + 1 - lat, lng - west) ?? 0;
  }

  async writeForRouting(folder: string): Promise<void> {
    for (const [tile, grid] of this.grids) {
      await mkdir(join(folder, tile.slice(0, 3)), { recursive: true });
      await writeFile(join(folder, tile.slice(0, 3), `${tile}.hgt`), grid.toRoutingHgt());
    }
  }
}
