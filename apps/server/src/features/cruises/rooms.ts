import { setTimeout as sleep } from 'node:timers/promises';
import { cruiseChannel } from '@car-meet-map/contract/cruises';
import { notFound } from '@car-meet-map/contract/errors';
import { SECOND } from '@car-meet-map/contract/time';
import { Mutex } from 'async-mutex';
import { sql } from 'kysely';
import type { Tx } from '../../db/transaction.ts';
import { canSeeMemberPin, showsPinInCruise } from '../../policy/cruises.ts';
import { revocationLink, topic } from '../../services/bus.ts';
import type { Context } from '../context.ts';
import { driversChanged } from '../events.ts';
import type { Connection } from '../feature.ts';
import { GroupViewer, NO_GROUP } from '../presence/group-viewer.ts';
import type { LiveDrivers } from '../presence/live-drivers.ts';
import { Ticker, type Watcher } from '../presence/ticker.ts';
import { cruisesOf, membersOf } from './read.ts';

const RETRY_AFTER_MS = SECOND;

const cruiseChanged = topic<{ cruiseId: string }>('cruises.changed');
const memberPaused = topic<{ cruiseId: string; userId: string }>('cruises.paused');

export function announceCruiseChange({ bus }: Context, tx: Tx, cruiseId: string): void {
  bus.revoke(tx, cruiseChanged, { cruiseId });
}

interface Room {
  cruiseId: string;
  endsAt: number;
  seats: Set<Seat>;
  /** Each member's `show_to_members`, by id. */
  members: ReadonlyMap<string, boolean>;
  /** One load at a time, so that an old answer never follows a newer one. */
  loading: Mutex;
}

/** One socket's place. It outlives a room, so that the last room's pins are taken down. */
interface Seat extends Watcher {
  connection: Connection;
  pins: GroupViewer;
  room?: Room;
  /** Set when the cruise changes, and told once per tick. */
  hasNews: boolean;
  /** Telling the others costs a query, so it is done at most once a second. */
  pausedAt: number;
}

function showNoPins({ seats }: Room): void {
  for (const seat of seats) seat.pins.watch(NO_GROUP);
}

/** The sockets on this process that have a cruise open. The database says who is in it. */
export class CruiseRooms {
  readonly #context: Context;
  readonly #live: LiveDrivers;
  readonly #ticker: Ticker;
  readonly #rooms = new Map<string, Room>();
  readonly #seats = new WeakMap<Connection, Seat>();

  constructor(context: Context, live: LiveDrivers) {
    this.#context = context;
    this.#live = live;
    this.#ticker = new Ticker(context.clock);
    context.bus.subscribe(cruiseChanged, ({ cruiseId }) => {
      const room = this.#rooms.get(cruiseId);
      return room && this.#reload(room);
    });
    context.bus.subscribe(driversChanged, ({ userIds }) =>
      Promise.all(
        [...this.#rooms.values()]
          .filter(({ members }) => userIds.some((userId) => members.has(userId)))
          .map((room) => this.#reload(room)),
      ),
    );
    context.bus.subscribe(revocationLink, ({ up }) => {
      for (const room of this.#rooms.values()) {
        showNoPins(room);
        if (up) void this.#reload(room);
      }
    });
    context.bus.subscribe(memberPaused, ({ cruiseId, userId }) =>
      this.#tellOfPause(cruiseId, userId),
    );
  }

  async subscribe(connection: Connection, cruiseId: string): Promise<void> {
    const { db, clock } = this.#context;
    const cruise = await cruisesOf(db, connection.userId, clock.now())
      .where('cruises.id', '=', cruiseId)
      .executeTakeFirst();
    if (!cruise) throw notFound('cruise');

    const isNew = !this.#seats.has(connection);
    const seat = this.#seats.get(connection) ?? this.#newSeat(connection);
    this.#unseat(seat);
    // Taking the pins down first brings every one again, for a client that has forgotten them.
    seat.pins.update(clock.now().getTime());
    const room = this.#rooms.get(cruiseId) ?? {
      cruiseId,
      endsAt: new Date(cruise.ends_at).getTime(),
      seats: new Set(),
      members: new Map(),
      loading: new Mutex(),
    };
    this.#rooms.set(cruiseId, room);
    room.seats.add(seat);
    seat.room = room;
    if (isNew) {
      connection.onClose(() => {
        this.#unseat(seat);
        this.#ticker.remove(seat);
      });
    }
    await this.#reload(room, seat);
  }

  unsubscribe(connection: Connection): void {
    const seat = this.#seats.get(connection);
    if (seat) this.#unseat(seat);
  }

  async pause(connection: Connection): Promise<void> {
    const seat = this.#seats.get(connection);
    const now = this.#context.clock.now().getTime();
    if (!seat?.room || now - seat.pausedAt < SECOND) return;
    seat.pausedAt = now;
    const { cruiseId } = seat.room;
    await this.#context.bus.publish(memberPaused, { cruiseId, userId: connection.userId });
  }

  stop(): void {
    this.#ticker.stop();
  }

  #newSeat(connection: Connection): Seat {
    const seat: Seat = {
      connection,
      pins: new GroupViewer(this.#live, connection, cruiseChannel.name),
      hasNews: false,
      pausedAt: 0,
      update: (now) => {
        const { room } = seat;
        if (room && now >= room.endsAt) this.#turnAway(seat, room);
        else if (room && seat.hasNews) {
          connection.send(cruiseChannel.message({ event: 'CHANGED', cruise_id: room.cruiseId }));
        }
        seat.hasNews = false;
        seat.pins.update(now);
      },
    };
    this.#seats.set(connection, seat);
    this.#ticker.add(seat);
    return seat;
  }

  #unseat(seat: Seat): void {
    const { room } = seat;
    seat.room = undefined;
    seat.pins.watch(NO_GROUP);
    room?.seats.delete(seat);
    if (room?.seats.size === 0) this.#rooms.delete(room.cruiseId);
  }

  #turnAway(seat: Seat, { cruiseId }: Room): void {
    this.#unseat(seat);
    seat.connection.send(cruiseChannel.message({ event: 'GONE', cruise_id: cruiseId }));
  }

  /** For a newcomer's sake, the load is no news to the others. If it fails, no pins are shown. */
  #reload(room: Room, newcomer?: Seat): Promise<void> {
    return room.loading.runExclusive(async () => {
      // A seat that is taken during the query waits for a load of its own.
      const seats = [...room.seats];
      if (seats.length === 0) return;
      try {
        const rows = await membersOf(this.#context.db, room.cruiseId)
          .select(['users.id', 'show_to_members'])
          .execute();
        room.members = new Map(rows.map((row) => [row.id, row.show_to_members]));
        for (const seat of seats) {
          if (seat.room !== room) continue;
          seat.hasNews ||= !newcomer;
          this.#admit(seat, room);
        }
      } catch (err) {
        this.#context.log.error({ err }, "a cruise's members did not load");
        showNoPins(room);
        void sleep(RETRY_AFTER_MS, room, { ref: false }).then((again) => this.#reload(again));
      }
    });
  }

  #admit(seat: Seat, room: Room): void {
    const { members } = room;
    const viewerId = seat.connection.userId;
    if (!members.has(viewerId)) return this.#turnAway(seat, room);
    seat.pins.watch({
      userIds: [...members.keys()],
      shows(userId, audience) {
        const showToMembers = members.get(userId);
        if (showToMembers === undefined || userId === viewerId) return false;
        return showsPinInCruise(audience, showToMembers, viewerId);
      },
    });
  }

  async #tellOfPause(cruiseId: string, userId: string): Promise<void> {
    const room = this.#rooms.get(cruiseId);
    if (!room) return;
    const { rows } = await sql<{ id: string }>`
      select viewers.id from unnest(${[...room.members.keys()]}::uuid[]) as viewers (id),
        cruise_members join users on users.id = cruise_members.user_id
      where cruise_id = ${cruiseId} and users.id = ${userId} and viewers.id <> ${userId}
        and ${canSeeMemberPin(sql.ref('viewers.id'))}
    `.execute(this.#context.db);
    const mayKnow = new Set(rows.map(({ id }) => id));
    const message = cruiseChannel.message({ event: 'PAUSED', user_id: userId });
    for (const { connection } of room.seats) {
      if (mayKnow.has(connection.userId)) connection.send(message);
    }
  }
}
