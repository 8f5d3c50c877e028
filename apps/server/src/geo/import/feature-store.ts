import { DatabaseSync, type StatementSync } from 'node:sqlite';
import { gzipSync } from 'node:zlib';
import type { BBox } from '@car-meet-map/contract/geometry';
import { geoJSONToTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';
import {
  boxOf,
  LAYER_MIN_ZOOM,
  MAX_STREET_ZOOM,
  TILE_FORMAT,
  tilesWhere,
  type StreetLayer,
  type TileAddress,
} from '../tiles.ts';

/** Wide lines and labels reach a little beyond their own tile. */
const TILE_MARGIN = 1 / 64;

/** Holds the map's features on disk while an import reads them, and then cuts them into tiles. */
export class FeatureStore implements Disposable {
  readonly #db: DatabaseSync;
  readonly #insertFeature: StatementSync;
  readonly #insertBox: StatementSync;

  constructor(file: string) {
    this.#db = new DatabaseSync(file);
    this.#db.exec(`
      pragma journal_mode = off; pragma synchronous = off; pragma cache_size = -100000;
      create table features (id integer primary key, layer text, json text);
      create virtual table boxes using rtree(id, west, east, south, north, min_zoom, max_zoom);
      begin;
    `);
    this.#insertFeature = this.#db.prepare('insert into features (layer, json) values (?, ?)');
    this.#insertBox = this.#db.prepare('insert into boxes values (?, ?, ?, ?, ?, ?, ?)');
  }

  add(
    layer: StreetLayer,
    geometry: Geometry,
    [west, south, east, north]: BBox,
    properties = {},
  ): void {
    const json = JSON.stringify({ type: 'Feature', geometry, properties });
    const { lastInsertRowid: id } = this.#insertFeature.run(layer, json);
    // An area comes in at the zoom where it is a few pixels across.
    const visibleFrom = geometry.type.endsWith('Polygon')
      ? Math.log2(4 / Math.max(east - west, north - south))
      : 0;
    const zoom = Math.min(
      MAX_STREET_ZOOM,
      Math.max(LAYER_MIN_ZOOM[layer], Math.floor(visibleFrom)),
    );
    // In thousandths, so that the index groups by place first and by zoom second.
    this.#insertBox.run(id, west, east, south, north, zoom / 1000, zoom / 1000);
  }

  addresses(): TileAddress[] {
    const any = this.#db.prepare(`select 1 from boxes where ${OVERLAPS} limit 1`);
    return [...tilesWhere((tile) => any.get(...boxOf(tile)) !== undefined, MAX_STREET_ZOOM)];
  }

  /** Gzipped, or nothing if the tile is empty. */
  cut(tile: TileAddress): Buffer | undefined {
    const rows = this.#db
      .prepare(
        `select layer, json from boxes join features using (id) where ${OVERLAPS} and min_zoom < ?`,
      )
      .all(...boxOf(tile, TILE_MARGIN), (tile.z + 0.5) / 1000) as { layer: string; json: string }[];
    if (rows.length === 0) return undefined;

    const options = { maxZoom: MAX_STREET_ZOOM, wrap: false, clip: true };
    const layers = Array.from(
      Map.groupBy(rows, ({ layer }) => layer),
      ([layer, some]) => {
        const features = some.map(({ json }) => JSON.parse(json) as Feature);
        return [
          layer,
          geoJSONToTile({ type: 'FeatureCollection', features }, tile.z, tile.x, tile.y, options),
        ] as const;
      },
    );
    const filled = layers.filter(([, cut]) => cut.features.length > 0);
    return gzipSync(fromGeojsonVt(Object.fromEntries(filled), TILE_FORMAT));
  }

  [Symbol.dispose](): void {
    this.#db.close();
  }
}

/** Takes a box's west, south, east and north. */
const OVERLAPS = 'east >= ? and north >= ? and west <= ? and south <= ?';
