import {
  exportGpx,
  getRoute,
  getRoutePage,
  importGpx,
  listRoutes,
  planRoute,
} from '@car-meet-map/contract/routes';
import { MINUTE } from '@car-meet-map/contract/time';
import type { Regions } from '../../geo/regions.ts';
import { joinLegs } from '../../geo/routing/plan.ts';
import { Planner } from '../../geo/routing/planner.ts';
import type { Limit } from '../../services/limits.ts';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { writeGpx } from './gpx.ts';
import { stopsFromGpx } from './import-gpx.ts';
import { readRoute, routesIn } from './read.ts';
import { routePage } from './share-page.ts';
import { routeWriteEndpoints } from './write.ts';

/** Following a track takes up to some hundreds of plans. */
const IMPORTS: Limit = {
  name: 'GPX imports',
  max: 120,
  windowMs: 10 * MINUTE,
  refusal: 'You have imported a lot of files.',
};

export function routesFeature(context: Context, regions: Regions): Feature {
  const { db, transact, limits } = context;
  const planner = new Planner(regions);
  return {
    endpoints: [
      handle(planRoute, async ({ body }) => joinLegs(await planner.legs(body))),

      handle(listRoutes, ({ caller, query }) =>
        routesIn(db, caller.userId, query.scope ?? 'community', query),
      ),

      handle(getRoute, ({ caller, params }) => readRoute(db, caller.userId, params.routeId)),

      handle(getRoutePage, ({ params }) => routePage(context, params.routeId)),

      handle(exportGpx, async ({ caller, params }) => ({
        body: writeGpx(await readRoute(db, caller.userId, params.routeId)),
        headers: { 'content-disposition': 'attachment; filename="route.gpx"' },
      })),

      handle(importGpx, async ({ caller, body }) => {
        await transact((tx) => limits.spend(tx, IMPORTS, caller.userId));
        return stopsFromGpx(planner, body);
      }),

      ...routeWriteEndpoints(context, planner),
    ],
  };
}
