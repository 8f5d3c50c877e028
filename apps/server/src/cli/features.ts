import { accountDataFeature } from '../features/account-data/feature.ts';
import { accountsFeature } from '../features/accounts/feature.ts';
import { blocksFeature } from '../features/blocks/feature.ts';
import type { Context } from '../features/context.ts';
import { cruisesFeature } from '../features/cruises/feature.ts';
import type { Feature } from '../features/feature.ts';
import { feedFeature } from '../features/feed/feature.ts';
import { friendsFeature } from '../features/friends/feature.ts';
import { mapConfig, mapFeature } from '../features/map/feature.ts';
import { meetsFeature } from '../features/meets/feature.ts';
import { moderationFeature } from '../features/moderation/feature.ts';
import { noticesFeature } from '../features/notices/feature.ts';
import { pingsFeature } from '../features/pings/feature.ts';
import { placesFeature } from '../features/places/feature.ts';
import { Places } from '../features/places/places.ts';
import { presenceFeature } from '../features/presence/feature.ts';
import { LiveDrivers } from '../features/presence/live-drivers.ts';
import { profilesFeature } from '../features/profiles/feature.ts';
import { linksFeature } from '../features/profiles/links.ts';
import { routesFeature } from '../features/routes/feature.ts';
import { searchFeature } from '../features/search/feature.ts';
import { systemFeature } from '../features/system/feature.ts';
import { zonesFeature } from '../features/zones/feature.ts';
import { bundledRegion } from '../geo/bundled.ts';
import { regionsFolder } from '../geo/install.ts';
import { Regions } from '../geo/regions.ts';
import { topic } from '../services/bus.ts';
import type { Job } from '../services/jobs.ts';
import { deleteOldMail, inboxFolder } from '../services/mail.ts';
import type { Settings } from './settings.ts';

/** One process runs the sweep, and all must look for new regions. */
const regionsDue = topic<object>('regions.due');

export async function createFeatures(
  context: Context,
  settings: Settings,
  demo: boolean,
): Promise<Feature[]> {
  const bundled = await bundledRegion(console.log);
  // Simulated drivers stay in the bundled region, whatever others are added.
  const regions = new Regions(
    bundled,
    regionsFolder(settings.DATA_DIR),
    demo ? bundled : undefined,
  );
  await regions.refresh();
  context.bus.subscribe(regionsDue, () => regions.refresh());
  const live = new LiveDrivers(context);
  const places = new Places(context, regions);
  return [
    { sweep: () => context.bus.publish(regionsDue, {}), stop: () => regions.close() },
    { sweep: () => deleteOldMail(inboxFolder(settings.DATA_DIR)) },
    systemFeature(context, () => ({
      public_url: context.publicUrl,
      demo,
      local_inbox: !settings.SMTP_URL,
      terms_url: settings.TERMS_URL ?? null,
      privacy_url: settings.PRIVACY_URL ?? null,
      sentry_dsn: settings.SENTRY_DSN ?? null,
      map: mapConfig(regions.home, settings.MAP_STYLE_URL, settings.MAP_STYLE_URL_LIGHT),
    })),
    accountsFeature(context),
    profilesFeature(context),
    linksFeature(context, {
      appleAppId: settings.APPLE_APP_ID,
      androidPackage: settings.ANDROID_PACKAGE,
      androidFingerprints: settings.ANDROID_CERT_SHA256?.split(/\s*,\s*/),
    }),
    friendsFeature(context, live),
    blocksFeature(context),
    zonesFeature(context),
    moderationFeature(context),
    accountDataFeature(context),
    pingsFeature(context),
    presenceFeature(context, live),
    mapFeature(regions),
    placesFeature(places),
    routesFeature(context, regions),
    meetsFeature(context),
    cruisesFeature(context, live),
    noticesFeature(context),
    feedFeature(context),
    searchFeature(context, places),
  ];
}

export function sweepJob(features: Feature[]): Job<object> {
  return {
    name: 'sweep',
    schedule: '* * * * *',
    retries: 0,
    async run() {
      const results = await Promise.allSettled(features.map(async (each) => each.sweep?.()));
      for (const result of results) if (result.status === 'rejected') throw result.reason;
    },
  };
}
