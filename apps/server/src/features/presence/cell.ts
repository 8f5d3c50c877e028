import { boxHolds, type BBox, type LatLng } from '@car-meet-map/contract/geometry';
import type { Pin } from './pin.ts';

/** The numbers that are kept of each change. */
const REVISION = 0;
const STEP_FROM = 1;
const SLOT = 2;
const LAT = 3;
const LNG = 4;
const LAT_BEFORE = 5;
const LNG_BEFORE = 6;
const LAT_STEP = 7;
const LNG_STEP = 8;
const FIELDS = 9;

/** Where a pin was, and its revision then, when a move is all that has happened to it since. */
export interface StepStart extends LatLng {
  revision: number;
}

export interface Follower {
  /** One step, which began and ended inside the box. The rest are the pin's own numbers. */
  stepped(pin: Pin, slot: number, latStep: number, lngStep: number): void;
  /** Any other change that may matter to the box. */
  changed(pin: Pin): void;
}

/**
 * The pins in one square of the board, in order of change, so that a viewer reads only as far as it is
 * behind. Hundreds of viewers read each step, so its numbers lie in one array: fetching them from the
 * pins, which are scattered in memory, cost more than writing to the sockets.
 */
export class Cell {
  readonly key: number;
  size = 0;
  /** With a gap where a pin has left, or has changed again. */
  #pins: (Pin | undefined)[] = [];
  #numbers = new Float64Array(0);

  constructor(key: number) {
    this.key = key;
  }

  add(pin: Pin, start?: StepStart): void {
    if (this.#pins.length * FIELDS === this.#numbers.length) this.#closeGaps();
    pin.indexInCell = this.#pins.push(pin) - 1;
    this.size++;
    const [numbers, at] = [this.#numbers, pin.indexInCell * FIELDS];
    numbers[at + REVISION] = pin.revision;
    numbers[at + STEP_FROM] = start?.revision ?? Infinity;
    numbers[at + SLOT] = pin.slot;
    numbers[at + LAT] = pin.lat;
    numbers[at + LNG] = pin.lng;
    numbers[at + LAT_BEFORE] = start?.lat ?? NaN;
    numbers[at + LNG_BEFORE] = start?.lng ?? NaN;
    numbers[at + LAT_STEP] = pin.latStep;
    numbers[at + LNG_STEP] = pin.lngStep;
  }

  delete(pin: Pin): void {
    this.#pins[pin.indexInCell] = undefined;
    this.size--;
  }

  /** Visits the pins in a box that changed after a revision. */
  visit(box: BBox, since: number, visitor: (pin: Pin) => void): void {
    for (let index = this.#firstAfter(since); index < this.#pins.length; index++) {
      const pin = this.#pins[index];
      if (pin && boxHolds(box, this.#read(index, LAT), this.#read(index, LNG))) visitor(pin);
    }
  }

  /** Reports the changes after a revision, less the steps that stayed outside the box. */
  follow(box: BBox, since: number, follower: Follower): void {
    for (let index = this.#firstAfter(since); index < this.#pins.length; index++) {
      const pin = this.#pins[index];
      if (pin === undefined) continue;
      const isIn = boxHolds(box, this.#read(index, LAT), this.#read(index, LNG));
      const wasIn = boxHolds(box, this.#read(index, LAT_BEFORE), this.#read(index, LNG_BEFORE));
      if (this.#read(index, STEP_FROM) > since || isIn !== wasIn) {
        follower.changed(pin);
      } else if (isIn) {
        follower.stepped(
          pin,
          this.#read(index, SLOT) | 0,
          this.#read(index, LAT_STEP) | 0,
          this.#read(index, LNG_STEP) | 0,
        );
      }
    }
  }

  #read(index: number, field: number): number {
    return this.#numbers[index * FIELDS + field] as number;
  }

  #firstAfter(revision: number): number {
    let index = this.#pins.length;
    while (index > 0 && this.#read(index - 1, REVISION) > revision) index--;
    return index;
  }

  /** Leaves room for at least as many changes as there are pins. */
  #closeGaps(): void {
    const [pins, numbers] = [this.#pins, this.#numbers];
    const length = (2 * this.size + 4) * FIELDS;
    if (length > numbers.length || 4 * length < numbers.length)
      this.#numbers = new Float64Array(length);
    this.#pins = [];
    pins.forEach((pin, index) => {
      if (!pin) return;
      pin.indexInCell = this.#pins.push(pin) - 1;
      this.#numbers.set(
        numbers.subarray(index * FIELDS, (index + 1) * FIELDS),
        pin.indexInCell * FIELDS,
      );
    });
  }
}
