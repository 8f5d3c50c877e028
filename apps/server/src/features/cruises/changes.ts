import { sql, type Expression, type SqlBool } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { tellOwnDevices } from '../events.ts';
import { announceMeetChange } from '../meets/rooms.ts';
import { announceCruiseChange } from './rooms.ts';

/** Every change starts here, so that racing changes take turns and see each other. */
export async function lockCruise(tx: Tx, cruiseId: string): Promise<void> {
  await tx.db.selectFrom('cruises').select('id').where('id', '=', cruiseId).forUpdate().execute();
}

export function announceMemberChange(
  context: Context,
  tx: Tx,
  cruiseId: string,
  userId: string,
): void {
  announceCruiseChange(context, tx, cruiseId);
  tellOwnDevices(context, tx, userId);
}

/** Takes a driver out of some cruises: for good if `removed`, and otherwise as if they had left. */
export async function takeOutOfCruises(
  context: Context,
  tx: Tx,
  userId: string,
  which: Expression<SqlBool>,
  { removed }: { removed: boolean },
): Promise<void> {
  const cruises = tx.db.selectFrom('cruises').select('id').where(which);
  const isEntry = sql<boolean>`user_id = ${userId} and not removed and cruise_id in ${cruises}`;
  const change = removed
    ? tx.db
        .updateTable('cruise_members')
        .set({ removed, show_to_members: false })
        .where(isEntry)
        .returning('cruise_id')
    : tx.db.deleteFrom('cruise_members').where(isEntry).returning('cruise_id');
  for (const { cruise_id } of await change.execute()) {
    announceMemberChange(context, tx, cruise_id, userId);
  }
}

export async function endCruises(
  context: Context,
  tx: Tx,
  which: Expression<SqlBool>,
): Promise<void> {
  const ended = await tx.db
    .deleteFrom('cruises')
    .where(which)
    .returning(['id', 'meet_id'])
    .execute();
  for (const { id, meet_id } of ended) {
    announceCruiseChange(context, tx, id);
    if (meet_id) announceMeetChange(context, tx, meet_id);
  }
}
