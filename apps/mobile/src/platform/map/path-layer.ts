/** The layer that both maps draw a route with. */
import type { Feature, FeatureCollection, LineString } from 'geojson';
import { ACCENT, DETOUR, PATH_EDGE } from '../../ui/theme';

export const PATH = 'route-path';
export const PATH_LAYOUT = { 'line-cap': 'round', 'line-join': 'round' } as const;
export const PATH_PAINT = {
  'line-color': ['get', 'color'] as ['get', string],
  'line-width': ['get', 'width'] as ['get', string],
};

/** Points around a fitted path, leaving room for the controls at the top. */
export const FIT_PADDING = { top: 84, right: 40, bottom: 40, left: 40 };
export const MAX_FIT_ZOOM = 16;

export function pathCollection(path?: LineString, detour?: LineString): FeatureCollection {
  return {
    type: 'FeatureCollection',
    features: [lineOf(path, ACCENT), lineOf(detour, DETOUR)].flat(),
  };
}

/** With a dark edge, without which amber is lost on the light map. */
function lineOf(geometry: LineString | undefined, color: string): Feature[] {
  if (!geometry || geometry.coordinates.length < 2) return [];
  const strokes = [
    { color: PATH_EDGE, width: 7.5 },
    { color, width: 5 },
  ];
  return strokes.map((properties) => ({ type: 'Feature', geometry, properties }));
}
