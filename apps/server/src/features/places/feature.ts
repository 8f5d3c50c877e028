import { setTimeout as sleep } from 'node:timers/promises';
import { reversePlace, searchPlaces } from '@car-meet-map/contract/places';
import { SECOND } from '@car-meet-map/contract/time';
import type { Regions } from '../../geo/regions.ts';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { loadPlaces } from './loader.ts';
import { findPlaces, nameSpot } from './search.ts';

/** A search waits this long for a new region's places, then makes do with the others'. */
const WAIT_FOR_LOADING_MS = 10 * SECOND;

export function placesFeature({ db, log }: Context, regions: Regions): Feature {
  const stopping = new AbortController();
  let loadedFor = '';
  let loading: Promise<unknown> = Promise.resolve();
  let worthWaiting = loading;

  function keepLoaded(): Promise<unknown> {
    const installed = regions
      .list()
      .map(({ id }) => id)
      .join();
    if (installed !== loadedFor) {
      loadedFor = installed;
      loading = loading
        .then(() => loadPlaces(db, regions, stopping.signal))
        .catch((err: unknown) => {
          loadedFor = '';
          log.error({ err }, 'places were not loaded');
        });
      worthWaiting = Promise.race([loading, sleep(WAIT_FOR_LOADING_MS, undefined, { ref: false })]);
    }
    return worthWaiting;
  }

  return {
    endpoints: [
      handle(searchPlaces, async ({ query: { q, lat, lng } }) => {
        await keepLoaded();
        const near = lat === undefined || lng === undefined ? regions.home.centre : { lat, lng };
        return { results: await findPlaces(db, q, near) };
      }),

      handle(reversePlace, async ({ query }) => {
        await keepLoaded();
        return { results: await nameSpot(db, query) };
      }),
    ],

    sweep: async () => void keepLoaded(),

    async stop() {
      stopping.abort();
      await loading;
    },
  };
}
