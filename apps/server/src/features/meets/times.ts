import { invalidField } from '@car-meet-map/contract/errors';
import {
  LONGEST_MEET_MS,
  NOW,
  SHORTEST_MEET_MS,
  USUAL_MEET_MS,
  type MeetInput,
} from '@car-meet-map/contract/meets';
import { DateTime } from 'luxon';

export interface MeetTimes {
  starts_at: Date;
  ends_at: Date;
}

const DATE_AND_TIME = /^\d{4}-\d\d-\d\dT\d\d:\d\d/;
const WITH_OFFSET = /(Z|[+-]\d\d(:?\d\d)?)$/;

/** The times of a new meet, or of one that had `before`. Only a changed time must lie ahead. */
export function settleTimes(
  typed: Partial<Pick<MeetInput, keyof MeetTimes>>,
  zone: string,
  now: Date,
  before?: MeetTimes,
): MeetTimes {
  const startsNow = typed.starts_at?.toLowerCase() === NOW;
  const start = startsNow ? now : (parseTime('starts_at', typed, zone) ?? before?.starts_at ?? now);
  const end =
    parseTime('ends_at', typed, zone) ?? before?.ends_at ?? new Date(+start + USUAL_MEET_MS);

  if (start < now && +start !== before?.starts_at.getTime()) {
    throw invalidField('starts_at', 'That start has passed. Choose a later one, or start now.');
  }
  if (+end - +start < SHORTEST_MEET_MS) {
    throw invalidField('ends_at', 'The end must be at least 15 minutes after the start.');
  }
  if (+end - +start > LONGEST_MEET_MS) {
    throw invalidField('ends_at', 'The end must be at most 24 hours after the start.');
  }
  if (end <= now) throw invalidField('ends_at', 'That end has passed.');
  return { starts_at: start, ends_at: end };
}

function parseTime(
  field: keyof MeetTimes,
  typed: Partial<Record<keyof MeetTimes, string>>,
  zone: string,
): Date | undefined {
  const text = typed[field]?.toUpperCase().replace(/\s+/, 'T');
  if (text === undefined) return undefined;
  const time = DateTime.fromISO(text, { zone });
  if (!DATE_AND_TIME.test(text) || !time.isValid) {
    throw invalidField(field, 'Give a date and a time, like 2027-03-19T20:00.');
  }
  if (WITH_OFFSET.test(text)) return time.toJSDate();

  const clock = text.slice(11, 16);
  if (time.hour !== DateTime.fromISO(text, { zone: 'utc' }).hour) {
    throw invalidField(field, `${clock} does not exist there that night: the clocks go forward.`);
  }
  if (time.getPossibleOffsets().length > 1) {
    throw invalidField(
      field,
      `${clock} comes twice there that night, as the clocks go back. Choose another time.`,
    );
  }
  return time.toJSDate();
}

/** For text that is read without the app, and so names its zone: "Fri 19 Mar, 20:00 PDT". */
export function formatLocalTime(time: Date, zone: string): string {
  return DateTime.fromJSDate(time, { zone }).toFormat('ccc d LLL, HH:mm ZZZZ', { locale: 'en-US' });
}
