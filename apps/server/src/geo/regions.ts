import { DatabaseSync } from 'node:sqlite';
import { gunzipSync, gzipSync } from 'node:zlib';
import { VectorTile } from '@mapbox/vector-tile';
import { fromVectorTileJs, type VectorTileLayerLike } from '@maplibre/vt-pbf';
import { PbfReader } from 'pbf';
import { installedRegions } from './install.ts';
import { atlasFile, type Region } from './region.ts';
import { TILE_FORMAT, type TileAddress } from './tiles.ts';

export interface StoredPlace {
  rowid: number;
  label: string;
  /** Null for a point that only names a spot. */
  words: string | null;
  lat: number;
  lng: number;
}

/** The regions that a running server has open. */
export class Regions {
  readonly #bundled: Region;
  readonly #root: string;
  readonly #fixedHome?: Region;
  #open = new Map<string, { region: Region; atlas: DatabaseSync }>();

  constructor(bundled: Region, root: string, fixedHome?: Region) {
    this.#bundled = bundled;
    this.#root = root;
    this.#fixedHome = fixedHome;
  }

  /** The operator's own come first, oldest first. */
  list(): Region[] {
    return Array.from(this.#open.values(), ({ region }) => region);
  }

  /** Where the map opens. */
  get home(): Region {
    return this.#fixedHome ?? this.list()[0] ?? this.#bundled;
  }

  /** Notices what `region add` and `region remove` have done. */
  async refresh(): Promise<void> {
    const regions = [...(await installedRegions(this.#root)), this.#bundled];
    const before = this.#open;
    const openAtlas = ({ folder }: Region): DatabaseSync =>
      new DatabaseSync(atlasFile(folder), { readOnly: true });
    this.#open = new Map(
      regions.map((region) => [
        region.id,
        before.get(region.id) ?? { region, atlas: openAtlas(region) },
      ]),
    );
    for (const [id, { atlas }] of before) if (!this.#open.has(id)) atlas.close();
  }

  /** Gzipped. Where regions share a tile, it holds the features of all. */
  streetTile(address: TileAddress): Uint8Array {
    const [first, ...others] = this.#tiles('streets', address);
    return first && others.length === 0 ? first : mergeTiles(first ? [first, ...others] : []);
  }

  terrainTile(address: TileAddress): Uint8Array | undefined {
    return this.#tiles('terrain', address)[0];
  }

  places(regionId: string, afterRowid: number, count: number): StoredPlace[] {
    const query =
      'select rowid, label, words, lat, lng from places where rowid > ? order by rowid limit ?';
    const rows = this.#open.get(regionId)?.atlas.prepare(query).all(afterRowid, count);
    return (rows ?? []) as unknown as StoredPlace[];
  }

  close(): void {
    for (const { atlas } of this.#open.values()) atlas.close();
    this.#open.clear();
  }

  #tiles(kind: string, { z, x, y }: TileAddress): Uint8Array[] {
    const query = 'select data from tiles where kind = ? and z = ? and x = ? and y = ?';
    const rows = Array.from(this.#open.values(), ({ atlas }) =>
      atlas.prepare(query).get(kind, z, x, y),
    );
    return rows.flatMap((row) => (row ? [row.data as Uint8Array] : []));
  }
}

function mergeTiles(tiles: Uint8Array[]): Uint8Array {
  const parts = tiles.flatMap((tile) =>
    Object.values(new VectorTile(new PbfReader(gunzipSync(tile))).layers),
  );
  const layers: Record<string, VectorTileLayerLike> = {};
  for (const [name, group] of Map.groupBy(parts, (layer) => layer.name)) {
    const features = group.flatMap((layer) =>
      Array.from({ length: layer.length }, (_, n) => layer.feature(n)),
    );
    const feature = (index: number): unknown => features[index];
    layers[name] = {
      ...TILE_FORMAT,
      name,
      length: features.length,
      feature,
    } as VectorTileLayerLike;
  }
  return gzipSync(fromVectorTileJs({ layers }));
}
