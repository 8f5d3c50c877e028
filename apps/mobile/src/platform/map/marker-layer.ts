/** The one layer that a phone's map draws markers with, and what the web's shares with it. */
import type { Feature, FeatureCollection, Point } from 'geojson';
import type { Drawing, Marker } from './types';

export const MARKERS = 'markers';
/** Sets our images apart from the style's own. */
const IMAGE_PREFIX = 'marker ';
export const MAX_ZOOM = 18;
export const FLIGHT_MS = 700;

/** Capitals look centred with their baseline this share of the font size below the middle. */
export const BASELINE_DROP = 0.35;

export const MARKER_LAYOUT = {
  'icon-image': ['get', 'image'],
  'icon-anchor': ['get', 'anchor'],
  'icon-allow-overlap': true,
  'icon-ignore-placement': true,
  'symbol-sort-key': ['get', 'order'],
};

export function markerCollection(markers: Marker[]): FeatureCollection<Point> {
  return {
    type: 'FeatureCollection',
    features: markers.map(({ id, lat, lng, drawing }, order) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: [lng, lat] },
      properties: {
        id,
        order,
        image: IMAGE_PREFIX + drawing.key,
        anchor: drawing.height ? 'bottom' : 'center',
      },
    })),
  };
}

/** By image name. */
export function drawingsOf(markers: Marker[]): Map<string, Drawing> {
  return new Map(markers.map(({ drawing }) => [IMAGE_PREFIX + drawing.key, drawing]));
}

export function topMarkerId(touched: Pick<Feature, 'properties'>[]): string | undefined {
  const byHeight = touched.map(({ properties }) => properties as { id: string; order: number });
  return byHeight.sort((a, b) => b.order - a.order)[0]?.id;
}
