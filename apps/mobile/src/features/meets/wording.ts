/** A meet's times are those of its own place. The zone is named where the phone's clock differs. */
import type { MeetSummary } from '@car-meet-map/contract/meets';
import { DAY, HOUR, MINUTE } from '@car-meet-map/contract/time';
import { DateTime } from 'luxon';
import { countOf } from '../../ui/format';
import { inZone, nameIfForeign } from './time-zones';

type Timed = Pick<MeetSummary, 'starts_at' | 'ends_at' | 'time_zone' | 'status'>;

const EVENING_FROM_HOUR = 17;
const SHOW_CLOCK_WITHIN_MS = 20 * HOUR;

const startOf = (meet: Timed): DateTime => inZone(meet.starts_at, meet.time_zone);
const endOf = (meet: Timed): DateTime => inZone(meet.ends_at, meet.time_zone);
const clockOf = (time: DateTime): string => time.toLocaleString(DateTime.TIME_SIMPLE);

function withZone(text: string, { starts_at, time_zone }: Timed): string {
  return [text, nameIfForeign(starts_at, time_zone)].filter(Boolean).join(', ');
}

function dayOf(time: DateTime, now: number): string {
  const today = DateTime.fromMillis(now, { zone: time.zone });
  if (time.hasSame(today, 'day')) return time.hour >= EVENING_FROM_HOUR ? 'Tonight' : 'Today';
  if (time.hasSame(today.plus({ days: 1 }), 'day')) return 'Tomorrow';
  const year = time.hasSame(today, 'year') ? undefined : 'numeric';
  return time.toLocaleString({ weekday: 'short', day: 'numeric', month: 'short', year });
}

/** "Tonight 20:30–23:30" */
export function describeWhen(meet: Timed, now: number): string {
  const start = startOf(meet);
  return withZone(`${dayOf(start, now)} ${clockOf(start)}–${clockOf(endOf(meet))}`, meet);
}

export function describeEnd(meet: Timed): string {
  return withZone(`Until ${clockOf(endOf(meet))}`, meet);
}

/** The two lines at the left of a card: "20:30" over "in 40 min". */
export function describeStart(meet: Timed, now: number): [clock: string, note: string] {
  const start = startOf(meet);
  const wait = start.toMillis() - now;
  let note = dayOf(start, now);
  if (wait > 0 && wait < HOUR) note = `in ${Math.ceil(wait / MINUTE)} min`;
  else if (wait > 0 && wait < DAY / 2) note = `in ${Math.round(wait / HOUR)} h`;
  return [clockOf(start), withZone(note, meet)];
}

export function markerLabelOf(meet: Timed, now: number): string {
  if (meet.status !== 'scheduled')
    return { live: 'Now', ended: 'Ended', cancelled: 'Off' }[meet.status];
  const start = startOf(meet);
  const soon = start.toMillis() - now < SHOW_CLOCK_WITHIN_MS;
  return soon ? clockOf(start) : start.toLocaleString({ day: 'numeric', month: 'short' });
}

/** Without its town. */
export function shortPlace(label: string): string {
  return label.replace(/, [^,]+$/, '');
}

export function describeSeen(seen: number, going: number): string {
  return `Seen by ${seen} of ${countOf(going, 'driver')} going`;
}

export function isOn({ status }: Timed): boolean {
  return status === 'scheduled' || status === 'live';
}

export function describeAudience(isPrivate: boolean, placeLabel: string): string {
  return `${isPrivate ? 'Those with the code' : 'Everyone'} will see the exact spot on this map: ${placeLabel}.`;
}
