import { countUnreadNotices, listNotices, readNotices } from '@car-meet-map/contract/notices';
import { DAY } from '@car-meet-map/contract/time';
import { byTime, fetchPage } from '../../db/paging.ts';
import { fromNow } from '../../services/clock.ts';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { pushJob, receiptsJob } from './delivery.ts';
import { receivableNotices } from './read.ts';
import { payloadOf } from './wording.ts';

const KEEP_MS = 30 * DAY;

export function noticesFeature(context: Context): Feature {
  const { db, clock } = context;
  return {
    endpoints: [
      handle(listNotices, async ({ caller, query }) => {
        const mine = receivableNotices(db).where('notices.user_id', '=', caller.userId);
        const { items, next } = await fetchPage(mine, query, byTime('notices', 'desc'));
        return { next, items: items.map((facts) => ({ ...facts, ...payloadOf(facts) })) };
      }),

      handle(countUnreadNotices, ({ caller }) =>
        receivableNotices(db)
          .clearSelect()
          .select(db.fn.countAll<number>().as('count'))
          .where('notices.user_id', '=', caller.userId)
          .where('read', '=', false)
          .executeTakeFirstOrThrow(),
      ),

      handle(readNotices, ({ caller: { userId }, body, write }) =>
        write(async (tx) => {
          const newest = tx.db
            .selectFrom('notices')
            .select('created_at')
            .where((eb) => eb.and({ id: body.newest_id, user_id: userId }));
          await tx.db
            .updateTable('notices')
            .set({ read: true })
            .where((eb) => eb.and({ user_id: userId, read: false }))
            .where('created_at', '<=', newest)
            .execute();
        }),
      ),
    ],

    jobs: [pushJob(context), receiptsJob(context)],

    sweep: () =>
      db.deleteFrom('notices').where('created_at', '<', fromNow(clock, -KEEP_MS)).execute(),
  };
}
