/** The layer that both maps draw a route with. */
import type { FeatureCollection, LineString } from 'geojson';
import { ACCENT } from '../../ui/theme';

export const PATH = 'route-path';
export const PATH_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
export const PATH_PAINT = { 'line-color': ACCENT, 'line-width': 5 };

/** Points around a fitted path, leaving room for the controls at the top. */
export const FIT_PADDING = { top: 84, right: 40, bottom: 40, left: 40 };
export const MAX_FIT_ZOOM = 16;

export function pathCollection(path?: LineString): FeatureCollection {
  const drawable = path && path.coordinates.length > 1;
  return {
    type: 'FeatureCollection',
    features: drawable ? [{ type: 'Feature', geometry: path, properties: {} }] : [],
  };
}
