import { toPosition } from '@car-meet-map/contract/paths';
import { ELEVATION_SAMPLES, type Plan } from '@car-meet-map/contract/routes';
import { bridgeGaps, valueAt } from '../gaps.ts';
import { HEIGHT_EVERY_M, type Leg } from './engine.ts';

/** With less of the way known than this, a chart would be mostly invented. */
const MIN_KNOWN_SHARE = 0.7;

/** Smaller rises and dips are noise in the elevation data. */
const CLIMB_NOISE_M = 5;

export function joinLegs(legs: Leg[]): Plan {
  const metres = legs.reduce((sum, leg) => sum + leg.metres, 0);
  const heights = heightsAlong(legs, metres);
  return {
    path: {
      type: 'LineString',
      // A leg starts where the last one ended.
      coordinates: legs.flatMap(({ points }, index) => points.slice(index && 1).map(toPosition)),
    },
    distance_m: Math.round(metres),
    duration_s: Math.round(legs.reduce((sum, leg) => sum + leg.seconds, 0)),
    elevation_m: heights && chartOf(heights),
    climb_m: heights && climbOf(heights),
    turns: turnsAlong(legs),
  };
}

/** Evenly spaced over the whole drive, which the legs' own heights are not. */
function heightsAlong(legs: Leg[], metres: number): number[] | null {
  const count = Math.max(ELEVATION_SAMPLES, Math.ceil(metres / HEIGHT_EVERY_M));
  const heights: number[] = [];
  let start = 0;
  for (const leg of legs) {
    const last = leg.heights.length - 1;
    const isLastLeg = leg === legs.at(-1) && start + leg.metres >= metres;
    while (heights.length < count) {
      const along = (heights.length * metres) / (count - 1) - start;
      if (along > leg.metres && !isLastLeg) break;
      heights.push(
        valueAt(leg.heights, along >= leg.metres ? last : Math.min(last, along / HEIGHT_EVERY_M)),
      );
    }
    start += leg.metres;
  }
  if (heights.filter(Number.isFinite).length < MIN_KNOWN_SHARE * count) return null;
  bridgeGaps(heights);
  return heights;
}

function chartOf(heights: number[]): number[] {
  return Array.from({ length: ELEVATION_SAMPLES }, (_, sample) => {
    const index = (sample * (heights.length - 1)) / (ELEVATION_SAMPLES - 1);
    return Math.round(10 * valueAt(heights, index)) / 10;
  });
}

/** Each hill counts from the lowest point before it to its top. */
export function climbOf(heights: number[]): number {
  let [climb, extreme, rising] = [0, heights[0] ?? 0, false];
  for (const height of heights) {
    const rise = height - extreme;
    const turns = rise > 0 !== rising;
    if (turns && Math.abs(rise) < CLIMB_NOISE_M) continue;
    climb += Math.max(0, rise);
    [extreme, rising] = [height, rise > 0];
  }
  return Math.round(climb);
}

function turnsAlong(legs: Leg[]): Plan['turns'] {
  let covered = 0;
  return legs.flatMap(({ turns }, leg) =>
    turns.map(({ kind, instruction, metres }, index) => {
      const reachesStop = index === turns.length - 1 && leg < legs.length - 1;
      const at_m = Math.round(covered);
      covered += metres;
      return reachesStop
        ? { at_m, kind: 'stop', instruction: `You have reached stop ${leg + 2}.` }
        : { at_m, kind, instruction };
    }),
  );
}
