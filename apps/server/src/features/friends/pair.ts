/** The one `friendships` row that two users can have between them. */
import { friendsChannel } from '@car-meet-map/contract/friends';
import type { Profile } from '@car-meet-map/contract/users';
import { sql, type Selectable } from 'kysely';
import type { Db, Schema } from '../../db/schema.ts';
import { lock, type Tx } from '../../db/transaction.ts';
import type { Rule } from '../../policy/drivers.ts';
import type { Context } from '../context.ts';
import { announceDriverChange, tellUsers } from '../events.ts';

export type Friendship = Selectable<Schema['friendships']>;

function isBetween(one: string, other: string): Rule {
  return sql`(requester_id, addressee_id) in ((${one}, ${other}), (${other}, ${one}))`;
}

/** Every change between two users starts here, so that racing changes take turns. */
export async function lockPair(
  tx: Tx,
  one: string,
  other: string,
): Promise<Friendship | undefined> {
  await lock(tx, `pair ${[one, other].toSorted().join()}`);
  return tx.db
    .selectFrom('friendships')
    .selectAll()
    .where(isBetween(one, other))
    .executeTakeFirst();
}

/** Whether a user sees the `friendships` row as an open request. Its sender never sees a decline. */
export function isOpenRequestFor(userId: string): Rule {
  return sql`(
    (addressee_id = ${userId} and status = 'pending')
    or (requester_id = ${userId} and status <> 'accepted' and not withdrawn)
  )`;
}

export async function relationshipWith(
  db: Db,
  viewerId: string,
  otherId: string,
): Promise<Pick<Profile, 'relationship' | 'request_id'>> {
  if (viewerId === otherId) return { relationship: 'self', request_id: null };
  const pair = await db
    .selectFrom('friendships')
    .select(['id', 'status', 'requester_id', isOpenRequestFor(viewerId).as('open')])
    .where(isBetween(viewerId, otherId))
    .executeTakeFirst();
  if (!pair?.open) {
    return { relationship: pair?.status === 'accepted' ? 'friend' : 'none', request_id: null };
  }
  const relationship = pair.requester_id === viewerId ? 'request_sent' : 'request_received';
  return { relationship, request_id: pair.id };
}

/** Refreshes the pins of two users who became, or stopped being, friends. */
export function announceFriendship(context: Context, tx: Tx, one: string, other: string): void {
  announceDriverChange(context, tx, one, other);
  tellOfChange(context, tx, one, other);
  tellOfChange(context, tx, other, one);
}

export function tellOfChange(context: Context, tx: Tx, userId: string, aboutId: string): void {
  tellUsers(context, tx, [userId], friendsChannel.message({ event: 'CHANGED', user_id: aboutId }));
}

/** Deletes whatever is between the two: a friendship or a request. */
export async function dissolve(context: Context, tx: Tx, pair: Friendship): Promise<void> {
  const { requester_id: one, addressee_id: other } = pair;
  await tx.db.deleteFrom('friendships').where('id', '=', pair.id).execute();
  if (pair.status === 'accepted') {
    await tx.db
      .insertInto('former_friends')
      .values([
        { user_id: one, other_id: other },
        { user_id: other, other_id: one },
      ])
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  announceFriendship(context, tx, one, other);
}
