import { number, object, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { coordinates, id, timestamp } from './fields.ts';
import { metresBetween, type LatLng } from './geometry.ts';
import { pageOf } from './paging.ts';

export const MAX_ZONES = 10;
const MIN_ZONE_RADIUS_M = 100;
const MAX_ZONE_RADIUS_M = 5000;

/** The circle that is kept is this many times as wide as the one that was asked for. */
export const ZONE_GROWTH = 2;

export interface Circle extends LatLng {
  radius_m: number;
}

export function zoneAround(zones: readonly Circle[], place: LatLng): Circle | undefined {
  return zones.find((zone) => metresBetween(zone, place) <= zone.radius_m);
}

export function isInAnyZone(zones: readonly Circle[], place: LatLng): boolean {
  return zoneAround(zones, place) !== undefined;
}

/** The circle that is kept, whose centre is not the place that was given. */
export const zone = object({
  id,
  ...coordinates,
  radius_m: number().defined(),
  created_at: timestamp,
});
export type Zone = InferType<typeof zone>;

const RADIUS = `The radius must be from ${MIN_ZONE_RADIUS_M} to ${MAX_ZONE_RADIUS_M} metres.`;

export const addZone = endpoint({
  method: 'POST',
  path: '/me/zones',
  summary: 'Hide my position around a place; only a larger, randomly offset circle is kept',
  access: 'member',
  body: object({
    ...coordinates,
    radius_m: number()
      .typeError(RADIUS)
      .min(MIN_ZONE_RADIUS_M, RADIUS)
      .max(MAX_ZONE_RADIUS_M, RADIUS)
      .required(RADIUS),
  }),
  reply: zone,
});

export const listZones = endpoint({
  method: 'GET',
  path: '/me/zones',
  summary: 'My privacy zones, oldest first',
  access: 'member',
  reply: pageOf(zone),
});

export const deleteZone = endpoint({
  method: 'DELETE',
  path: '/me/zones/{zoneId}',
  summary: 'Remove a privacy zone',
  access: 'member',
});
