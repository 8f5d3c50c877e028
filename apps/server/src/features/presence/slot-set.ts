/** A set of pins' slots, at one bit each. */
export class SlotSet {
  #bytes = new Uint8Array(0);

  has(slot: number): boolean {
    const byte = slot >> 3;
    return byte < this.#bytes.length && ((this.#bytes[byte] as number) & bitOf(slot)) !== 0;
  }

  add(slot: number): void {
    const byte = slot >> 3;
    if (byte >= this.#bytes.length) {
      const larger = new Uint8Array(Math.ceil(1.5 * byte) + 64);
      larger.set(this.#bytes);
      this.#bytes = larger;
    }
    (this.#bytes[byte] as number) |= bitOf(slot);
  }

  /** Returns whether it was there. */
  delete(slot: number): boolean {
    if (!this.has(slot)) return false;
    (this.#bytes[slot >> 3] as number) &= ~bitOf(slot);
    return true;
  }

  clear(): void {
    this.#bytes.fill(0);
  }
}

function bitOf(slot: number): number {
  return 1 << (slot & 7);
}
