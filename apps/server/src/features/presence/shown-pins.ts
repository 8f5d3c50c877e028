import type { Pin } from './pin.ts';
import { SlotSet } from './slot-set.ts';

/** The pins that one socket has. A city's sockets have millions between them, too many for `Set`s. */
export class ShownPins implements Iterable<Pin> {
  readonly #slots = new SlotSet();
  /** Deleted pins stay here until the next sweep, and are here twice if they came back. */
  #listed: Pin[] = [];
  #deleted = 0;

  has(pin: Pin): boolean {
    return this.#slots.has(pin.slot);
  }

  hasSlot(slot: number): boolean {
    return this.#slots.has(slot);
  }

  add(pin: Pin): void {
    this.#slots.add(pin.slot);
    this.#listed.push(pin);
  }

  delete(pin: Pin): void {
    this.#slots.delete(pin.slot);
    if (2 * ++this.#deleted > this.#listed.length) this.#sweep();
  }

  /** The pin at hand may be deleted meanwhile. */
  [Symbol.iterator](): Iterator<Pin> {
    if (this.#deleted > 0) this.#sweep();
    return this.#listed.values();
  }

  #sweep(): void {
    this.#listed = this.#listed.filter((pin) => this.#slots.delete(pin.slot));
    for (const pin of this.#listed) this.#slots.add(pin.slot);
    this.#deleted = 0;
  }
}
