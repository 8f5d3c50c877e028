import type { Pin } from './pin.ts';

/** The pins that one socket has. `hasSlot` is asked for every move in view, so it reads one bit. */
export class ShownPins implements Iterable<Pin> {
  readonly #pins = new Set<Pin>();
  #bySlot = new Uint8Array(0);

  has(pin: Pin): boolean {
    return this.hasSlot(pin.slot);
  }

  hasSlot(slot: number): boolean {
    const byte = slot >> 3;
    return byte < this.#bySlot.length && ((this.#bySlot[byte] as number) & bitOf(slot)) !== 0;
  }

  add(pin: Pin): void {
    const byte = pin.slot >> 3;
    if (byte >= this.#bySlot.length) {
      const larger = new Uint8Array(Math.ceil(1.5 * byte) + 64);
      larger.set(this.#bySlot);
      this.#bySlot = larger;
    }
    (this.#bySlot[byte] as number) |= bitOf(pin.slot);
    this.#pins.add(pin);
  }

  delete(pin: Pin): void {
    (this.#bySlot[pin.slot >> 3] as number) &= ~bitOf(pin.slot);
    this.#pins.delete(pin);
  }

  [Symbol.iterator](): Iterator<Pin> {
    return this.#pins.values();
  }
}

function bitOf(slot: number): number {
  return 1 << (slot & 7);
}
