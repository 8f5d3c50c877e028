import { rsvpsChannel } from '@car-meet-map/contract/meets';
import type { ChannelMessage } from '@car-meet-map/contract/socket';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import { canSeeDriver } from '../../policy/drivers.ts';
import { canSeeMeet } from '../../policy/meets.ts';
import { topic } from '../../services/bus.ts';
import type { Context } from '../context.ts';
import { driversChanged, tellUsers } from '../events.ts';
import type { Connection } from '../feature.ts';
import { requireMeet } from './read.ts';

/** A stack of screens holds a few meets. Beyond this, the oldest subscription ends. */
const MAX_SUBSCRIPTIONS_PER_SOCKET = 40;

interface MeetNews {
  meetId: string;
  /** Without one, access is only checked again. */
  message?: ChannelMessage;
  /** Whose doing it is: nobody with a block between them hears of it. */
  authorId?: string;
}

const meetNews = topic<MeetNews>('meets.news');

export function tellRoom({ bus }: Context, tx: Tx, news: MeetNews): void {
  tx.afterCommit(() => bus.publish(meetNews, news));
}

export function announceMeetChange(
  context: Context,
  tx: Tx,
  meetId: string,
  onlyTo?: string,
): void {
  const message = rsvpsChannel.message({ event: 'CHANGED', meet_id: meetId });
  if (onlyTo) tellUsers(context, tx, [onlyTo], message);
  else tellRoom(context, tx, { meetId, message });
}

interface Subscription {
  connection: Connection;
  channel: string;
  meetId: string;
}

/** The sockets that have a meet open. The policy is asked afresh for every piece of news. */
export class MeetRooms {
  readonly #context: Context;
  readonly #byMeet = new Map<string, Set<Subscription>>();
  readonly #bySocket = new Map<Connection, Set<Subscription>>();

  constructor(context: Context) {
    this.#context = context;
    context.bus.subscribe(meetNews, (news) => this.#deliver(news));
    context.bus.subscribe(driversChanged, ({ userIds }) => this.#recheck(userIds));
  }

  async subscribe(wanted: Subscription): Promise<void> {
    const { connection, meetId } = wanted;
    await requireMeet(this.#context.db, connection.userId, meetId);
    this.unsubscribe(wanted);

    const isFirst = !this.#bySocket.has(connection);
    const own = (this.#bySocket.get(connection) ?? new Set()).add(wanted);
    this.#bySocket.set(connection, own);
    this.#byMeet.set(meetId, (this.#byMeet.get(meetId) ?? new Set()).add(wanted));
    const [oldest = wanted] = own;
    if (own.size > MAX_SUBSCRIPTIONS_PER_SOCKET) this.#end(oldest);
    if (!isFirst) return;
    connection.onClose(() => {
      for (const subscription of own) this.#end(subscription);
      this.#bySocket.delete(connection);
    });
  }

  unsubscribe({ connection, channel, meetId }: Subscription): void {
    for (const held of this.#bySocket.get(connection) ?? []) {
      if (held.channel === channel && held.meetId === meetId) this.#end(held);
    }
  }

  #end(subscription: Subscription): void {
    this.#bySocket.get(subscription.connection)?.delete(subscription);
    const room = this.#byMeet.get(subscription.meetId);
    room?.delete(subscription);
    if (room?.size === 0) this.#byMeet.delete(subscription.meetId);
  }

  async #recheck(userIds: string[]): Promise<void> {
    const meetIds = new Set<string>();
    for (const [{ userId }, own] of this.#bySocket) {
      if (userIds.includes(userId)) for (const { meetId } of own) meetIds.add(meetId);
    }
    for (const meetId of meetIds) await this.#deliver({ meetId });
  }

  async #deliver({ meetId, message, authorId }: MeetNews): Promise<void> {
    const room = [...(this.#byMeet.get(meetId) ?? [])];
    if (room.length === 0) return;
    const userIds = [...new Set(room.map(({ connection }) => connection.userId))];
    const viewer = sql.ref<string>('viewers.id');
    const { rows } = await sql<{ id: string; sees_author: boolean }>`
      select viewers.id, exists (
        select from users where users.id = ${authorId ?? null} and ${canSeeDriver(viewer)}
      ) as sees_author
      from unnest(${userIds}::uuid[]) as viewers (id), meets
      where meets.id = ${meetId} and ${canSeeMeet(viewer)}
    `.execute(this.#context.db);
    const hears = new Map(rows.map(({ id, sees_author }) => [id, !authorId || sees_author]));

    const frame = JSON.stringify(message);
    for (const subscription of room) {
      const { connection, channel } = subscription;
      if (!this.#byMeet.get(meetId)?.has(subscription)) continue;
      if (!hears.has(connection.userId)) {
        this.#end(subscription);
        connection.sendFrame(JSON.stringify({ channel, event: 'GONE', meet_id: meetId }));
      } else if (message?.channel === channel && hears.get(connection.userId)) {
        connection.sendFrame(frame);
      }
    }
  }
}
