import { boxWidthDegrees, normalizeBox, type BBox } from '@car-meet-map/contract/geometry';

/** About 900 m of latitude. A map that is centred on a driver must not give their place away. */
const FINEST_STEP_DEGREES = 2 ** -7;

/** With a margin on each side, as a share of its size. */
export function widen(box: BBox, margin: number): BBox {
  const [west, south, , north] = box;
  const [width, height] = [boxWidthDegrees(box), north - south];
  return normalizeBox([
    west - width * margin,
    south - height * margin,
    west + width * (1 + margin),
    north + height * margin,
  ]);
}

/**
 * What the server is told of a map's view: the box around it on a grid, whose step is about `share`
 * of its width. Panning a little then asks for nothing new.
 */
export function snapOutwards(box: BBox, share: number): BBox {
  const [west, south, , north] = box;
  const width = boxWidthDegrees(box);
  const step = Math.max(FINEST_STEP_DEGREES, 2 ** Math.ceil(Math.log2(width * share)));
  const snap = (round: (steps: number) => number, degrees: number): number =>
    round(degrees / step) * step;
  return normalizeBox([
    snap(Math.floor, west),
    snap(Math.floor, south),
    snap(Math.ceil, west + width),
    snap(Math.ceil, north),
  ]);
}
