/** Offline packs. The legacy manager, because the newer one fetches only Mapbox's own tiles. */
import type { MapPack } from '@car-meet-map/client/map-pack';
import { SECOND } from '@car-meet-map/contract/time';
import { offlineManagerLegacy as packs } from '@rnmapbox/maps';
import { drawnStyle, MAPBOX_TOKEN } from './mapbox-setup';
import type { MapStyle } from './types';

const POLL_MS = SECOND / 2;

/** Mapbox retries without end, and says nothing. */
const GIVE_UP_AFTER_MS = 30 * SECOND;

export const canSaveMaps = (_style: MapStyle): boolean => Boolean(MAPBOX_TOKEN);

type Counts = Record<
  'requiredResourceCount' | 'completedResourceCount' | 'completedTileCount',
  number
>;

/** `percentage` is rounded up. And at first only the style is known to be needed, which is no map. */
const isComplete = (status: Counts): boolean =>
  status.completedResourceCount >= status.requiredResourceCount && status.completedTileCount > 0;

/** False once the area has changed, as it does when a route is edited. */
export async function isMapSaved(name: string, { box }: MapPack): Promise<boolean> {
  const pack = await packs.getPack(name);
  return pack?.metadata.box === box.join() && isComplete(await pack.status());
}

/** Replaces a map of the same name. What a failed attempt fetched stays in Mapbox's own cache. */
export async function saveMap(
  name: string,
  style: MapStyle,
  { box, maxZoom }: MapPack,
  onProgress: (share: number) => void,
): Promise<void> {
  const [west, south, east, north] = box;
  await packs.deletePack(name);
  await packs.createPack({
    name,
    metadata: { box: box.join() },
    styleURL: drawnStyle(style),
    bounds: [
      [east, north],
      [west, south],
    ],
    minZoom: 0,
    maxZoom,
  });

  let [fetched, fetchedAt] = [0, Date.now()];
  while (Date.now() - fetchedAt < GIVE_UP_AFTER_MS) {
    await new Promise((resolve) => setTimeout(resolve, POLL_MS));
    const status = await (await packs.getPack(name))?.status();
    if (!status) break;
    if (isComplete(status)) return;
    onProgress(status.percentage / 100);
    if (status.completedResourceCount > fetched) {
      [fetched, fetchedAt] = [status.completedResourceCount, Date.now()];
    }
  }
  await packs.deletePack(name);
  throw new Error('The download stalled.');
}

export async function removeMap(name: string): Promise<void> {
  if (MAPBOX_TOKEN) await packs.deletePack(name);
}

/** The tiles that were merely viewed go too: they say where their owner has been. */
export async function forgetMaps(): Promise<void> {
  if (MAPBOX_TOKEN) await packs.resetDatabase();
}
