import type { Pin } from './pin.ts';
import type { PinWriter } from './pin-writers.ts';

/** The pins that one viewer is looking at, and may see. */
export interface PinScope {
  /** Asked only of pins that are up. */
  includes(pin: Pin): boolean;
  /** Visits at least the included pins that changed after a revision. */
  visitChanged(since: number, visitor: (pin: Pin) => void): void;
}

/**
 * Keeps one socket's pins in step with the board. Nothing is queued: each update compares the
 * present state with what the socket already has, so a revoked pin cannot arrive late and a slow
 * reader simply skips ahead.
 */
export class PinFeed {
  readonly #writer: PinWriter;
  readonly #slots = new Map<Pin, number>();
  readonly #freeSlots: number[] = [];
  #scope?: PinScope;
  #revision = 0;

  constructor(writer: PinWriter) {
    this.#writer = writer;
  }

  /** Given another scope than last time, it looks at every pin again. */
  update(scope: PinScope, revision: number, now: number): void {
    const sentUpTo = this.#revision;
    const since = scope === this.#scope ? sentUpTo : 0;
    if (since === revision) return;
    this.#scope = scope;
    this.#revision = revision;

    const writer = this.#writer;
    this.#slots.forEach((slot, pin) => {
      if (pin.revision <= since) return;
      if (!pin.cell || !scope.includes(pin)) this.#remove(slot, pin, now);
      else if (pin.cardChangedIn > sentUpTo) writer.show(slot, pin, now);
      else if (pin.movedIn > sentUpTo) writer.move(slot, pin, pin.stepFrom <= sentUpTo, now);
    });
    scope.visitChanged(since, (pin) => {
      if (!pin.cell || this.#slots.has(pin) || !scope.includes(pin)) return;
      const slot = this.#freeSlots.pop() ?? this.#slots.size;
      this.#slots.set(pin, slot);
      writer.show(slot, pin, now);
    });
    writer.flush();
  }

  #remove(slot: number, pin: Pin, now: number): void {
    this.#slots.delete(pin);
    this.#freeSlots.push(slot);
    this.#writer.remove(slot, pin, now);
  }
}
