import type { NoticeType, PushPayload } from '@car-meet-map/contract/notices';
import { formatLocalTime } from '../meets/times.ts';
import type { NoticeFacts } from './read.ts';

/** A push holds 4,096 bytes, and a UTF-16 unit takes up to three. */
const MAX_BODY_UNITS = 900;

type Wording = (facts: NoticeFacts, name: string) => [title: string, body: string];

const RSVPS: Record<string, string> = { going: 'is going to', interested: 'is interested in' };

const WORDINGS: Record<NoticeType, Wording> = {
  rsvp: ({ count, meet, said }, name) =>
    count > 1
      ? ['New answers', `${count} more answers to ${meet.title}`]
      : ['New answer', `${name} ${RSVPS[said ?? ''] ?? 'answered'} ${meet.title}`],
  comment: ({ count, meet, said }, name) =>
    count > 1
      ? ['New comments', `${count} more comments on ${meet.title}`]
      : ['New comment', `${name} on ${meet.title}: ${said}`],
  moved: ({ meet }) => ['Meet moved', `${meet.title} is now at ${meet.place_label}`],
  rescheduled: ({ meet }) => {
    const start = formatLocalTime(new Date(meet.starts_at), meet.time_zone);
    return ['New time', `${meet.title} has new times. Its start is ${start}`];
  },
  announcement: ({ meet }) => ['From the host', `${meet.title}: ${meet.announcement}`],
  cancelled: ({ meet }) => ['Meet cancelled', `${meet.title} is off`],
  // Until the code is entered, a private meet keeps even its title to itself.
  invitation: ({ meet }, name) => [
    'Invitation',
    meet.join_code
      ? `${name} sent you the code to a private meet: ${meet.join_code}`
      : `${name} invited you to ${meet.title}`,
  ],
  ping: ({ said }, name) => ['Crew ping', said ? `${name}: ${said}` : `${name} is heading out`],
  ping_answer: ({ count, said }, name) => [
    'Your ping',
    count > 1
      ? `${count} more friends answered`
      : `${name} ${said === 'in' ? 'is in' : "can't tonight"}`,
  ],
  friend_request: (_, name) => ['Friend request', `${name} wants to be friends`],
};

export function payloadOf(facts: NoticeFacts): PushPayload {
  const { type, actor, meet } = facts;
  const [title, body] = WORDINGS[type](facts, actor?.username ?? '');
  const code = type === 'invitation' && meet.join_code;
  const target = meet.id
    ? { meet_id: meet.id, ...(code && { code }) }
    : actor && { sender_id: actor.id };
  return { title, body: body.slice(0, MAX_BODY_UNITS).toWellFormed(), data: { type, ...target } };
}
