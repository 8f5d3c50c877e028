import type { Audience } from '../../policy/audience.ts';
import type { Connection } from '../feature.ts';
import { areaOfDriver } from './exchange/areas.ts';
import type { LiveDrivers } from './live-drivers.ts';
import { PinFeed, type PinScope } from './pin-feed.ts';
import { JsonPinWriter } from './pin-writers.ts';

/** Some drivers, wherever they are, and the rule by which a viewer sees each. */
export interface Group {
  userIds: readonly string[];
  shows(userId: string, audience: Audience): boolean;
}

export const NO_GROUP: Group = { userIds: [], shows: () => false };

/** One socket's view of a group's pins, on a channel of its own. */
export class GroupViewer {
  readonly #live: LiveDrivers;
  readonly #connection: Connection;
  readonly #feed: PinFeed;
  #scope: PinScope;
  #release?: () => void;

  constructor(live: LiveDrivers, connection: Connection, channel: string) {
    this.#live = live;
    this.#connection = connection;
    this.#feed = new PinFeed(new JsonPinWriter(connection, channel));
    this.#scope = this.#scopeOf(NO_GROUP);
  }

  /** End with `NO_GROUP`, so that other processes stop sending these pins. */
  watch(group: Group): void {
    const releaseLast = this.#release;
    this.#release = this.#live.watchElsewhere(() => group.userIds.map(areaOfDriver));
    releaseLast?.();
    this.#scope = this.#scopeOf(group);
  }

  update(now: number): void {
    if (!this.#connection.congested) this.#feed.update(this.#scope, this.#live.board.revision, now);
  }

  #scopeOf({ userIds, shows }: Group): PinScope {
    return {
      includes: (pin) => shows(pin.userId, pin.audience),
      visitChanged: (since, visitor) => {
        for (const userId of userIds) {
          const pin = this.#live.pinOf(userId);
          if (pin && pin.revision > since) visitor(pin);
        }
      },
    };
  }
}
