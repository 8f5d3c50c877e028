import { setTimeout as sleep } from 'node:timers/promises';
import type { LatLng } from '@car-meet-map/contract/geometry';
import type { Place } from '@car-meet-map/contract/places';
import { SECOND } from '@car-meet-map/contract/time';
import type { Regions } from '../../geo/regions.ts';
import type { Context } from '../context.ts';
import { loadPlaces } from './loader.ts';
import { nameSpots } from './names.ts';
import { findPlaces } from './search.ts';

/** A search waits this long for a new region's places, then makes do with the others'. */
const WAIT_FOR_LOADING_MS = 10 * SECOND;

/** The installed regions' places, copied into the database when they are first needed. */
export class Places {
  readonly #context: Context;
  readonly #regions: Regions;
  readonly #stopping = new AbortController();
  #loadedFor = '';
  #loading: Promise<unknown> = Promise.resolve();
  #worthWaiting = this.#loading;

  constructor(context: Context, regions: Regions) {
    this.#context = context;
    this.#regions = regions;
  }

  /** Where a search is centred: where the caller says, or else on the home region. */
  centreOf({ lat, lng }: Partial<LatLng>): LatLng {
    return lat === undefined || lng === undefined ? this.#regions.home.centre : { lat, lng };
  }

  async find(typed: string, near: LatLng): Promise<Place[]> {
    await this.keepLoaded();
    return findPlaces(this.#context.db, typed, near);
  }

  async name(spot: LatLng): Promise<Place | undefined> {
    await this.keepLoaded();
    return (await nameSpots(this.#context.db, [spot]))[0];
  }

  keepLoaded(): Promise<unknown> {
    const installed = this.#regions
      .list()
      .map(({ id }) => id)
      .join();
    if (installed === this.#loadedFor) return this.#worthWaiting;

    this.#loadedFor = installed;
    this.#loading = this.#loading
      .then(() => loadPlaces(this.#context.db, this.#regions, this.#stopping.signal))
      .catch((err: unknown) => {
        this.#loadedFor = '';
        this.#context.log.error({ err }, 'places were not loaded');
      });
    const patience = sleep(WAIT_FOR_LOADING_MS, undefined, { ref: false });
    return (this.#worthWaiting = Promise.race([this.#loading, patience]));
  }

  async stop(): Promise<void> {
    this.#stopping.abort();
    await this.#loading;
  }
}
