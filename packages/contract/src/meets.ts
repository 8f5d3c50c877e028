import { array, boolean, number, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { coordinates, id, latitude, longitude, timestamp } from './fields.ts';
import { joinCode } from './join-code.ts';
import { pageOf, pageQuery } from './paging.ts';
import { MAX_STOP_LABEL, MAX_TITLE } from './routes.ts';
import { channel, clientMessage } from './socket.ts';
import { line, paragraphs, typed } from './text.ts';
import { HOUR, MINUTE } from './time.ts';
import { userCard } from './users.ts';
import { vehicleType } from './vehicles.ts';

export const MAX_DESCRIPTION = 2000;
export const MAX_COMMENT = 500;
export const MAX_ANNOUNCEMENT = 200;
export const MAX_INVITATIONS = 200;

export const NEARBY_M = 50_000;
export const TONIGHT_MS = 12 * HOUR;
export const SHORTEST_MEET_MS = 15 * MINUTE;
export const USUAL_MEET_MS = 3 * HOUR;
export const LONGEST_MEET_MS = 24 * HOUR;

/** As a start, it takes the server's time. */
export const NOW = 'now';

const time = typed((text) => text.trim())
  .max(64, 'That is too long for a time.')
  .meta({ description: "ISO 8601. Without an offset, it is the time on the place's own clocks." });

export const meetInput = object({
  title: line(MAX_TITLE).required('Give the meet a title.'),
  description: paragraphs(MAX_DESCRIPTION).nullable(),
  types: array(vehicleType).typeError('The types must be a list.').max(20, 'List each type once.'),
  ...coordinates,
  place_label: line(MAX_STOP_LABEL).nullable(),
  starts_at: time.required('Choose when it starts.'),
  /** Three hours after the start, if left out. */
  ends_at: time,
  is_private: boolean().typeError('This must be true or false.'),
  route_id: id.nullable().optional(),
});
export type MeetInput = InferType<typeof meetInput>;

const RSVP = 'Choose going, interested or none.';
const rsvpState = typed((text) => text.trim().toLowerCase())
  .oneOf(['going', 'interested', 'none'] as const, RSVP)
  .required(RSVP);
export type RsvpState = InferType<typeof rsvpState>;

const rsvpCounts = object({ going: number().defined(), interested: number().defined() });
export type RsvpCounts = InferType<typeof rsvpCounts>;

export const meetSummary = object({
  id,
  /** Null, like `host`, once the host has deleted their account. */
  host_id: id.nullable(),
  host: userCard.nullable().defined(),
  title: string().defined(),
  description: string().defined(),
  types: array(vehicleType).defined(),
  ...coordinates,
  place_label: string().defined(),
  time_zone: string().defined(),
  starts_at: timestamp,
  ends_at: timestamp,
  is_private: boolean().defined(),
  status: string()
    .oneOf(['scheduled', 'live', 'ended', 'cancelled'] as const)
    .defined(),
  rsvp_counts: rsvpCounts,
  my_rsvp: rsvpState,
});
export type MeetSummary = InferType<typeof meetSummary>;

const meet = meetSummary.shape({
  /** For the host of a private meet only. */
  join_code: string().nullable().defined(),
  has_route: boolean().defined(),
  /** Null unless I may open it: a friends-only route needs an answer or the code first. */
  route: object({ id, title: string().defined(), distance_m: number().nullable().defined() })
    .nullable()
    .defined(),
  announcement: object({
    body: string().defined(),
    created_at: timestamp,
    seen_by_me: boolean().defined(),
    /** How many of those going have seen it. For the host only. */
    seen_count: number().nullable().defined(),
  })
    .nullable()
    .defined(),
});
export type Meet = InferType<typeof meet>;

const guest = userCard.shape({ state: rsvpState });
export type Guest = InferType<typeof guest>;

const comment = object({
  id,
  meet_id: id,
  author_id: id,
  author: userCard,
  body: string().defined(),
  created_at: timestamp,
});
export type Comment = InferType<typeof comment>;

const nearbyList = {
  method: 'GET',
  access: 'member',
  query: object({ ...coordinates, ...pageQuery }),
  reply: pageOf(meetSummary),
} as const;

export const listMeetsTonight = endpoint({
  ...nearbyList,
  path: '/meets/tonight',
  summary: 'Meets within 50 km that start in the next 12 hours, soonest first',
});

export const listLiveMeets = endpoint({
  ...nearbyList,
  path: '/meets/live',
  summary: 'Meets within 50 km that are under way',
});

export const listUpcomingMeets = endpoint({
  ...nearbyList,
  path: '/meets/upcoming',
  summary: 'Meets within 50 km that start after tonight, soonest first',
});

export const listMyMeets = endpoint({
  ...nearbyList,
  path: '/meets/mine',
  summary: 'Meets that I host, answered or joined by code, at any distance, until they end',
  query: object(pageQuery),
});

export const listMeetsInBox = endpoint({
  ...nearbyList,
  path: '/meets',
  summary: 'Meets in a map box that are under way or start within a week, soonest first',
  query: object({
    west: longitude.required(),
    south: latitude.required(),
    east: longitude.required(),
    north: latitude.required(),
    ...pageQuery,
  }),
});

const aboutMeet = { access: 'member', reply: meet } as const;

export const createMeet = endpoint({
  ...aboutMeet,
  method: 'POST',
  path: '/meets',
  summary: 'Host a meet; `starts_at` may be "now"',
  body: meetInput,
});

export const getMeet = endpoint({
  ...aboutMeet,
  method: 'GET',
  path: '/meets/{meetId}',
  summary: 'A meet',
});

export const updateMeet = endpoint({
  ...aboutMeet,
  method: 'PATCH',
  path: '/meets/{meetId}',
  summary: 'Change my meet; guests hear of a new place or time',
  body: meetInput.partial(),
});

export const cancelMeet = endpoint({
  ...aboutMeet,
  method: 'POST',
  path: '/meets/{meetId}/cancel',
  summary: 'Cancel my meet',
});

export const joinMeet = endpoint({
  ...aboutMeet,
  method: 'POST',
  path: '/meets/join',
  summary: 'Gain access to a private meet with its code',
  body: object({ code: joinCode }),
});

export const answerMeet = endpoint({
  ...aboutMeet,
  method: 'PUT',
  path: '/meets/{meetId}/rsvp',
  summary: 'Say whether I am going',
  body: object({ state: rsvpState }),
});

export const replaceJoinCode = endpoint({
  ...aboutMeet,
  method: 'POST',
  path: '/meets/{meetId}/code',
  summary: "Replace my private meet's code; those who are in stay in",
});

export const announce = endpoint({
  ...aboutMeet,
  method: 'PUT',
  path: '/meets/{meetId}/announcement',
  summary: 'Pin an announcement to my meet; an empty one unpins it',
  body: object({ body: paragraphs(MAX_ANNOUNCEMENT).defined('Write the announcement.') }),
});

export const seeAnnouncement = endpoint({
  ...aboutMeet,
  method: 'PUT',
  path: '/meets/{meetId}/announcement/seen',
  summary: 'Say that I have seen the announcement made at this time',
  body: object({ created_at: string().max(64).required('Say which announcement.') }),
});

export const inviteFriends = endpoint({
  method: 'POST',
  path: '/meets/{meetId}/invitations',
  summary: 'Send friends my meet, or its code if it is private',
  access: 'member',
  body: object({
    user_ids: array(id)
      .typeError('Send a list of ids.')
      .min(1, 'Choose a friend.')
      .max(MAX_INVITATIONS, `Invite at most ${MAX_INVITATIONS} friends at a time.`)
      .required('Choose a friend.'),
  }),
});

export const listGuests = endpoint({
  method: 'GET',
  path: '/meets/{meetId}/guests',
  summary: 'Every guest for the host, and my friends among them for anyone else',
  access: 'member',
  query: object(pageQuery),
  reply: pageOf(guest),
});

export const removeGuest = endpoint({
  method: 'DELETE',
  path: '/meets/{meetId}/guests/{userId}',
  summary: 'Shut someone out of my meet for good',
  access: 'member',
});

export const listComments = endpoint({
  method: 'GET',
  path: '/meets/{meetId}/comments',
  summary: "A meet's comments, oldest first unless `order` is newest",
  access: 'member',
  query: object({ ...pageQuery, order: string().oneOf(['oldest', 'newest'] as const) }),
  reply: pageOf(comment),
});

export const postComment = endpoint({
  method: 'POST',
  path: '/meets/{meetId}/comments',
  summary: 'Comment on a meet',
  access: 'member',
  body: object({ body: paragraphs(MAX_COMMENT).required('Write a comment first.') }),
  reply: comment,
});

export const deleteComment = endpoint({
  method: 'DELETE',
  path: '/meets/{meetId}/comments/{commentId}',
  summary: 'Delete my comment, or any on my meet',
  access: 'member',
});

export const getMeetCalendar = endpoint({
  method: 'GET',
  path: '/meets/{meetId}/calendar.ics',
  summary: 'A meet as a calendar event; a private one needs a token',
  access: 'public',
  download: 'text/calendar; charset=utf-8',
});

export const getMeetPage = endpoint({
  method: 'GET',
  path: '/m/{meetId}',
  summary: 'The page behind a share link; it shows only a public meet, and hands `code` to the app',
  access: 'public',
  query: object({ code: string().max(64) }),
  download: 'text/html; charset=utf-8',
});

/** I may no longer see the meet, or it no longer exists. The subscription has ended. */
type Gone = { event: 'GONE'; meet_id: string };

export const commentsChannel = channel<
  | { event: 'INSERT'; new: Comment }
  | { event: 'DELETE'; old: { id: string; meet_id: string } }
  | Gone
>('comments');

export const rsvpsChannel = channel<
  | { event: 'UPDATE'; new: { meet_id: string; rsvp_counts: RsvpCounts } }
  /** Something else about the meet changed: fetch it again. */
  | { event: 'CHANGED'; meet_id: string }
  | Gone
>('rsvps');

const whichMeet = object({ meet_id: id });

export const MEET_SUBSCRIPTIONS = [commentsChannel, rsvpsChannel].map(({ name }) => ({
  channel: name,
  subscribe: clientMessage({ type: 'subscribe', channel: name }, whichMeet),
  unsubscribe: clientMessage({ type: 'unsubscribe', channel: name }, whichMeet),
}));
