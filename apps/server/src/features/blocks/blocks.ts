import type { BlockedDriver } from '@car-meet-map/contract/blocks';
import { invalid, notFound } from '@car-meet-map/contract/errors';
import type { Page, PageQuery } from '@car-meet-map/contract/paging';
import type { NotNull } from 'kysely';
import { fetchPage } from '../../db/paging.ts';
import type { Db } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { announceDriverChange } from '../events.ts';
import type { Sendable } from '../feature.ts';
import { dissolve, lockPair, tellOfChange } from '../friends/pair.ts';
import { separate } from './separate.ts';

export function blocksOf(
  db: Db,
  userId: string,
  page: PageQuery,
): Promise<Page<Sendable<BlockedDriver>>> {
  const blocked = db
    .selectFrom('blocks')
    .innerJoin('users', 'users.id', 'blocks.blocked_id')
    .select(['users.id', 'username', 'blocks.created_at as blocked_at'])
    .where('blocker_id', '=', userId)
    .$narrowType<{ username: NotNull }>();
  return fetchPage(blocked, page, {
    keys: [
      ['blocks.created_at', 'timestamptz'],
      ['users.id', 'uuid'],
    ],
    direction: 'desc',
  });
}

/**
 * The other driver hears only what being unfriended would tell them. Someone who has blocked me
 * can be blocked too, or they could lift their block whenever they wanted a look.
 */
export async function block(
  context: Context,
  tx: Tx,
  userId: string,
  otherId: string,
): Promise<void> {
  if (userId === otherId) throw invalid("You can't block yourself.");
  const pair = await lockPair(tx, userId, otherId);
  const other = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', otherId)
    .where('username', 'is not', null)
    .forKeyShare()
    .executeTakeFirst();
  if (!other) throw notFound('driver');

  await tx.db
    .insertInto('blocks')
    .values({ blocker_id: userId, blocked_id: otherId, created_at: context.clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  await separate(context, tx, userId, otherId);
  if (pair) await dissolve(context, tx, pair);
  else announce(context, tx, userId, otherId);
}

export async function unblock(
  context: Context,
  tx: Tx,
  userId: string,
  otherId: string,
): Promise<void> {
  const { numDeletedRows } = await tx.db
    .deleteFrom('blocks')
    .where('blocker_id', '=', userId)
    .where('blocked_id', '=', otherId)
    .executeTakeFirstOrThrow();
  if (numDeletedRows > 0n) announce(context, tx, userId, otherId);
}

function announce(context: Context, tx: Tx, userId: string, otherId: string): void {
  announceDriverChange(context, tx, userId, otherId);
  tellOfChange(context, tx, userId, otherId);
}
