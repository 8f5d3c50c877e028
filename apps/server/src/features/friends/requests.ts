import { ApiError, invalidField, notFound } from '@car-meet-map/contract/errors';
import type { FriendRequest, RequestState } from '@car-meet-map/contract/friends';
import type { Page, PageQuery } from '@car-meet-map/contract/paging';
import { DAY, HOUR } from '@car-meet-map/contract/time';
import { sql, type Updateable } from 'kysely';
import { byTime, fetchPage } from '../../db/paging.ts';
import type { Db, Schema } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import { userCard } from '../../db/user-card.ts';
import { canSeeDriver } from '../../policy/drivers.ts';
import { fromNow } from '../../services/clock.ts';
import type { Limit } from '../../services/limits.ts';
import type { Context } from '../context.ts';
import type { Sendable } from '../feature.ts';
import { notify } from '../notices/notify.ts';
import {
  announceFriendship,
  dissolve,
  isOpenRequestFor,
  lockPair,
  tellOfChange,
  type Friendship,
} from './pair.ts';

const SILENT_AFTER_DECLINE_MS = 30 * DAY;

const NEW_REQUESTS: Limit = {
  name: 'friend requests',
  max: 200,
  windowMs: HOUR,
  refusal: 'You have sent a lot of friend requests.',
};

export function openRequests(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<Sendable<FriendRequest>>> {
  const sentByMe = sql`requester_id = ${userId}`;
  const otherId = sql`case when ${sentByMe} then addressee_id else requester_id end`;
  const requests = db
    .selectFrom('friendships')
    .innerJoin('users', (join) => join.on('users.id', '=', otherId.$castTo<string>()))
    .select([
      'friendships.id',
      'friendships.created_at',
      userCard().as('user'),
      sql<FriendRequest['direction']>`
        case when ${sentByMe} then 'outgoing' else 'incoming' end`.as('direction'),
    ])
    .where(isOpenRequestFor(userId))
    .where(canSeeDriver(userId));
  return fetchPage(requests, page, byTime('friendships', 'desc'));
}

export async function sendRequest(
  context: Context,
  tx: Tx,
  senderId: string,
  username: string,
): Promise<RequestState> {
  const addresseeId = await findAddressee(tx.db, senderId, username);
  const pair = await lockPair(tx, senderId, addresseeId);
  // A block may have committed while this waited for the lock.
  await findAddressee(tx.db, senderId, username);

  if (pair?.status === 'accepted') return { id: pair.id, status: 'accepted' };
  if (pair?.addressee_id === senderId && !pair.withdrawn) return befriend(context, tx, pair);
  if (pair?.requester_id === senderId && !mayAskAfresh(context, pair)) {
    await change(tx, pair, { withdrawn: false });
    return { id: pair.id, status: 'pending' };
  }

  await context.limits.spend(tx, NEW_REQUESTS, senderId);
  const request = {
    requester_id: senderId,
    addressee_id: addresseeId,
    status: 'pending',
    declined_at: null,
    withdrawn: false,
    created_at: context.clock.now(),
  } as const;
  const saving = pair
    ? tx.db.updateTable('friendships').set(request).where('id', '=', pair.id).returning('id')
    : tx.db.insertInto('friendships').values(request).returning('id');
  const { id } = await saving.executeTakeFirstOrThrow();
  tellOfChange(context, tx, addresseeId, senderId);
  await notifyOfRequest(context, tx, senderId, addresseeId);
  return { id, status: 'pending' };
}

/** Withdrawing a request and sending it again does not buzz again. */
async function notifyOfRequest(
  context: Context,
  tx: Tx,
  senderId: string,
  addresseeId: string,
): Promise<void> {
  const subject = { type: 'friend_request', actor_id: senderId } as const;
  const earlier = await tx.db
    .selectFrom('notices')
    .select('id')
    .where((eb) => eb.and({ ...subject, user_id: addresseeId }))
    .executeTakeFirst();
  if (!earlier) await notify(context, tx, [addresseeId], subject);
}

function mayAskAfresh({ clock }: Context, { declined_at }: Friendship): boolean {
  return declined_at !== null && declined_at <= fromNow(clock, -SILENT_AFTER_DECLINE_MS);
}

async function findAddressee(db: Db, senderId: string, username: string): Promise<string> {
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('username', '=', username)
    .where(canSeeDriver(senderId))
    .executeTakeFirst();
  if (!user) {
    const message = `No driver is called ${username}.`;
    throw new ApiError(404, 'not_found', message, { fields: { username: message } });
  }
  if (user.id === senderId) throw invalidField('username', "That's your own username.");
  return user.id;
}

export async function acceptRequest(
  context: Context,
  tx: Tx,
  userId: string,
  requestId: string,
): Promise<RequestState> {
  const request = await lockRequest(tx, requestId, 'addressee_id', userId);
  if (request.status === 'accepted') return { id: request.id, status: 'accepted' };
  if (request.withdrawn) throw notFound('request');
  return befriend(context, tx, request);
}

export async function declineRequest(
  context: Context,
  tx: Tx,
  userId: string,
  requestId: string,
): Promise<void> {
  const request = await lockRequest(tx, requestId, 'addressee_id', userId);
  if (request.status !== 'pending') return;
  await change(tx, request, { status: 'declined', declined_at: context.clock.now() });
  tellOfChange(context, tx, userId, request.requester_id);
}

export async function withdrawRequest(
  context: Context,
  tx: Tx,
  userId: string,
  requestId: string,
): Promise<void> {
  const request = await lockRequest(tx, requestId, 'requester_id', userId);
  if (request.status === 'accepted' || request.withdrawn) throw notFound('request');
  if (request.status === 'pending') return dissolve(context, tx, request);
  await change(tx, request, { withdrawn: true });
  tellOfChange(context, tx, userId, request.addressee_id);
}

async function lockRequest(
  tx: Tx,
  requestId: string,
  role: 'requester_id' | 'addressee_id',
  userId: string,
): Promise<Friendship> {
  const found = await tx.db
    .selectFrom('friendships')
    .select(['requester_id', 'addressee_id'])
    .where('id', '=', requestId)
    .executeTakeFirst();
  const request = found && (await lockPair(tx, found.requester_id, found.addressee_id));
  if (request?.id !== requestId || request[role] !== userId) throw notFound('request');
  return request;
}

async function befriend(context: Context, tx: Tx, request: Friendship): Promise<RequestState> {
  await change(tx, request, { status: 'accepted', declined_at: null });
  announceFriendship(context, tx, request.requester_id, request.addressee_id);
  return { id: request.id, status: 'accepted' };
}

async function change(
  tx: Tx,
  { id }: Friendship,
  changes: Updateable<Schema['friendships']>,
): Promise<void> {
  await tx.db.updateTable('friendships').set(changes).where('id', '=', id).execute();
}
