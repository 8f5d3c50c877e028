/** A meet's times while they are chosen, as they read on the clocks of its place. */
import { NOW, USUAL_MEET_MS, type Meet, type MeetInput } from '@car-meet-map/contract/meets';
import { DateTime } from 'luxon';
import { inZone } from './time-zones';

const EVENING = { hour: 20, minute: 0 };
const MORNING = { hour: 9, minute: 0 };

/** Until this hour it is still last night. */
const NIGHT_ENDS_HOUR = 4;

/** Each is missing until it is touched. The start may also be "now". */
export type DraftTimes = Partial<Pick<MeetInput, 'starts_at' | 'ends_at'>>;

const written = (time: DateTime): string =>
  time.toFormat("yyyy-MM-dd'T'HH:mm", { locale: 'en-US' });

export function presetsAt(now: number, zone: string): [label: string, start: string][] {
  const local = inZone(now, zone);
  const day = local.minus({ hours: NIGHT_ENDS_HOUR });
  const inAWhile = local.startOf('hour').plus({ minutes: local.minute < 30 ? 60 : 90 });
  return [
    ['Now', NOW],
    ['Tonight', written(DateTime.max(day.set(EVENING), inAWhile))],
    ['Tomorrow morning', written(day.plus({ days: 1 }).set(MORNING))],
  ];
}

/** An end that was not touched follows the start. */
export function shownTimes(
  draft: DraftTimes,
  zone: string,
  now: number,
  meet?: Meet,
): Required<DraftTimes> {
  const typedStart = draft.starts_at ?? meet?.starts_at ?? NOW;
  const start = inZone(typedStart === NOW ? now : typedStart, zone);
  const length = meet ? Date.parse(meet.ends_at) - Date.parse(meet.starts_at) : USUAL_MEET_MS;
  return {
    starts_at: draft.starts_at && draft.starts_at !== NOW ? draft.starts_at : written(start),
    ends_at: draft.ends_at ?? written(start.plus(length)),
  };
}

/** Untouched times are not sent, so that a live meet keeps its start to the second. */
export function timesToSend(draft: DraftTimes, zone: string, now: number, meet?: Meet): DraftTimes {
  if (!meet || !draft.starts_at) return draft;
  return { ...draft, ends_at: shownTimes(draft, zone, now, meet).ends_at };
}
