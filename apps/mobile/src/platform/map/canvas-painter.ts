import { BASELINE_DROP } from './marker-layer';
import type { Drawing, Shape } from './types';

export const PIXEL_RATIO = Math.max(2, Math.ceil(devicePixelRatio));

export async function loadPhotos({ shapes }: Drawing): Promise<Map<string, HTMLImageElement>> {
  const urls = shapes.flatMap((shape) => (shape.kind === 'photo' ? shape.url : []));
  const loading = urls.map(async (url) => {
    const image = Object.assign(new Image(), { crossOrigin: 'anonymous', src: url });
    await image.decode();
    return [url, image] as const;
  });
  return new Map(await Promise.all(loading));
}

export function paint(
  { size, height = size, shapes }: Drawing,
  photos?: Map<string, HTMLImageElement>,
): HTMLCanvasElement {
  const pixels = { width: size * PIXEL_RATIO, height: height * PIXEL_RATIO };
  const canvas = Object.assign(document.createElement('canvas'), pixels);
  const pen = canvas.getContext('2d') as CanvasRenderingContext2D;
  pen.scale(PIXEL_RATIO, PIXEL_RATIO);
  for (const shape of shapes) {
    pen.save();
    pen.translate(size / 2 + (shape.x ?? 0), height / 2 + (shape.y ?? 0));
    pen.beginPath();
    paintShape(pen, shape, photos);
    pen.restore();
  }
  return canvas;
}

function paintShape(
  pen: CanvasRenderingContext2D,
  shape: Shape,
  photos?: Map<string, HTMLImageElement>,
): void {
  if (shape.kind === 'pill') {
    const { width, height } = shape;
    pen.fillStyle = shape.fill;
    pen.globalAlpha = shape.opacity ?? 1;
    pen.roundRect(-width / 2, -height / 2, width, height, height / 2);
    pen.fill();
  } else if (shape.kind === 'text') {
    pen.fillStyle = shape.fill;
    pen.font = `${shape.size}px ${shape.font}`;
    pen.textAlign = 'center';
    pen.fillText(shape.text, 0, shape.size * BASELINE_DROP);
  } else {
    const photo = photos?.get(shape.url);
    pen.arc(0, 0, shape.size / 2, 0, 2 * Math.PI);
    pen.clip();
    if (photo) pen.drawImage(photo, -shape.size / 2, -shape.size / 2, shape.size, shape.size);
  }
}
