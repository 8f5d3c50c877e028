import { notFound } from '@car-meet-map/contract/errors';
import { getMeetCalendar, getMeetPage } from '@car-meet-map/contract/meets';
import ical, { ICalEventClass, ICalEventStatus } from 'ical-generator';
import type { Context } from '../context.ts';
import { handle, type EndpointHandler } from '../feature.ts';
import { markup } from '../markup.ts';
import { sharePage } from '../share-page.ts';
import { meetsSeenBy, type SummaryRow } from './read.ts';
import { formatLocalTime } from './times.ts';

const STATUSES = { scheduled: '', live: 'Happening now', ended: 'Ended', cancelled: 'Cancelled' };

function describe(meet: SummaryRow): string {
  const { status, starts_at, time_zone, place_label, host, rsvp_counts } = meet;
  return [
    STATUSES[status],
    formatLocalTime(starts_at, time_zone),
    place_label,
    host && `Hosted by ${host.username}`,
    `${rsvp_counts.going} going`,
  ]
    .filter(Boolean)
    .join(' · ');
}

function calendarOf(meet: SummaryRow & { revision: number }, url: string, now: Date): string {
  const calendar = ical({ prodId: { company: 'Car Meet Map', product: 'Meets' } });
  calendar.createEvent({
    id: meet.id,
    sequence: meet.revision,
    stamp: now,
    start: meet.starts_at,
    end: meet.ends_at,
    summary: meet.title,
    description: meet.description || null,
    location: { title: meet.place_label, geo: { lat: meet.lat, lon: meet.lng } },
    url,
    class: meet.is_private ? ICalEventClass.PRIVATE : ICalEventClass.PUBLIC,
    status: meet.status === 'cancelled' ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return `${calendar.toString()}\r\n`;
}

/** A meet outside the app: behind a link, and in a calendar. */
export function meetSharingEndpoints({ db, clock, publicUrl }: Context): EndpointHandler[] {
  const find = (
    viewerId: string | null,
    meetId: string,
  ): Promise<(SummaryRow & { revision: number }) | undefined> =>
    meetsSeenBy(db, viewerId, clock.now())
      .select('revision')
      .where('meets.id', '=', meetId)
      .executeTakeFirst();

  return [
    // The code is never looked up here, so the page cannot be used to guess one.
    handle(getMeetPage, async ({ params: { meetId }, query: { code } }) => {
      const meet = await find(null, meetId);
      return sharePage(publicUrl, {
        path: `/m/${meetId}`,
        query: code ? { code } : undefined,
        found: meet !== undefined,
        title: meet?.title ?? 'A car meet',
        description: meet ? describe(meet) : 'Open the app to see this meet, if you are invited.',
        details: meet && markup`<p>${meet.description}</p>`,
        moreLinks: meet && markup`<a href="/meets/${meetId}/calendar.ics">Add to calendar</a>`,
      });
    }),

    handle(getMeetCalendar, async ({ caller, params: { meetId } }) => {
      const meet = await find(caller?.userId ?? null, meetId);
      if (!meet) throw notFound('meet');
      return {
        body: calendarOf(meet, `${publicUrl}/m/${meetId}`, clock.now()),
        headers: { 'content-disposition': 'attachment; filename="meet.ics"' },
      };
    }),
  ];
}
