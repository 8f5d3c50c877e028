import { conflict } from '@car-meet-map/contract/errors';
import { inviteFriends, joinMeet, replaceJoinCode } from '@car-meet-map/contract/meets';
import { sql } from 'kysely';
import type { Db } from '../../db/schema.ts';
import { isWelcomeAtMeet } from '../../policy/meets.ts';
import type { Context } from '../context.ts';
import { handle, type EndpointHandler } from '../feature.ts';
import { recordActivity } from '../feed/record.ts';
import { tryJoinCode, wrongJoinCode } from '../join-codes.ts';
import { notify } from '../notices/notify.ts';
import { changeMeets, newMeetCode } from './changes.ts';
import { lockOwnMeet, stillOn } from './lock.ts';
import { isOnAt, readMeet } from './read.ts';

/** How people get into a private meet: its code, and invitations that carry it. */
export function admissionEndpoints(context: Context): EndpointHandler[] {
  const { clock } = context;
  return [
    handle(joinMeet, async ({ caller: { userId }, body: { code }, address, write }) => {
      const find = (db: Db): Promise<{ id: string; host_id: string | null } | undefined> =>
        db
          .selectFrom('meets')
          .select(['id', 'host_id'])
          .where('join_code', '=', code)
          .where(isOnAt(clock.now()))
          .where(isWelcomeAtMeet(userId))
          .executeTakeFirst();
      const { id, host_id } = await tryJoinCode(context, { userId, address }, 'meet', find);

      return write(async (tx) => {
        await tx.db.selectFrom('meets').select('id').where('id', '=', id).forShare().execute();
        // The host may have replaced the code, or removed this driver, meanwhile.
        if ((await find(tx.db))?.id !== id) throw wrongJoinCode('meet');
        if (host_id !== userId) {
          await tx.db
            .insertInto('meet_access')
            .values({ meet_id: id, user_id: userId })
            .onConflict((taken) => taken.doNothing())
            .execute();
          await recordActivity(context, tx, { kind: 'meet_joined', actor_id: userId, meet_id: id });
        }
        return readMeet(tx.db, userId, id, clock.now());
      });
    }),

    handle(replaceJoinCode, ({ caller: { userId }, params: { meetId }, write }) =>
      write(async (tx) => {
        const meet = stillOn(await lockOwnMeet(context, tx, userId, meetId));
        if (!meet.is_private) throw conflict('A public meet has no code.');
        const join_code = await newMeetCode(tx);
        await changeMeets(context, tx, [meetId], { join_code });
        return { ...meet, join_code };
      }),
    ),

    handle(inviteFriends, ({ caller: { userId }, params: { meetId }, body, write }) =>
      write(async (tx) => {
        stillOn(await lockOwnMeet(context, tx, userId, meetId));
        const notYetInvited = sql`(
          select unnest(${body.user_ids}::uuid[])
          except select user_id from notices where meet_id = ${meetId} and type = 'invitation'
        )`;
        const subject = { type: 'invitation', actor_id: userId, meet_id: meetId } as const;
        await notify(context, tx, notYetInvited, subject);
      }),
    ),
  ];
}
