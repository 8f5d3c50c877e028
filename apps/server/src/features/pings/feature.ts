import { forbidden, notFound } from '@car-meet-map/contract/errors';
import {
  answerPing,
  listPings,
  mutePings,
  PING_LIFETIME_MS,
  sendPing,
  unmutePings,
  type CrewPing,
} from '@car-meet-map/contract/pings';
import { DAY, MINUTE } from '@car-meet-map/contract/time';
import { sql, type SelectQueryBuilder } from 'kysely';
import { friendIdsOf, isAmong } from '../../db/conditions.ts';
import { byTime, fetchPage } from '../../db/paging.ts';
import type { Db, Schema } from '../../db/schema.ts';
import { userCard } from '../../db/user-card.ts';
import { areFriends, canSeeDriver } from '../../policy/drivers.ts';
import { canSeePing } from '../../policy/notices.ts';
import { fromNow } from '../../services/clock.ts';
import type { Limit } from '../../services/limits.ts';
import type { Context } from '../context.ts';
import { handle, type Feature, type Sendable } from '../feature.ts';
import { notify, notifyGently, refreshInboxes } from '../notices/notify.ts';

const KEEP_MS = 7 * DAY;

const PINGS: Limit = {
  name: 'pings',
  max: 1,
  windowMs: 10 * MINUTE,
  refusal: 'You have just pinged your crew.',
};

export function pingsFeature(context: Context): Feature {
  const { clock, limits } = context;

  function currentPings(
    db: Db,
    viewerId: string,
  ): SelectQueryBuilder<Schema, 'pings' | 'users', Sendable<CrewPing>> {
    const answers = sql<CrewPing['answers']>`to_json(array(
      select json_build_object('user', ${userCard('friend')}, 'answer', answer)
      from ping_answers join users as friend on friend.id = user_id
      where ping_id = pings.id and ${viewerId} in (sender_id, friend.id)
        and ${canSeeDriver(viewerId, 'friend')}
      order by answer, friend.username
    ))`;
    return db
      .selectFrom('pings')
      .innerJoin('users', 'users.id', 'pings.sender_id')
      .selectAll('pings')
      .select([userCard().as('sender'), answers.as('answers')])
      .where('pings.created_at', '>', fromNow(clock, -PING_LIFETIME_MS))
      .where(canSeePing(viewerId));
  }

  async function readPing(db: Db, viewerId: string, id: string): Promise<Sendable<CrewPing>> {
    const ping = await currentPings(db, viewerId).where('pings.id', '=', id).executeTakeFirst();
    if (!ping) throw notFound('ping');
    return ping;
  }

  return {
    endpoints: [
      handle(sendPing, ({ caller: { userId }, body: { message }, write }) =>
        write(async (tx) => {
          await limits.spend(tx, PINGS, userId);
          const { id } = await tx.db
            .insertInto('pings')
            .values({ sender_id: userId, message: message || null, created_at: clock.now() })
            .returning('id')
            .executeTakeFirstOrThrow();
          const crew = sql`(${friendIdsOf(userId)})`;
          await notify(context, tx, crew, { type: 'ping', actor_id: userId, ping_id: id });
          return readPing(tx.db, userId, id);
        }),
      ),

      handle(listPings, ({ caller: { userId }, query }) => {
        const senders = sql`${friendIdsOf(userId)} union all select ${userId}`;
        const pings = currentPings(context.db, userId).where(isAmong('sender_id', senders));
        return fetchPage(pings, query, byTime('pings', 'desc'));
      }),

      handle(answerPing, ({ caller: { userId }, params: { pingId }, body: { answer }, write }) =>
        write(async (tx) => {
          const { sender_id, answers } = await readPing(tx.db, userId, pingId);
          if (sender_id === userId) throw forbidden("You can't answer your own ping.");
          await tx.db
            .insertInto('ping_answers')
            .values({ ping_id: pingId, user_id: userId, answer })
            .onConflict((taken) => taken.columns(['ping_id', 'user_id']).doUpdateSet({ answer }))
            .execute();
          const subject = { type: 'ping_answer', actor_id: userId, ping_id: pingId } as const;
          if (answers.length === 0) await notifyGently(context, tx, sender_id, subject);
          else refreshInboxes(context, tx, [sender_id], subject.type);
          return readPing(tx.db, userId, pingId);
        }),
      ),

      handle(mutePings, ({ caller, params, write }) =>
        write(async (tx) => {
          await sql`
            insert into ping_mutes select ${caller.userId}, ${params.userId}
            where ${areFriends(caller.userId, params.userId)}
            on conflict do nothing
          `.execute(tx.db);
        }),
      ),

      handle(unmutePings, ({ caller, params, write }) =>
        write(async (tx) => {
          await tx.db
            .deleteFrom('ping_mutes')
            .where((eb) => eb.and({ user_id: caller.userId, muted_id: params.userId }))
            .execute();
        }),
      ),
    ],

    sweep: () =>
      context.db.deleteFrom('pings').where('created_at', '<', fromNow(clock, -KEEP_MS)).execute(),
  };
}
