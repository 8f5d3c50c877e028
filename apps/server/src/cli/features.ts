import { accountsFeature } from '../features/accounts/feature.ts';
import type { Context } from '../features/context.ts';
import type { Feature } from '../features/feature.ts';
import { friendsFeature } from '../features/friends/feature.ts';
import { mapConfig, mapFeature } from '../features/map/feature.ts';
import { presenceFeature } from '../features/presence/feature.ts';
import { LiveDrivers } from '../features/presence/live-drivers.ts';
import { profilesFeature } from '../features/profiles/feature.ts';
import { systemFeature } from '../features/system/feature.ts';
import { BUNDLED_REGION } from '../geo/region.ts';
import type { Settings } from './settings.ts';

export function createFeatures(context: Context, settings: Settings, demo: boolean): Feature[] {
  const live = new LiveDrivers(context);
  return [
    systemFeature(context, {
      public_url: context.publicUrl,
      demo,
      local_inbox: !settings.SMTP_URL,
      map: mapConfig(BUNDLED_REGION, settings.MAP_STYLE_URL, settings.MAP_STYLE_URL_LIGHT),
    }),
    accountsFeature(context),
    profilesFeature(context),
    friendsFeature(context, live),
    presenceFeature(context, live),
    mapFeature(BUNDLED_REGION),
  ];
}
