import {
  getCruise,
  getCruiseDrive,
  getCruisePage,
  listCruises,
  pauseInCruise,
  unwatchCruise,
  watchCruise,
} from '@car-meet-map/contract/cruises';
import { notFound } from '@car-meet-map/contract/errors';
import { sql } from 'kysely';
import { byTime, fetchPage } from '../../db/paging.ts';
import { isUnderWay } from '../../policy/cruises.ts';
import type { Context } from '../context.ts';
import { handle, onMessage, type Feature } from '../feature.ts';
import type { LiveDrivers } from '../presence/live-drivers.ts';
import { sharePage } from '../share-page.ts';
import { endCruises } from './changes.ts';
import { drivingEndpoints } from './driving.ts';
import { cruiseEntryEndpoints } from './entry.ts';
import { cruisesOf, readCruise } from './read.ts';
import { CruiseRooms } from './rooms.ts';

export function cruisesFeature(context: Context, live: LiveDrivers): Feature {
  const { db, clock, transact, publicUrl } = context;
  const rooms = new CruiseRooms(context, live);
  return {
    endpoints: [
      handle(listCruises, ({ caller, query }) =>
        fetchPage(cruisesOf(db, caller.userId, clock.now()), query, byTime('cruises', 'desc')),
      ),

      handle(getCruise, ({ caller, params }) =>
        readCruise(db, caller.userId, params.cruiseId, clock.now()),
      ),

      handle(getCruiseDrive, async ({ caller, params }) => {
        const cruise = await cruisesOf(db, caller.userId, clock.now())
          .select('drive')
          .where('cruises.id', '=', params.cruiseId)
          .executeTakeFirst();
        if (!cruise) throw notFound('cruise');
        return cruise.drive;
      }),

      // The code is never looked up here, so the page cannot be used to guess one.
      handle(getCruisePage, ({ params: { code } }) =>
        sharePage(publicUrl, {
          path: `/c/${code}`,
          found: true,
          indexed: false,
          title: 'You are invited to a cruise',
          description: 'Open the app to join. Nobody sees where you are until you go live.',
        }),
      ),

      ...cruiseEntryEndpoints(context),
      ...drivingEndpoints(context),
    ],

    messages: [
      onMessage(watchCruise, (connection, { cruise_id }) => rooms.subscribe(connection, cruise_id)),
      onMessage(unwatchCruise, (connection) => rooms.unsubscribe(connection)),
      onMessage(pauseInCruise, (connection) => rooms.pause(connection)),
    ],

    sweep: () => transact((tx) => endCruises(context, tx, sql`not ${isUnderWay(clock.now())}`)),

    stop: () => rooms.stop(),
  };
}
