import { array, boolean, number, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';
import { joinCode } from './join-code.ts';
import { pageOf, pageQuery } from './paging.ts';
import type { PinEvent } from './presence.ts';
import { drive } from './routes.ts';
import { channel, clientMessage } from './socket.ts';
import { HOUR, MINUTE } from './time.ts';
import { userCard } from './users.ts';

export const MAX_CARS = 100;
export const CRUISE_LASTS_MS = 12 * HOUR;
export const WAIT_UP_LASTS_MS = MINUTE;

const YES_OR_NO = 'This must be true or false.';

/** Shows a friends-only driver's pin to the whole cruise. It never overrides hidden. */
const sharing = object({ show_to_members: boolean().typeError(YES_OR_NO) });

const member = userCard.shape({
  /** Whether I may see their pin while they are live. */
  visible: boolean().defined(),
  arrived: boolean().defined(),
});
export type CruiseMember = InferType<typeof member>;

const cruiseSummary = object({
  id,
  title: string().defined(),
  leader_id: id,
  join_code: string().defined(),
  /** Null once the route is deleted. The cruise keeps its own copy of the way. */
  route_id: id.nullable().defined(),
  member_count: number().defined(),
  show_to_members: boolean().defined(),
  arrived: boolean().defined(),
  ends_at: timestamp,
});
export type CruiseSummary = InferType<typeof cruiseSummary>;

const cruise = cruiseSummary.shape({
  /** Me, the leader, and those whose pins I may see. The leader gets everyone. */
  members: array(member).defined(),
  /** How far along the route the leader wants the group to gather. */
  regroup_m: number().nullable().defined(),
  /** The latest call of the last minute. A caller who is not named to me has no id. */
  wait_up: object({ user_id: id.nullable().defined(), called_at: timestamp }).nullable().defined(),
});
export type Cruise = InferType<typeof cruise>;

export const startCruise = endpoint({
  method: 'POST',
  path: '/cruises',
  summary: 'Lead a cruise along a route',
  access: 'member',
  body: sharing.shape({ route_id: id }),
  reply: cruise,
});

export const joinCruise = endpoint({
  method: 'POST',
  path: '/cruises/join',
  summary: 'Join a cruise by its code; this does not make me live',
  access: 'member',
  body: sharing.shape({ code: joinCode }),
  reply: cruise,
});

export const listCruises = endpoint({
  method: 'GET',
  path: '/cruises',
  summary: 'The cruises that I am in, newest first',
  access: 'member',
  query: object(pageQuery),
  reply: pageOf(cruiseSummary),
});

export const getCruise = endpoint({
  method: 'GET',
  path: '/cruises/{cruiseId}',
  summary: 'A cruise that I am in',
  access: 'member',
  reply: cruise,
});

export const getCruiseDrive = endpoint({
  method: 'GET',
  path: '/cruises/{cruiseId}/drive',
  summary: "A cruise's path and turns, as they were when it started",
  access: 'member',
  reply: drive,
});

export const endCruise = endpoint({
  method: 'DELETE',
  path: '/cruises/{cruiseId}',
  summary: 'End the cruise that I lead, for everyone',
  access: 'member',
});

export const setCruiseSharing = endpoint({
  method: 'PUT',
  path: '/cruises/{cruiseId}/sharing',
  summary: 'Choose whether everyone in this cruise may see my pin',
  access: 'member',
  body: object({ show_to_members: boolean().typeError(YES_OR_NO).required(YES_OR_NO) }),
  reply: cruise,
});

export const reportArrival = endpoint({
  method: 'POST',
  path: '/cruises/{cruiseId}/arrive',
  summary: 'Say that I have arrived, which ends my sharing with this cruise',
  access: 'member',
  reply: cruise,
});

export const removeCruiseMember = endpoint({
  method: 'DELETE',
  path: '/cruises/{cruiseId}/members/{userId}',
  summary: 'Leave a cruise or, as its leader, remove someone for good',
  access: 'member',
});

export const callWaitUp = endpoint({
  method: 'POST',
  path: '/cruises/{cruiseId}/wait-up',
  summary: 'Ask the others to wait',
  access: 'member',
  reply: cruise,
});

const ALONG = 'The regroup point must be a number of metres along the route.';
export const setRegroup = endpoint({
  method: 'PUT',
  path: '/cruises/{cruiseId}/regroup',
  summary: 'Set the regroup point, or clear it with null',
  access: 'member',
  body: object({ regroup_m: number().typeError(ALONG).min(0, ALONG).nullable().defined(ALONG) }),
  reply: cruise,
});

export const getMeetCruise = endpoint({
  method: 'GET',
  path: '/meets/{meetId}/cruise',
  summary: 'Whether a cruise is under way from this meet',
  access: 'member',
  reply: object({
    cruise: object({ id, member_count: number().defined(), joined: boolean().defined() })
      .nullable()
      .defined(),
  }),
});

export const enterMeetCruise = endpoint({
  method: 'POST',
  path: '/meets/{meetId}/cruise',
  summary: "Join a meet's cruise without a code; its host's call starts it",
  access: 'member',
  body: sharing,
  reply: cruise,
});

export const getCruisePage = endpoint({
  method: 'GET',
  path: '/c/{code}',
  summary: 'The page behind an invitation; it is the same for any code',
  access: 'public',
  params: object({ code: joinCode }),
  download: 'text/html; charset=utf-8',
});

export type CruiseEvent =
  | PinEvent
  /** Read the cruise again. */
  | { event: 'CHANGED'; cruise_id: string }
  /** Their pin is down by choice, and not for want of signal. */
  | { event: 'PAUSED'; user_id: string }
  /** It has ended, or I am no longer in it. */
  | { event: 'GONE'; cruise_id: string };

export const cruiseChannel = channel<CruiseEvent>('cruise');

/** Replaces the socket's last cruise, and brings the pins now in this one. */
export const watchCruise = clientMessage(
  { type: 'subscribe', channel: 'cruise' },
  object({ cruise_id: id }),
);
export const unwatchCruise = clientMessage({ type: 'unsubscribe', channel: 'cruise' }, object({}));

/** Sent on ceasing to share, so that the others do not take it for lost signal. */
export const pauseInCruise = clientMessage({ type: 'pause', channel: 'cruise' }, object({}));
