import { join } from 'node:path';
import type { BBox, LatLng } from '@car-meet-map/contract/geometry';

/** An area that the map shows in street detail. */
export interface Region {
  name: string;
  bounds: BBox;
  centre: LatLng;
  osmFile: string;
  /** A GeoJSON MultiPolygon of the sea, rivers and lakes. */
  waterFile: string;
  /** A gzipped SRTM tile, named for its south-west corner, that covers the bounds. */
  elevationFile: string;
}

const FOLDER = join(import.meta.dirname, '../../../../regions/gothenburg');

export const BUNDLED_REGION: Region = {
  name: 'Gothenburg',
  // The elevation tile ends at 12°E.
  bounds: [11.7, 57.6, 12, 57.82],
  centre: { lat: 57.7035, lng: 11.957 },
  osmFile: join(FOLDER, 'gothenburg.osm.pbf'),
  waterFile: join(FOLDER, 'water.geojson'),
  elevationFile: join(FOLDER, 'N57E011.hgt.gz'),
};
