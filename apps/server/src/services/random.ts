/** Repeatable numbers from 0 up to 1, for simulations. Never for secrets. */
export function seededRandom(seed: number): () => number {
  let state = seed;
  return () => {
    // A counter stirred by MurmurHash3's finalizer.
    let bits = (state = (state + 0x9e3779b9) | 0);
    bits = Math.imul(bits ^ (bits >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  };
}
