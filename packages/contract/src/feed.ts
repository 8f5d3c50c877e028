import { object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';
import { pageOf, pageQuery } from './paging.ts';
import { searchQuery } from './places.ts';
import { userCard } from './users.ts';

const feedItem = object({
  id,
  kind: string()
    .oneOf(['meet_joined', 'friend_online', 'route_posted', 'meet_created'] as const)
    .defined(),
  actor_id: id,
  actor: userCard,
  /** The meet, the route, or the friend who came online. */
  ref_id: id,
  /** Of the meet or the route. */
  title: string().nullable().defined(),
  created_at: timestamp,
});
export type FeedItem = InferType<typeof feedItem>;

export const listFeed = endpoint({
  method: 'GET',
  path: '/feed',
  summary: 'What my friends and I did, and public routes within 50 km, strictly newest first',
  access: 'member',
  query: searchQuery.shape(pageQuery),
  reply: pageOf(feedItem),
});
