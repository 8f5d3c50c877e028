import { accountsFeature } from '../features/accounts/feature.ts';
import type { Context } from '../features/context.ts';
import type { Feature } from '../features/feature.ts';
import { friendsFeature } from '../features/friends/feature.ts';
import { presenceFeature } from '../features/presence/feature.ts';
import { LiveDrivers } from '../features/presence/live-drivers.ts';
import { profilesFeature } from '../features/profiles/feature.ts';
import { routesFeature } from '../features/routes/feature.ts';
import { systemFeature } from '../features/system/feature.ts';
import type { Settings } from './settings.ts';
import { wireGeo } from './wiring/geo.ts';
import { wireMeets } from './wiring/meets.ts';
import { wireSafety } from './wiring/safety.ts';
import { wireSocial } from './wiring/social.ts';

export async function createFeatures(
  context: Context,
  settings: Settings,
  demo: boolean,
): Promise<Feature[]> {
  const geo = await wireGeo(context, settings);
  const live = new LiveDrivers(context);
  return [
    systemFeature(context, () => ({
      public_url: context.publicUrl,
      demo,
      local_inbox: !settings.SMTP_URL,
      map: geo.mapConfig(),
    })),
    accountsFeature(context),
    profilesFeature(context),
    friendsFeature(context, live),
    presenceFeature(context, live),
    ...geo.features,
    routesFeature(context, geo.regions),
    ...wireMeets(context, settings),
    ...wireSocial(context, settings),
    ...wireSafety(context, settings),
  ];
}
