import { DAY, HOUR, MINUTE } from '@car-meet-map/contract/time';

export type Units = 'metric' | 'imperial';

const METRES_PER_MILE = 1609.344;
export const METRES_PER_FOOT = 0.3048;

export function formatDistance(metres: number, units: Units): string {
  const [short, long] =
    units === 'metric'
      ? [metres, metres / 1000]
      : [metres / METRES_PER_FOOT, metres / METRES_PER_MILE];
  const [shortUnit, longUnit] = units === 'metric' ? ['m', 'km'] : ['ft', 'mi'];
  if (short < 995) return `${Math.round(short / 10) * 10} ${shortUnit}`;
  return `${long.toFixed(long < 99.95 ? 1 : 0)} ${longUnit}`;
}

export function formatHeight(metres: number, units: Units): string {
  return units === 'metric'
    ? `${Math.round(metres)} m`
    : `${Math.round(metres / METRES_PER_FOOT)} ft`;
}

export function formatDuration(seconds: number): string {
  const minutes = Math.round(seconds / 60);
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

export function formatAge(time: string, now: number): string {
  const age = now - Date.parse(time);
  if (age < MINUTE) return 'just now';
  if (age < HOUR) return `${Math.floor(age / MINUTE)} min ago`;
  if (age < DAY) return `${Math.floor(age / HOUR)} h ago`;
  return `${countOf(Math.floor(age / DAY), 'day')} ago`;
}

export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** "Live now · 1.2 km away", leaving out what is missing. */
export function joinFacts(...facts: (string | false | null | undefined)[]): string {
  return facts.filter(Boolean).join(' · ');
}
