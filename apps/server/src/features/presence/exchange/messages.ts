/** What processes tell each other about pins. None of it grants anyone a view. */
import type { LatLng } from '@car-meet-map/contract/geometry';
import { topic } from '../../../services/bus.ts';
import type { Area } from './areas.ts';

export interface PinNews {
  /** The process that the driver is live on. */
  from: string;
  userId: string;
  /** Left out when the pin has come down. */
  place?: LatLng & { time: number };
}

export const PINS_WANTED = 'wanted';

/** Asks for the pins now in these areas to be published again, by one process or by all. */
export interface PinsWanted {
  areas: Area[];
  from?: string;
}

/** These drivers went live on a process at these times. Of two claims, the later holds. */
export const driversClaimed = topic<{ by: string; claims: [userId: string, since: number][] }>(
  'drivers.claimed',
);
