/** Who may see a driver's live pin, in a form that the map can hold in memory and ask cheaply. */
import type { LatLng } from '@car-meet-map/contract/geometry';
import type { Visibility } from '@car-meet-map/contract/users';
import { isInAnyZone, type Circle } from '@car-meet-map/contract/zones';
import { sql, type RawBuilder } from 'kysely';
import { isNotSuspended } from './drivers.ts';

export interface AudienceFacts {
  visibility: Visibility;
  friends: string[];
  blocked: string[];
  zones: Circle[];
}

/** The facts about the `users` row in scope. */
export const audienceFacts: RawBuilder<AudienceFacts> = sql`json_build_object(
  'visibility', case when ${isNotSuspended()} then users.visibility else 'hidden' end,
  'friends', array(select friend_id from friends where user_id = users.id),
  'blocked', array(
    select blocked_id from blocks where blocker_id = users.id
    union all
    select blocker_id from blocks where blocked_id = users.id
  ),
  'zones', array(
    select json_build_object('lat', lat, 'lng', lng, 'radius_m', radius_m)
    from privacy_zones where user_id = users.id
  )
)`;

export class Audience {
  /** Stands in until the facts are known. */
  static readonly NOBODY = new Audience({
    visibility: 'hidden',
    friends: [],
    blocked: [],
    zones: [],
  });

  readonly hidden: boolean;
  /** Those who may know that the driver is online. */
  readonly friends: ReadonlySet<string>;
  readonly #everyone: boolean;
  readonly #blocked: ReadonlySet<string>;
  readonly #zones: Circle[];

  constructor({ visibility, friends, blocked, zones }: AudienceFacts) {
    this.hidden = visibility === 'hidden';
    this.#everyone = visibility === 'everyone';
    this.#blocked = new Set(blocked);
    this.friends = new Set(this.hidden ? [] : friends.filter((id) => !this.#blocked.has(id)));
    this.#zones = zones;
  }

  includes(viewerId: string): boolean {
    if (!this.#everyone) return this.friends.has(viewerId);
    return this.#blocked.size === 0 || !this.#blocked.has(viewerId);
  }

  /** Whether the driver could choose to be seen by this viewer, as inside a cruise. */
  mayWidenTo(viewerId: string): boolean {
    return !this.hidden && !this.#blocked.has(viewerId);
  }

  /** Whether a position here may be shown to anyone, or stored. */
  allowsPlace(place: LatLng): boolean {
    return !this.hidden && !isInAnyZone(this.#zones, place);
  }
}
