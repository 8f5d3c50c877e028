import type { Map as MapLibre } from 'maplibre-gl';
import { loadPhotos, paint, PIXEL_RATIO } from './canvas-painter';
import type { Drawing, Marker } from './types';

const MAX_PICTURES = 400;

/** A marker that is on the screen, and the points that it covers there. */
interface Drawn {
  marker: Marker;
  left: number;
  top: number;
  width: number;
  height: number;
}

/**
 * The markers, on a canvas over the map. In a symbol layer, each step of a glide has MapLibre pack and
 * upload every marker's picture again, and then redraw all the streets.
 */
export class MarkerCanvas {
  /** Later ones are on top. */
  drawn: Drawn[] = [];
  readonly #map: MapLibre;
  readonly #canvas = document.createElement('canvas');
  readonly #pictures = new Map<string, HTMLCanvasElement>();
  #markers: Marker[] = [];

  constructor(map: MapLibre) {
    this.#map = map;
    this.#canvas.style.cssText =
      'position: absolute; width: 100%; height: 100%; pointer-events: none';
    map.getCanvas().after(this.#canvas);
    map.on('render', () => this.#draw());
  }

  show(markers: Marker[]): void {
    this.#markers = markers;
    if (this.#pictures.size > MAX_PICTURES) {
      const needed = new Set(markers.map(({ drawing }) => drawing.key));
      for (const key of this.#pictures.keys()) if (!needed.has(key)) this.#pictures.delete(key);
    }
    this.#draw();
  }

  idAt({ x, y }: { x: number; y: number }): string | undefined {
    const touched = this.drawn.filter(
      ({ left, top, width, height }) =>
        x >= left && x <= left + width && y >= top && y <= top + height,
    );
    return touched.at(-1)?.marker.id;
  }

  #draw(): void {
    const canvas = this.#canvas;
    const { clientWidth: right, clientHeight: bottom } = canvas;
    // Setting a size takes new memory, even if it is the same size.
    if (canvas.width !== right * PIXEL_RATIO) canvas.width = right * PIXEL_RATIO;
    if (canvas.height !== bottom * PIXEL_RATIO) canvas.height = bottom * PIXEL_RATIO;

    const middle = this.#map.getCenter().lng;
    this.drawn = this.#markers
      .map((marker) => this.#place(marker, middle))
      .filter(
        ({ left, top, width, height }) =>
          left < right && top < bottom && left + width > 0 && top + height > 0,
      );

    const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
    pen.clearRect(0, 0, canvas.width, canvas.height);
    for (const { marker, left, top } of this.drawn) {
      pen.drawImage(this.#pictureOf(marker.drawing), left * PIXEL_RATIO, top * PIXEL_RATIO);
    }
  }

  /** The world repeats from west to east, and a marker goes in the copy nearest to the middle. */
  #place(marker: Marker, middleLng: number): Drawn {
    const { lat, lng, drawing } = marker;
    const { x, y } = this.#map.project([lng + 360 * Math.round((middleLng - lng) / 360), lat]);
    const { size: width, height = width } = drawing;
    return { marker, left: x - width / 2, top: y - (drawing.height ?? width / 2), width, height };
  }

  #pictureOf(drawing: Drawing): HTMLCanvasElement {
    const known = this.#pictures.get(drawing.key);
    if (known) return known;
    const picture = paint(drawing);
    this.#pictures.set(drawing.key, picture);
    loadPhotos(drawing)
      .then((photos) => {
        if (photos.size === 0) return;
        this.#pictures.set(drawing.key, paint(drawing, photos));
        this.#map.triggerRepaint();
      })
      // Without its photo, a pin keeps its initials.
      .catch(() => {});
    return picture;
  }
}
