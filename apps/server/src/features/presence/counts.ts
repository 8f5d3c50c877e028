import { boxWidthDegrees, type BBox } from '@car-meet-map/contract/geometry';
import type { PinCount } from '@car-meet-map/contract/presence';
import type { Pin } from './pin.ts';

const GROUPS_ACROSS = 12;

/** Groups pins by area and vehicle type. Each count sits at their middle, to a tenth of a degree. */
export function countPins(pins: Pin[], box: BBox): PinCount[] {
  const span = Math.max(boxWidthDegrees(box), box[3] - box[1]);
  // A power of two, so that the groups stay the same while the map pans.
  const side = 2 ** Math.ceil(Math.log2(span / GROUPS_ACROSS));

  const groups = Map.groupBy(
    pins,
    ({ lat, lng, card }) =>
      `${Math.floor(lat / side)} ${Math.floor(lng / side)} ${card.vehicle_type}`,
  );
  return Array.from(groups.values(), (group) => ({
    lat: roughMean(group, 'lat'),
    lng: roughMean(group, 'lng'),
    vehicle_type: group[0]?.card.vehicle_type ?? null,
    count: group.length,
  }));
}

function roughMean(pins: Pin[], axis: 'lat' | 'lng'): number {
  const total = pins.reduce((sum, pin) => sum + pin[axis], 0);
  return Math.round((10 * total) / pins.length) / 10;
}
