import { boolean, number, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';
import { pageOf, pageQuery } from './paging.ts';
import { channel } from './socket.ts';
import { userCard } from './users.ts';

const NOTICE_TYPES = [
  'rsvp',
  'comment',
  'moved',
  'rescheduled',
  'announcement',
  'cancelled',
  'invitation',
  'ping',
  'ping_answer',
  'friend_request',
] as const;
export type NoticeType = (typeof NOTICE_TYPES)[number];

/** Android's notification channel, which the app creates and each push names. */
export const PUSH_CHANNEL = 'notices';

const pushPayload = object({
  title: string().defined(),
  body: string().defined(),
  /** What a tap should open. */
  data: object({
    type: string().oneOf(NOTICE_TYPES).defined(),
    meet_id: string(),
    /** A private meet's code, in an invitation. */
    code: string(),
    sender_id: string(),
  }),
});
export type PushPayload = InferType<typeof pushPayload>;

const notice = pushPayload.shape({
  id,
  actor: userCard.nullable().defined(),
  read: boolean().defined(),
  created_at: timestamp,
});
export type Notice = InferType<typeof notice>;

export const listNotices = endpoint({
  method: 'GET',
  path: '/notices',
  summary: 'My inbox, newest first: the same notices as are pushed',
  access: 'member',
  query: object(pageQuery),
  reply: pageOf(notice),
});

export const countUnreadNotices = endpoint({
  method: 'GET',
  path: '/notices/unread',
  summary: 'How many notices I have not read',
  access: 'member',
  reply: object({ count: number().defined() }),
});

export const readNotices = endpoint({
  method: 'PUT',
  path: '/notices/read',
  summary: 'Mark this notice and all before it as read',
  access: 'member',
  body: object({ newest_id: id }),
});

/** Reaches every socket of a user without a subscription: fetch the inbox again. */
export const noticesChannel = channel<{ event: 'CHANGED'; kind: NoticeType }>('notices');
