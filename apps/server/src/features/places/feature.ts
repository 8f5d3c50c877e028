import { reversePlace, searchPlaces } from '@car-meet-map/contract/places';
import { handle, type Feature } from '../feature.ts';
import { timeZoneAt } from './names.ts';
import type { Places } from './places.ts';

export function placesFeature(places: Places): Feature {
  return {
    endpoints: [
      handle(searchPlaces, async ({ query }) => ({
        results: await places.find(query.q, places.centreOf(query)),
      })),

      handle(reversePlace, async ({ query }) => {
        const place = await places.name(query);
        return { results: place ? [place] : [], time_zone: timeZoneAt(query) };
      }),
    ],

    sweep: async () => void places.keepLoaded(),
    stop: () => places.stop(),
  };
}
