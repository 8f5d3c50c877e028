/**
 * How far along a course a car is. The nearest point will not do: on a loop, a hairpin or a road
 * that is driven both ways, it is often on the wrong pass. So every nearby place is kept as a guess,
 * with the cost of the likeliest drive that ends there (Viterbi's method), and the cheapest wins.
 */
import { metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import { SECOND } from '@car-meet-map/contract/time';
import type { Course } from './course.ts';

/** A fix further from the route than this counts towards being off it, and a nearer one against. */
const CORRIDOR_M = 50;
/** The sum of those metres that changes the verdict. One fix adds at most `CORRIDOR_M`. */
const PROOF_M = 120;

const SEARCH_M = 65;
const GPS_NOISE_M = 15;
const COST_PER_METRE_BACKWARDS = 0.25;
/** For a shortcut, or for having been wrong all along. */
const JUMP_COST = 25;
/** Per fix, for a guess on another pass. Without it, GPS drift could turn a parked car round. */
const RIVAL_COST = 0.6;
const SAME_PASS_M = 150;

const FINISH_M = 40;
const STOOD_MS = 5 * SECOND;
/** On a loop, this share at either end is where cars line up, and proves nothing was driven. */
const LINE_UP_SHARE = 0.15;

export interface TimedFix extends LatLng {
  /** In milliseconds. */
  time: number;
  accuracy?: number | null;
}

export interface Standing {
  /** `approaching` has not been on the route yet. `finished` is final. */
  status: 'approaching' | 'on' | 'off' | 'finished';
  /** Where it was last on the route. Negative while it is lined up behind a loop's start. */
  alongM: number;
}

interface Guess {
  alongM: number;
  cost: number;
}

/** Follows one car. It reads no clock and has no effects: the same fixes give the same answers. */
export class Progress {
  readonly #course: Course;
  #standing: Standing;
  #guesses: Guess[] = [];
  #lastFix?: TimedFix;
  #lastMatched?: TimedFix;
  #strayed = 0;
  #hasSetOff: boolean;

  /** `expectedM` settles what one fix cannot, such as which of two laps a car is on. */
  constructor(course: Course, expectedM = 0) {
    this.#course = course;
    this.#standing = { status: 'approaching', alongM: expectedM };
    this.#hasSetOff = !course.isLoop || expectedM > course.lengthM * LINE_UP_SHARE;
  }

  get standing(): Standing {
    return this.#standing;
  }

  /** Whether reaching the end would count as arriving. At a loop's start it does not. */
  get hasSetOff(): boolean {
    return this.#hasSetOff;
  }

  advance(fix: TimedFix): Standing {
    const { status, alongM } = this.#standing;
    if (status === 'finished') return this.#standing;
    const isRepeat = fix.lat === this.#lastFix?.lat && fix.lng === this.#lastFix.lng;
    this.#lastFix = fix;

    const corridor = Math.max(CORRIDOR_M, 1.5 * (fix.accuracy ?? 0));
    const near = this.#course.stationsNear(fix, corridor + CORRIDOR_M);
    const beyond = Math.min(CORRIDOR_M, ...near.map(({ offM }) => offM - corridor));
    if (status === 'approaching' && beyond > 0) return this.#standing;

    // A parked phone repeats its last fix. That is no new evidence, unless the case is plain.
    if (!isRepeat || Math.abs(beyond) > CORRIDOR_M / 2) {
      this.#strayed = Math.max(0, Math.min(PROOF_M, this.#strayed + beyond));
    }
    if (status === 'off' ? this.#strayed > 0 : this.#strayed === PROOF_M) {
      return (this.#standing = { status: 'off', alongM });
    }

    const places = near.filter(({ offM }) => offM <= SEARCH_M);
    if (places.length === 0) return this.#standing;
    const matchedM = isRepeat && status === 'on' ? this.#settle(fix) : this.#match(fix, places);
    if (matchedM !== undefined) this.#standing = this.#standingAt(matchedM);
    return this.#standing;
  }

  /** A car that has stood for a while is where it says. The guesses wait for it to move on. */
  #settle(fix: TimedFix): number | undefined {
    const [best, last] = [this.#guesses[0], this.#lastMatched];
    if (!best || !last || fix.time - last.time < STOOD_MS) return undefined;
    return this.#course.nearestBetween(fix, best.alongM - SEARCH_M, best.alongM + SEARCH_M).alongM;
  }

  #match(fix: TimedFix, places: ReturnType<Course['stationsNear']>): number {
    const last = this.#lastMatched ?? fix;
    const straightM = metresBetween(last, fix);
    const seconds = Math.max(0, fix.time - last.time) / SECOND;
    const believedM = this.#guesses[0]?.alongM ?? this.#standing.alongM;
    const reach = straightM + SAME_PASS_M + 40 * seconds;

    const guesses = places.map(({ station: { alongM }, offM }) => {
      let cost = costOfSurprise(alongM - believedM) + (this.#lastMatched ? JUMP_COST : 0);
      for (const from of this.#guesses) {
        const movedM = this.#between(from.alongM, alongM);
        cost = Math.min(cost, from.cost + costOfMove(movedM, straightM, seconds));
      }
      if (Math.abs(this.#between(believedM, alongM)) > reach) cost += RIVAL_COST;
      return { alongM, cost: cost + costOfMiss(offM) };
    });
    guesses.sort((a, b) => a.cost - b.cost);
    const best = guesses[0] as Guess;
    this.#guesses = guesses.map(({ alongM, cost }) => ({ alongM, cost: cost - best.cost }));
    this.#lastMatched = fix;
    return best.alongM;
  }

  /** Before a car has set off, a loop's last metres lead on to its first. */
  #between(fromM: number, toM: number): number {
    return this.#fromStart(toM) - this.#fromStart(fromM);
  }

  #fromStart(alongM: number): number {
    const { lengthM } = this.#course;
    return !this.#hasSetOff && alongM > lengthM * (1 - LINE_UP_SHARE) ? alongM - lengthM : alongM;
  }

  #standingAt(matchedM: number): Standing {
    const { lengthM } = this.#course;
    const alongM = this.#fromStart(matchedM);
    this.#hasSetOff ||= alongM > lengthM * LINE_UP_SHARE;
    // Arriving cannot be undone, so it takes a drive up to the finish, and not a jump to it.
    const cameFromNearby = Math.abs(alongM - this.#standing.alongM) < SAME_PASS_M;
    const finished =
      this.#standing.status === 'on' && cameFromNearby && alongM > lengthM - FINISH_M;
    return finished ? { status: 'finished', alongM: lengthM } : { status: 'on', alongM };
  }
}

/** A car goes forwards, and about as far by road as in a straight line, unless it was long unseen. */
function costOfMove(movedM: number, straightM: number, seconds: number): number {
  if (movedM < 0) return -movedM * COST_PER_METRE_BACKWARDS;
  return Math.max(0, movedM - straightM - 10) / (5 + 10 * seconds);
}

/** Of two places that fit equally, such as on two laps, the nearer to the last belief wins. */
function costOfSurprise(metres: number): number {
  return 3 * Math.log1p(Math.abs(metres) / 300);
}

/** It grows slowly for a wide miss, so that one wild fix decides nothing. */
function costOfMiss(offM: number): number {
  return 2 * Math.log1p((offM / GPS_NOISE_M) ** 2 / 4);
}
