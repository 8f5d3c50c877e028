import type { Expression, SqlBool } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import type { Context } from '../context.ts';
import { announceMeetChange } from '../meets/rooms.ts';
import { announceCruiseChange } from './rooms.ts';

/** Every change starts here, so that racing changes take turns and see each other. */
export async function lockCruise(tx: Tx, cruiseId: string): Promise<void> {
  await tx.db.selectFrom('cruises').select('id').where('id', '=', cruiseId).forUpdate().execute();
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
