import type { GeoJSONSource, Map as MapLibre, SymbolLayerSpecification } from 'maplibre-gl';
import { loadPhotos, paint, PIXEL_RATIO } from './canvas-painter';
import { drawingsOf, IMAGE_PREFIX, MARKER_LAYOUT, markerCollection, MARKERS } from './marker-layer';
import type { Drawing, Marker } from './types';

const MAX_IMAGES = 400;

export function addMarkerLayer(map: MapLibre): void {
  map.addSource(MARKERS, { type: 'geojson', data: markerCollection([]) });
  const layout = MARKER_LAYOUT as SymbolLayerSpecification['layout'];
  map.addLayer({ id: MARKERS, type: 'symbol', source: MARKERS, layout });
}

export function showMarkers(map: MapLibre, markers: Marker[]): void {
  const source = map.getSource<GeoJSONSource>(MARKERS);
  if (!source) return;

  const drawings = drawingsOf(markers);
  for (const [name, drawing] of drawings) if (!map.hasImage(name)) addImage(map, name, drawing);
  const painted = map.listImages().filter((name) => name.startsWith(IMAGE_PREFIX));
  if (painted.length > MAX_IMAGES) {
    for (const name of painted) if (!drawings.has(name)) map.removeImage(name);
  }
  void source.setData(markerCollection(markers));
}

function addImage(map: MapLibre, name: string, drawing: Drawing): void {
  map.addImage(name, paint(drawing), { pixelRatio: PIXEL_RATIO });
  loadPhotos(drawing)
    .then((photos) => {
      if (photos.size === 0 || !map.hasImage(name)) return;
      map.updateImage(name, paint(drawing, photos));
      map.triggerRepaint();
    })
    // Without its photo, a pin keeps its initials.
    .catch(() => {});
}
