import { friendsChannel } from '@car-meet-map/contract/friends';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { announceDriverChange, tellUsers } from '../events.ts';
import { isOnAt } from '../meets/read.ts';
import { announceMeetChange } from '../meets/rooms.ts';

/** Refreshes the open screens that show a driver who is deleted, suspended or reinstated. */
export async function announceStanding(context: Context, tx: Tx, userId: string): Promise<void> {
  announceDriverChange(context, tx, userId);

  const pairs = await tx.db
    .selectFrom('friendships')
    .select(['requester_id', 'addressee_id'])
    .where(sql<boolean>`${userId} in (requester_id, addressee_id)`)
    .execute();
  const others = pairs.flatMap((pair) => Object.values(pair)).filter((id) => id !== userId);
  tellUsers(context, tx, others, friendsChannel.message({ event: 'CHANGED', user_id: userId }));

  const meets = await tx.db
    .selectFrom('meets')
    .select('id')
    .where(isOnAt(context.clock.now()))
    .where(
      sql<boolean>`id in (
        select id from meets where host_id = ${userId}
        union all select meet_id from guests where user_id = ${userId}
        union all select meet_id from comments where author_id = ${userId}
      )`,
    )
    .execute();
  for (const { id } of meets) announceMeetChange(context, tx, id);
}
