import { array, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';
import { pageOf, pageQuery } from './paging.ts';
import { line } from './text.ts';
import { HOUR } from './time.ts';
import { userCard } from './users.ts';

export const MAX_PING_MESSAGE = 80;

/** How long a ping is shown and can be answered. */
export const PING_LIFETIME_MS = 3 * HOUR;

const ANSWER = 'Answer "in" or "out".';
const answer = string()
  .typeError(ANSWER)
  .oneOf(['in', 'out'] as const, ANSWER)
  .required(ANSWER);
export type PingAnswer = InferType<typeof answer>;

const crewPing = object({
  id,
  sender_id: id,
  sender: userCard,
  message: string().nullable().defined(),
  /** All of them for the sender, and only my own for anyone else. */
  answers: array(object({ user: userCard, answer })).defined(),
  created_at: timestamp,
});
export type CrewPing = InferType<typeof crewPing>;

export const sendPing = endpoint({
  method: 'POST',
  path: '/pings',
  summary: 'Ask all my friends out for a drive, at most once in 10 minutes',
  access: 'member',
  body: object({ message: line(MAX_PING_MESSAGE).nullable() }),
  reply: crewPing,
});

export const listPings = endpoint({
  method: 'GET',
  path: '/pings',
  summary: 'Pings from me and to me in the last three hours, newest first',
  access: 'member',
  query: object(pageQuery),
  reply: pageOf(crewPing),
});

export const answerPing = endpoint({
  method: 'PUT',
  path: '/pings/{pingId}/answer',
  summary: "Answer a friend's ping",
  access: 'member',
  body: object({ answer }),
  reply: crewPing,
});

export const mutePings = endpoint({
  method: 'PUT',
  path: '/friends/{userId}/mute',
  summary: "Stop getting a friend's pings, without telling them",
  access: 'member',
});

export const unmutePings = endpoint({
  method: 'DELETE',
  path: '/friends/{userId}/mute',
  summary: "Get a friend's pings again",
  access: 'member',
});
