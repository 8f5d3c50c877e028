import { HOUR } from '@car-meet-map/contract/time';

export const LIVE_DURATIONS = ['hour', 'midnight', 'open'] as const;
export type LiveDuration = (typeof LIVE_DURATIONS)[number];

/** When sharing that starts now ends by itself. Midnight is the phone's own. */
export function endOf(duration: LiveDuration, now: number): number {
  if (duration === 'hour') return now + HOUR;
  return duration === 'midnight' ? new Date(now).setHours(24, 0, 0, 0) : Infinity;
}
