import { SECOND } from '@car-meet-map/contract/time';
import { useSyncExternalStore } from 'react';

const TICK_MS = 20 * SECOND;

function subscribe(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The time, coarsely, for text such as "in 40 min". */
export function useNow(): number {
  return useSyncExternalStore(subscribe, () => Math.floor(Date.now() / TICK_MS) * TICK_MS);
}
