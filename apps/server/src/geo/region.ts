import { join } from 'node:path';
import type { BBox, LatLng } from '@car-meet-map/contract/geometry';

/** What an import found out, as kept in the region's `region.json`. */
export interface RegionFacts {
  /** Differs for each import, even of the same name. */
  id: string;
  name: string;
  bounds: BBox;
  centre: LatLng;
  hasElevation: boolean;
  imported_at: string;
}

/** An area with street tiles, places and a routing graph, all in one folder. */
export interface Region extends RegionFacts {
  folder: string;
}

export const factsFile = (folder: string): string => join(folder, 'region.json');
export const routingFolder = (folder: string): string => join(folder, 'routing');

/** SQLite, with the tables `tiles` and `places`. */
export const atlasFile = (folder: string): string => join(folder, 'atlas.sqlite');
