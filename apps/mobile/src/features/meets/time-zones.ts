import { DateTime } from 'luxon';

/** Hermes on iOS knows India's zone only by its old name (facebook/hermes#1100). */
const OLD_NAMES: Record<string, string> = { 'Asia/Kolkata': 'Asia/Calcutta' };

/** An instant, or an ISO time, as it reads on a zone's clocks. */
export function inZone(time: string | number, name: string): DateTime {
  const zone = OLD_NAMES[name] ?? name;
  return typeof time === 'string'
    ? DateTime.fromISO(time, { zone })
    : DateTime.fromMillis(time, { zone });
}

/**
 * "Los Angeles time", or nothing where the phone's clock agrees. Made from the zone's id, because
 * Hermes on iOS shortens "GMT-10" to "GMT" (facebook/hermes#1601).
 */
export function nameIfForeign(time: string, name: string): string | undefined {
  const there = inZone(time, name);
  if (there.offset === there.toLocal().offset) return undefined;
  if (name.startsWith('Etc/')) return `UTC${there.toFormat('Z')}`;
  return `${name.replace(/.*\//, '').replaceAll('_', ' ')} time`;
}
