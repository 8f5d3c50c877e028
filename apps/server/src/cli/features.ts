import { accountsFeature } from '../features/accounts/feature.ts';
import { blocksFeature } from '../features/blocks/feature.ts';
import type { Context } from '../features/context.ts';
import type { Feature } from '../features/feature.ts';
import { friendsFeature } from '../features/friends/feature.ts';
import { mapConfig, mapFeature } from '../features/map/feature.ts';
import { placesFeature } from '../features/places/feature.ts';
import { presenceFeature } from '../features/presence/feature.ts';
import { LiveDrivers } from '../features/presence/live-drivers.ts';
import { profilesFeature } from '../features/profiles/feature.ts';
import { routesFeature } from '../features/routes/feature.ts';
import { systemFeature } from '../features/system/feature.ts';
import { zonesFeature } from '../features/zones/feature.ts';
import { bundledRegion } from '../geo/bundled.ts';
import { regionsFolder } from '../geo/install.ts';
import { Regions } from '../geo/regions.ts';
import type { Settings } from './settings.ts';

export async function createFeatures(
  context: Context,
  settings: Settings,
  demo: boolean,
): Promise<Feature[]> {
  const regions = new Regions(await bundledRegion(console.log), regionsFolder(settings.DATA_DIR));
  await regions.refresh();
  const live = new LiveDrivers(context);
  return [
    { sweep: () => regions.refresh(), stop: () => regions.close() },
    systemFeature(context, () => ({
      public_url: context.publicUrl,
      demo,
      local_inbox: !settings.SMTP_URL,
      terms_url: settings.TERMS_URL ?? null,
      privacy_url: settings.PRIVACY_URL ?? null,
      map: mapConfig(regions.home, settings.MAP_STYLE_URL, settings.MAP_STYLE_URL_LIGHT),
    })),
    accountsFeature(context),
    profilesFeature(context),
    friendsFeature(context, live),
    blocksFeature(context),
    zonesFeature(context),
    presenceFeature(context, live),
    mapFeature(regions),
    placesFeature(context, regions),
    routesFeature(context, regions),
  ];
}
