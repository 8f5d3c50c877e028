import { addZone, deleteZone, listZones } from '@car-meet-map/contract/zones';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { createZone, removeZone, zonesOf } from './zones.ts';

export function zonesFeature(context: Context): Feature {
  return {
    endpoints: [
      handle(listZones, async ({ caller }) => ({
        items: await zonesOf(context.db, caller.userId),
        next: null,
      })),

      handle(addZone, ({ caller, body, write }) =>
        write((tx) => createZone(context, tx, caller.userId, body)),
      ),

      handle(deleteZone, ({ caller, params, write }) =>
        write((tx) => removeZone(context, tx, caller.userId, params.zoneId)),
      ),
    ],
  };
}
