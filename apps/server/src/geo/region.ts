import type { BBox } from '@car-meet-map/contract/geometry';

/** An installed area with roads, places, map tiles and perhaps elevation. */
export interface Region {
  name: string;
  bounds: BBox;
  /** The routing graph. A new import of the same name has another folder. */
  routingDir: string;
  hasElevation: boolean;
}

export interface Regions {
  list(): Region[];
}
