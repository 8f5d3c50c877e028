import { metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import {
  POSITION_INTERVAL_MS,
  type Pin,
  type PinCount,
  type PresenceEvent,
} from '@car-meet-map/contract/presence';

/** A longer move is a new place, not a drive, and is not animated. */
const MAX_GLIDE_M = 1000;

/** A bare update names no driver. */
const UNNAMED = { username: '', photo_url: null, vehicle_type: null, simulated: false };

export interface GlidingPin {
  pin: Pin;
  from: LatLng;
  startedAt: number;
  arrivesAt: number;
}

/** Where to draw a pin: on its way from where it was drawn to where the driver last was. */
export function glidePosition(
  { pin, from, startedAt, arrivesAt }: GlidingPin,
  now: number,
): LatLng {
  const share = now >= arrivesAt ? 1 : Math.max(0, now - startedAt) / (arrivesAt - startedAt);
  return {
    lat: pin.lat + (from.lat - pin.lat) * (1 - share),
    lng: pin.lng + (from.lng - pin.lng) * (1 - share),
  };
}

/** Other drivers' pins. They are only ever held in memory. */
export class Pins {
  readonly byUser = new Map<string, GlidingPin>();
  counts: PinCount[] = [];

  apply(message: PresenceEvent, now: number): void {
    if (message.event === 'COUNTS') this.counts = message.counts;
    if (message.event === 'DELETE') this.byUser.delete(message.old.user_id);
    if (message.event !== 'UPDATE') return;
    if (message.new.online === false) this.byUser.delete(message.new.user_id);
    else this.#update(message.new, now);
  }

  clear(): void {
    this.byUser.clear();
    this.counts = [];
  }

  #update(update: Pin, now: number): void {
    const last = this.byUser.get(update.user_id);
    const pin = { ...(last?.pin ?? UNNAMED), ...update };
    const glides =
      last && Math.abs(last.pin.lng - pin.lng) < 180 && metresBetween(last.pin, pin) < MAX_GLIDE_M;
    // Taking as long as the last gap makes the pin arrive just as the next position does.
    const duration = glides ? Math.min(now - last.startedAt, POSITION_INTERVAL_MS) : 0;
    const from = glides ? glidePosition(last, now) : pin;
    this.byUser.set(pin.user_id, { pin, from, startedAt: now, arrivesAt: now + duration });
  }
}
