import type { FeedItem } from '@car-meet-map/contract/feed';
import { HOUR } from '@car-meet-map/contract/time';
import { sql } from 'kysely';
import { anyOf } from '../../db/conditions.ts';
import type { Db } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import { fromNow, type Clock } from '../../services/clock.ts';
import type { Context } from '../context.ts';

const ONLINE_ITEM_EVERY_MS = 6 * HOUR;

interface Activity {
  kind: Exclude<FeedItem['kind'], 'friend_online'>;
  actor_id: string;
  meet_id?: string;
  route_id?: string;
}

/** A driver joins a meet only once, however often they answer. */
export async function recordActivity(
  { clock }: Context,
  tx: Tx,
  activity: Activity,
): Promise<void> {
  const while_hidden = sql<boolean>`(
    select visibility = 'hidden' from users where id = ${activity.actor_id}
  )`;
  await tx.db
    .insertInto('activities')
    .values({ ...activity, while_hidden, created_at: clock.now() })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function forgetJoining(tx: Tx, userId: string, meetIds: string[]): Promise<void> {
  await tx.db
    .deleteFrom('activities')
    .where((eb) => eb.and({ kind: 'meet_joined', actor_id: userId }))
    .where('meet_id', '=', anyOf(meetIds))
    .execute();
}

/** One statement for many drivers, since a whole city reconnects after a restart. */
export async function recordComingOnline(db: Db, clock: Clock, userIds: string[]): Promise<void> {
  await sql`
    insert into activities (kind, actor_id, while_hidden, created_at)
    select 'friend_online', id, false, ${clock.now()} from users
    where id = ${anyOf(userIds)} and visibility <> 'hidden' and not exists (
      select from activities
      where actor_id = users.id and kind = 'friend_online'
        and created_at > ${fromNow(clock, -ONLINE_ITEM_EVERY_MS)}
    )
  `.execute(db);
}
