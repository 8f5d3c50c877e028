import { setImmediate as yieldToSockets } from 'node:timers/promises';
import { bearingBetween, metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import { lengthOf, metresFromPath, spaceEvenly } from '@car-meet-map/contract/paths';
import { MAX_STOPS, type ImportedGpx, type Stop } from '@car-meet-map/contract/routes';
import type { Planner } from '../../geo/routing/planner.ts';

const ON_PATH_M = 30;
const GOOD_ENOUGH = 0.99;
const SAMPLE_EVERY_M = 25;
const MAX_SAMPLES = 2000;
const MAX_DIFFERENCES = 5;

/** Where along a missed stretch a new stop is tried. One in the wrong lane makes things worse. */
const PLACES_TO_TRY = [0.5, 0.3, 0.7];

type Fit = NonNullable<ImportedGpx['fit']>;

/** A leg between two samples of the recording, and which of the samples between them it misses. */
interface Span {
  from: number;
  to: number;
  missed: number[];
  /** Metres by which it is longer or shorter than the recording. */
  strays: number;
  exhausted?: boolean;
}

/** A recorded drive, as evenly spaced samples. */
export class Recording {
  readonly samples: LatLng[];
  readonly gap: number;

  constructor(points: LatLng[]) {
    // A car that stands still records a scribble, which is no distance.
    const moving = points.slice(0, 1);
    for (const point of points) {
      if (metresBetween(moving.at(-1) ?? point, point) >= SAMPLE_EVERY_M || point === points.at(-1))
        moving.push(point);
    }
    const metres = lengthOf(moving);
    this.samples = spaceEvenly(
      moving,
      Math.min(MAX_SAMPLES, 2 + Math.floor(metres / SAMPLE_EVERY_M)),
    );
    this.gap = metres / (this.samples.length - 1);
  }

  stopAt(index: number): Stop {
    const at = (offset: number): LatLng =>
      this.samples[index + offset] ?? (this.samples[index] as LatLng);
    const rounded = (degrees: number): number => Number(degrees.toFixed(6));
    return {
      lat: rounded(at(0).lat),
      lng: rounded(at(0).lng),
      heading: Math.round(bearingBetween(at(-1), at(1))),
    };
  }

  async missedBy(path: LatLng[], from = 0, to = this.samples.length): Promise<number[]> {
    const missed: number[] = [];
    for (let index = from; index < to; index++) {
      if (metresFromPath(this.samples[index] as LatLng, path) > ON_PATH_M) missed.push(index);
      if (index % 100 === 99) await yieldToSockets();
    }
    return missed;
  }

  fitOf(missed: number[]): Fit {
    const differences = runsOf(missed)
      .slice(0, MAX_DIFFERENCES)
      .map((run) => ({
        ...(this.samples[pick(run, 0.5)] as LatLng),
        from_m: Math.round(pick(run, 0) * this.gap),
        to_m: Math.round((pick(run, 1) + 1) * this.gap),
      }));
    return { share: 1 - missed.length / this.samples.length, differences };
  }
}

const pick = (run: number[], share: number): number =>
  run[Math.round((run.length - 1) * share)] ?? 0;

/** Longest first. */
function runsOf(indexes: number[]): number[][] {
  const runs = Map.groupBy(indexes, (index, position) => index - position);
  return [...runs.values()].sort((a, b) => b.length - a.length);
}

/** Starts from the two ends, and keeps adding a stop where the planned path misses most. */
export async function followRecording(
  planner: Planner,
  recording: Recording,
): Promise<{ stops: Stop[]; fit: Fit }> {
  async function span(from: number, to: number): Promise<Span> {
    const stops = [recording.stopAt(from), recording.stopAt(to)];
    const [leg] = await planner.legsIfRoutable({ stops });
    const missed = await recording.missedBy(leg?.points ?? [], from, to);
    return { from, to, missed, strays: Math.abs((leg?.metres ?? 0) - (to - from) * recording.gap) };
  }
  const costOf = (spans: Span[]): number =>
    spans.reduce((sum, { missed, strays }) => sum + missed.length * recording.gap + strays, 0);

  const last = recording.samples.length - 1;
  const spans = [await span(0, last)];
  const missed = (): number[] => spans.flatMap((each) => each.missed);
  while (spans.length + 1 < MAX_STOPS && recording.fitOf(missed()).share < GOOD_ENOUGH) {
    const [worst] = spans
      .filter((each) => !each.exhausted && each.missed.length > 0)
      .sort((a, b) => b.missed.length - a.missed.length);
    if (!worst) break;
    const [run = []] = runsOf(worst.missed);
    const cuts = new Set(
      PLACES_TO_TRY.map((share) => pick(run, share)).filter((cut) => cut > worst.from),
    );
    const splits: Span[][] = [];
    for (const cut of cuts) splits.push([await span(worst.from, cut), await span(cut, worst.to)]);

    const [best] = splits
      .filter((halves) => halves.flatMap((half) => half.missed).length < worst.missed.length)
      .sort((a, b) => costOf(a) - costOf(b));
    if (best) spans.splice(spans.indexOf(worst), 1, ...best);
    else worst.exhausted = true;
  }
  const stops = [...spans.map(({ from }) => from), last].map((index) => recording.stopAt(index));
  return { stops, fit: recording.fitOf(missed()) };
}
