import { boxHolds, type BBox, type LatLng } from '@car-meet-map/contract/geometry';
import type { Pin } from './pin.ts';

/** The numbers that are kept of each change. */
const REVISION = 0;
const SETTLED_IN = 1;
const STEP_FROM = 2;
const SLOT = 3;
const LAT = 4;
const LNG = 5;
const LAT_BEFORE = 6;
const LNG_BEFORE = 7;
const LAT_STEP = 8;
const LNG_STEP = 9;
const FIELDS = 10;

export interface Follower {
  /** One step, which began and ended inside the box. The rest are the pin's own numbers. */
  stepped(pin: Pin, slot: number, latStep: number, lngStep: number): void;
  /** Several steps, or one over the edge of the box. */
  moved(pin: Pin, slot: number, isInBox: boolean): void;
  /** Anything but moves within the cell. */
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

  add(pin: Pin, before: LatLng = pin): void {
    if (this.#pins.length * FIELDS === this.#numbers.length) this.#closeGaps();
    pin.indexInCell = this.#pins.push(pin) - 1;
    this.size++;
    const [numbers, at] = [this.#numbers, pin.indexInCell * FIELDS];
    numbers[at + REVISION] = pin.revision;
    numbers[at + SETTLED_IN] = pin.settledIn;
    numbers[at + STEP_FROM] = pin.stepFrom;
    numbers[at + SLOT] = pin.slot;
    numbers[at + LAT] = pin.lat;
    numbers[at + LNG] = pin.lng;
    numbers[at + LAT_BEFORE] = before.lat;
    numbers[at + LNG_BEFORE] = before.lng;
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
    // The hottest loop of the server, which is a tenth slower through `#read`.
    const pins = this.#pins;
    const numbers = this.#numbers;
    for (let index = this.#firstAfter(since); index < pins.length; index++) {
      const pin = pins[index];
      if (pin === undefined) continue;
      const at = index * FIELDS;
      const isIn = boxHolds(box, numbers[at + LAT] as number, numbers[at + LNG] as number);
      const wasIn = boxHolds(
        box,
        numbers[at + LAT_BEFORE] as number,
        numbers[at + LNG_BEFORE] as number,
      );
      const slot = (numbers[at + SLOT] as number) | 0;
      if ((numbers[at + SETTLED_IN] as number) > since) {
        follower.changed(pin);
      } else if ((numbers[at + STEP_FROM] as number) > since || isIn !== wasIn) {
        follower.moved(pin, slot, isIn);
      } else if (isIn) {
        follower.stepped(
          pin,
          slot,
          (numbers[at + LAT_STEP] as number) | 0,
          (numbers[at + LNG_STEP] as number) | 0,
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
