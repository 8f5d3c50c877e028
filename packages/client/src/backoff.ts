const FIRST_DELAY_MS = 500;

/** Short enough to be back within 5 s of regaining signal, even when nothing announces it. */
const LONGEST_DELAY_MS = 4000;

/** Doubles with each failure. The jitter keeps a city's phones from all returning at once. */
export function reconnectDelay(failures: number, random: () => number = Math.random): number {
  const ceiling = Math.min(LONGEST_DELAY_MS, FIRST_DELAY_MS * 2 ** failures);
  return ceiling * (0.25 + 0.75 * random());
}
