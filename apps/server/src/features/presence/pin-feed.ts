import { boxContains, type BBox } from '@car-meet-map/contract/geometry';
import type { Board } from './board.ts';
import type { Pin } from './pin.ts';
import type { PinWriter } from './pin-writers.ts';
import { ShownPins } from './shown-pins.ts';

/** The pins that one viewer is looking at, and may see. */
export interface PinScope {
  /** Asked only of pins that are up. */
  includes(pin: Pin): boolean;
  /** Visits at least the included pins that changed after a revision. */
  visitChanged(since: number, visitor: (pin: Pin) => void): void;
  /** Given if every included pin is in a box, and no move inside it changes what is included. */
  readonly area?: { board: Board; box: BBox };
}

/**
 * Keeps one socket's pins in step with the board. Nothing is queued: each update compares the
 * present state with what the socket already has, so a revoked pin cannot arrive late and a slow
 * reader simply skips ahead.
 */
export class PinFeed {
  readonly #writer: PinWriter;
  readonly #shown = new ShownPins();
  #scope?: PinScope;
  #sentUpTo = 0;

  constructor(writer: PinWriter) {
    this.#writer = writer;
  }

  /** Given another scope than last time, it looks at every pin again. */
  update(scope: PinScope, revision: number, now: number): void {
    const since = scope === this.#scope ? this.#sentUpTo : 0;
    if (since === revision) return;
    const { area } = scope;
    if (since > 0 && area?.board.remembers(since)) this.#followArea(scope, area, now);
    else this.#compareAll(scope, since, now);
    this.#writer.flush();
    this.#scope = scope;
    this.#sentUpTo = revision;
  }

  #compareAll(scope: PinScope, since: number, now: number): void {
    for (const pin of this.#shown) if (pin.revision > since) this.#refresh(scope, pin, now);
    scope.visitChanged(since, (pin) => {
      if (!this.#shown.has(pin)) this.#offer(scope, pin, now);
    });
  }

  /** The same result as `#compareAll`, at a cost that follows the changes and not the pins. */
  #followArea(scope: PinScope, { board, box }: Required<PinScope>['area'], now: number): void {
    const [shown, since] = [this.#shown, this.#sentUpTo];
    for (const { pin } of board.departuresAfter(since)) {
      if (shown.has(pin) && !(pin.cell && scope.includes(pin))) this.#remove(pin, now);
    }
    for (const cell of board.cellsNear(box)) {
      for (let pin = cell.newest; pin && pin.revision > since; pin = pin.older) {
        const inBox = boxContains(box, pin);
        if (pin.onlySteppedAfter(since) && inBox === boxContains(box, pin.before)) {
          // Nearly every change ends here. The policy's answer is what it was, so it is not asked.
          if (shown.has(pin)) this.#writer.move(pin, true, now);
        } else if (shown.has(pin)) {
          this.#refresh(scope, pin, now);
        } else if (inBox) {
          this.#offer(scope, pin, now);
        }
      }
    }
  }

  #offer(scope: PinScope, pin: Pin, now: number): void {
    if (!pin.cell || !scope.includes(pin)) return;
    this.#shown.add(pin);
    this.#writer.show(pin, now);
  }

  #refresh(scope: PinScope, pin: Pin, now: number): void {
    const sentUpTo = this.#sentUpTo;
    if (!pin.cell || !scope.includes(pin)) this.#remove(pin, now);
    else if (pin.cardChangedIn > sentUpTo) this.#writer.show(pin, now);
    else if (pin.movedIn > sentUpTo) this.#writer.move(pin, pin.stepFrom <= sentUpTo, now);
  }

  #remove(pin: Pin, now: number): void {
    this.#shown.delete(pin);
    this.#writer.remove(pin, now);
  }
}
