import { object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';
import { pageOf, pageQuery } from './paging.ts';

/** Only the name, which their share link shows to anyone: enough to unblock the right person. */
const blockedDriver = object({ id, username: string().defined(), blocked_at: timestamp });
export type BlockedDriver = InferType<typeof blockedDriver>;

export const listBlocks = endpoint({
  method: 'GET',
  path: '/blocks',
  summary: 'The drivers I have blocked, newest first',
  access: 'member',
  query: object(pageQuery),
  reply: pageOf(blockedDriver),
});

export const blockDriver = endpoint({
  method: 'PUT',
  path: '/blocks/{userId}',
  summary: 'Block a driver: we see nothing of each other, and any friendship ends',
  access: 'member',
});

export const unblockDriver = endpoint({
  method: 'DELETE',
  path: '/blocks/{userId}',
  summary: 'Lift my block, which restores nothing',
  access: 'member',
});
