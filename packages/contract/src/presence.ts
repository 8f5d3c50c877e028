import { number, object, tuple, type InferType } from 'yup';
import { coordinates } from './fields.ts';
import type { BBox, LatLng } from './geometry.ts';
import { channel, clientMessage, type ClientMessage } from './socket.ts';
import { MINUTE, SECOND } from './time.ts';
import type { UserCard } from './users.ts';
import type { VehicleType } from './vehicles.ts';

/** The phone sends a position this often, sooner after moving, and never above the top rate. */
export const POSITION_INTERVAL_MS = 5 * SECOND;
export const POSITION_DISTANCE_M = 25;
export const MIN_POSITION_INTERVAL_MS = SECOND;
export const HEARTBEAT_INTERVAL_MS = 30 * SECOND;

/** A driver who has been silent this long is offline. */
export const PRESENCE_EXPIRY_MS = 2 * MINUTE;

/** A vaguer fix keeps the driver online and leaves the pin where it is. */
const MAX_ACCURACY_M = 200;

/** A wider box gets friends' pins, and counts for the rest. */
export const MAX_DETAILED_BOX_M = 300_000;

export type PinCard = Omit<UserCard, 'id'>;

export interface Pin extends LatLng, PinCard {
  user_id: string;
  online: boolean;
  updated_at: string;
}

/** Drivers in a wide box who are not my friends, placed to about 10 km. */
export interface PinCount extends LatLng {
  vehicle_type: VehicleType | null;
  count: number;
}

export type PinEvent =
  { event: 'UPDATE'; new: Pin } | { event: 'DELETE'; old: { user_id: string } };

export type PresenceEvent =
  | PinEvent
  /** Replaces the last counts. */
  | { event: 'COUNTS'; counts: PinCount[] }
  /** I went live on another device, so this one no longer is. */
  | { event: 'REPLACED' };

export const presenceChannel = channel<PresenceEvent>('presence');

const BOX = 'The box must be four numbers: west, south, east, north.';
const edge = number().typeError(BOX).min(-1e6, BOX).max(1e6, BOX).required(BOX);

const isWithin = (value: unknown, bound: number): boolean =>
  typeof value === 'number' && Math.abs(value) <= bound;

const box = object({
  bbox: tuple([edge, edge, edge, edge])
    .typeError(BOX)
    .required(BOX)
    .test('upright', 'South must not be above north.', (edges) => !(edges?.[1] > edges?.[3])),
});

export const watchBox: ClientMessage<InferType<typeof box>> = {
  ...clientMessage({ type: 'subscribe', channel: 'presence' }, box),
  isValid(raw): raw is InferType<typeof box> {
    const { bbox } = raw as { bbox?: BBox };
    const isFour = Array.isArray(bbox) && bbox.length === 4;
    return isFour && bbox.every((each) => isWithin(each, 360)) && bbox[1] <= bbox[3];
  },
};

export const unwatchBox = clientMessage({ type: 'unsubscribe', channel: 'presence' }, object({}));

export const goLive = clientMessage({ type: 'live' }, object({}));
export const heartbeat = clientMessage({ type: 'heartbeat' }, object({}));
export const goOffline = clientMessage({ type: 'offline' }, object({}));

/** Takes my pin down until my next position, without saying where I am. I stay online. */
export const conceal = clientMessage({ type: 'conceal' }, object({}));

const fix = object({
  ...coordinates,
  heading: number().typeError('The heading must be a number of degrees.').nullable(),
  accuracy: number().typeError('The accuracy must be a number of metres.').nullable(),
});
export type Fix = InferType<typeof fix>;

export const position: ClientMessage<Fix> = {
  ...clientMessage({ type: 'position' }, fix),
  isValid(raw): raw is Fix {
    const { lat, lng, heading, accuracy } = raw as Record<string, unknown>;
    return (
      isWithin(lat, 90) &&
      isWithin(lng, 180) &&
      isWithin(heading ?? 0, 360) &&
      isWithin(accuracy ?? 0, Number.MAX_VALUE)
    );
  },
};

/** Receivers with no fix report 0, 0 or a negative accuracy. */
export function isUsableFix({ lat, lng, accuracy }: Fix): boolean {
  const metres = accuracy ?? 0;
  return metres >= 0 && metres <= MAX_ACCURACY_M && (lat !== 0 || lng !== 0);
}
