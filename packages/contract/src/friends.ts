import { boolean, number, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { coordinates, id, timestamp } from './fields.ts';
import { pageOf, pageQuery } from './paging.ts';
import { channel } from './socket.ts';
import { userCard, username } from './users.ts';

const friend = userCard.shape({
  online: boolean().defined(),
  hidden: boolean().defined(),
  last_seen: object({ ...coordinates, updated_at: timestamp })
    .nullable()
    .defined(),
  /** The name of where they were last seen, if it has one. */
  place_label: string().nullable().defined(),
  /** Whether I have muted their pings. */
  muted: boolean().defined(),
});
export type Friend = InferType<typeof friend>;

/** A declined request stays `pending` to its sender. */
const requestState = object({ id, status: string().oneOf(['pending', 'accepted']).defined() });
export type RequestState = InferType<typeof requestState>;

const friendRequest = object({
  id,
  direction: string().oneOf(['incoming', 'outgoing']).defined(),
  user: userCard,
  created_at: timestamp,
});
export type FriendRequest = InferType<typeof friendRequest>;

export const listFriends = endpoint({
  method: 'GET',
  path: '/friends',
  summary: 'My friends by username, with where each was last seen',
  access: 'member',
  query: object(pageQuery),
  reply: pageOf(friend),
});

const suggestion = userCard.shape({ mutual_count: number().defined() });
export type Suggestion = InferType<typeof suggestion>;

export const listSuggestions = endpoint({
  method: 'GET',
  path: '/friends/suggestions',
  summary: 'Friends of my friends, those with most in common first',
  access: 'member',
  query: object(pageQuery),
  reply: pageOf(suggestion),
});

export const removeFriend = endpoint({
  method: 'DELETE',
  path: '/friends/{userId}',
  summary: 'End a friendship',
  access: 'member',
});

export const listFriendRequests = endpoint({
  method: 'GET',
  path: '/friends/requests',
  summary: 'Open requests to and from me, newest first',
  access: 'member',
  query: object(pageQuery),
  reply: pageOf(friendRequest),
});

export const sendFriendRequest = endpoint({
  method: 'POST',
  path: '/friends/requests',
  summary: 'Ask to be friends; two crossed requests become a friendship',
  access: 'member',
  body: object({ username: username.required('Enter a username.') }),
  reply: requestState,
});

export const acceptFriendRequest = endpoint({
  method: 'POST',
  path: '/friends/requests/{requestId}/accept',
  summary: 'Accept a request',
  access: 'member',
  reply: requestState,
});

export const declineFriendRequest = endpoint({
  method: 'POST',
  path: '/friends/requests/{requestId}/decline',
  summary: 'Decline a request without telling its sender',
  access: 'member',
});

export const withdrawFriendRequest = endpoint({
  method: 'DELETE',
  path: '/friends/requests/{requestId}',
  summary: 'Take back a request that I sent',
  access: 'member',
});

/** Reaches every socket of a user without a subscription. */
export const friendsChannel = channel<
  /** A request or friendship with this user changed: fetch the lists and their profile again. */
  | { event: 'CHANGED'; user_id: string }
  /** A friend went live or offline, wherever they are. */
  | { event: 'ONLINE'; user_id: string; online: boolean }
>('friends');
