import type { BBox } from '@car-meet-map/contract/geometry';
import type { Board } from './board.ts';
import type { Follower } from './cell.ts';
import type { Pin } from './pin.ts';
import type { PinWriter } from './pin-writers.ts';
import { ShownPins } from './shown-pins.ts';
import { SlotSet } from './slot-set.ts';

/** The pins that one viewer is looking at, and may see. */
export interface PinScope {
  /** Asked only of pins that are up. */
  includes(pin: Pin): boolean;
  /** Visits at least the included pins that changed after a revision. */
  visitChanged(since: number, visitor: (pin: Pin) => void): void;
  /** Given if every included pin is in a box, and no move inside it changes what is included. */
  readonly area?: { board: Board; box: BBox };
}

export const NOTHING: PinScope = { includes: () => false, visitChanged: () => {} };

/**
 * Keeps one socket's pins in step with the board. Nothing is queued: each update compares the
 * present state with what the socket already has, so a revoked pin cannot arrive late and a slow
 * reader simply skips ahead.
 */
export class PinFeed implements Follower {
  readonly #writer: PinWriter;
  readonly #shown = new ShownPins();
  /** Some of the pins that the policy withholds, and that have only moved since it said so. */
  readonly #withheld = new SlotSet();
  #scope = NOTHING;
  #sentUpTo = 0;
  #now = 0;

  constructor(writer: PinWriter) {
    this.#writer = writer;
  }

  /** Given another scope than last time, it looks at every pin again. */
  update(scope: PinScope, revision: number, now: number): void {
    const since = scope === this.#scope ? this.#sentUpTo : 0;
    if (since === revision) return;
    this.#scope = scope;
    this.#now = now;
    const { area } = scope;
    if (since > 0 && area?.board.remembers(since)) this.#followArea(area);
    else this.#compareAll(since);
    this.#writer.flush();
    this.#sentUpTo = revision;
  }

  /** Nearly every change ends here. The policy's answer is what it was, so it is not asked. */
  stepped(pin: Pin, slot: number, latStep: number, lngStep: number): void {
    if (this.#shown.hasSlot(slot)) this.#writer.step(pin, slot, latStep, lngStep, this.#now);
  }

  /** Most changes in a late tick end here. Were this slow, the next tick would be later still. */
  moved(pin: Pin, slot: number, isInBox: boolean): void {
    if (this.#shown.hasSlot(slot)) {
      if (isInBox) this.#writer.place(pin, this.#now);
      else this.#remove(pin);
    } else if (isInBox && !this.#withheld.has(slot)) {
      this.#offer(pin);
      if (!this.#shown.hasSlot(slot)) this.#withheld.add(slot);
    }
  }

  changed(pin: Pin): void {
    this.#withheld.delete(pin.slot);
    if (this.#shown.has(pin)) this.#refresh(pin);
    else this.#offer(pin);
  }

  #compareAll(since: number): void {
    this.#withheld.clear();
    for (const pin of this.#shown) if (pin.revision > since) this.#refresh(pin);
    this.#scope.visitChanged(since, (pin) => {
      if (!this.#shown.has(pin)) this.#offer(pin);
    });
  }

  /** The same result as `#compareAll`, at a cost that follows the changes and not the pins. */
  #followArea({ board, box }: Required<PinScope>['area']): void {
    for (const { pin } of board.departuresAfter(this.#sentUpTo)) {
      if (this.#shown.has(pin) && !this.#belongs(pin)) this.#remove(pin);
    }
    for (const cell of board.cellsNear(box)) cell.follow(box, this.#sentUpTo, this);
  }

  #belongs(pin: Pin): boolean {
    return pin.cell !== undefined && this.#scope.includes(pin);
  }

  #offer(pin: Pin): void {
    if (!this.#belongs(pin)) return;
    this.#shown.add(pin);
    this.#writer.show(pin, this.#now);
  }

  #refresh(pin: Pin): void {
    const [writer, sentUpTo, now] = [this.#writer, this.#sentUpTo, this.#now];
    if (!this.#belongs(pin)) this.#remove(pin);
    else if (pin.cardChangedIn > sentUpTo) writer.show(pin, now);
    else if (pin.stepFrom > sentUpTo) writer.place(pin, now);
    else if (pin.movedIn > sentUpTo) writer.step(pin, pin.slot, pin.latStep, pin.lngStep, now);
  }

  #remove(pin: Pin): void {
    this.#shown.delete(pin);
    this.#writer.remove(pin, this.#now);
  }
}
