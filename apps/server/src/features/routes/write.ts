import { isDeepStrictEqual } from 'node:util';
import { forbidden } from '@car-meet-map/contract/errors';
import {
  createRoute,
  deleteRoute,
  rateRoute,
  replanRoute,
  updateRoute,
  type Plan,
  type PlanInput,
  type Route,
} from '@car-meet-map/contract/routes';
import type { Insertable, Updateable } from 'kysely';
import { wordsOf } from '../../db/conditions.ts';
import type { Schema } from '../../db/schema.ts';
import type { Tx } from '../../db/transaction.ts';
import { joinLegs } from '../../geo/routing/plan.ts';
import { isUnroutable, type Planner } from '../../geo/routing/planner.ts';
import type { Context } from '../context.ts';
import { handle, type EndpointHandler, type Sendable } from '../feature.ts';
import { recordActivity } from '../feed/record.ts';
import { readRoute } from './read.ts';

type PlanColumns = Pick<Insertable<Schema['routes']>, keyof Plan | keyof PlanInput>;

/** The stops are always written with their plan, so that racing edits cannot mix the two. */
function columnsOf({ stops, avoid_motorways = false }: PlanInput, plan?: Plan): PlanColumns {
  return {
    stops: JSON.stringify(stops),
    avoid_motorways,
    path: plan ? JSON.stringify(plan.path) : null,
    turns: plan ? JSON.stringify(plan.turns) : null,
    distance_m: plan?.distance_m ?? null,
    duration_s: plan?.duration_s ?? null,
    climb_m: plan?.climb_m ?? null,
    elevation_m: plan?.elevation_m ?? null,
  };
}

const courseOf = ({ stops, avoid_motorways }: PlanInput): unknown => [
  avoid_motorways,
  stops.map(({ lat, lng, heading }) => [lat, lng, heading]),
];

export function routeWriteEndpoints(context: Context, planner: Planner): EndpointHandler[] {
  const { db, clock, log } = context;

  /** A route that cannot be planned is still saved, with no invented path. */
  async function planIfPossible(input: PlanInput): Promise<PlanColumns> {
    try {
      return columnsOf(input, joinLegs(await planner.legs(input)));
    } catch (err) {
      if (!isUnroutable(err)) log.error({ err }, 'a route was not planned');
      return columnsOf(input);
    }
  }

  async function ownRoute(userId: string, routeId: string): Promise<Sendable<Route>> {
    const route = await readRoute(db, userId, routeId);
    if (route.author_id !== userId) throw forbidden('Only its author can change a route.');
    return route;
  }

  async function change(
    tx: Tx,
    { id, author_id }: Sendable<Route>,
    changes: Updateable<Schema['routes']>,
  ): Promise<Sendable<Route>> {
    await tx.db.updateTable('routes').set(changes).where('id', '=', id).execute();
    return readRoute(tx.db, author_id, id);
  }

  return [
    handle(createRoute, async ({ caller: { userId }, body, write }) => {
      const row = {
        ...body,
        ...(await planIfPossible(body)),
        words: wordsOf(body.title),
        author_id: userId,
        created_at: clock.now(),
      };
      return write(async (tx) => {
        const { id } = await tx.db
          .insertInto('routes')
          .values(row)
          .returning('id')
          .executeTakeFirstOrThrow();
        await recordActivity(context, tx, { kind: 'route_posted', actor_id: userId, route_id: id });
        return readRoute(tx.db, userId, id);
      });
    }),

    handle(updateRoute, async ({ caller, params, body, write }) => {
      const route = await ownRoute(caller.userId, params.routeId);
      const {
        title = route.title,
        visibility,
        stops = route.stops,
        avoid_motorways = route.avoid_motorways,
      } = body;
      const input = { stops, avoid_motorways };
      const planned = isDeepStrictEqual(courseOf(input), courseOf(route))
        ? body.stops && columnsOf(input, route.path ? (route as Plan) : undefined)
        : await planIfPossible(input);
      return write((tx) =>
        change(tx, route, { title, words: wordsOf(title), visibility, ...planned }),
      );
    }),

    handle(replanRoute, async ({ caller, params, write }) => {
      const route = await ownRoute(caller.userId, params.routeId);
      const plan = joinLegs(await planner.legs(route));
      return write((tx) => change(tx, route, columnsOf(route, plan)));
    }),

    handle(deleteRoute, async ({ caller, params, write }) => {
      const { id } = await ownRoute(caller.userId, params.routeId);
      await write((tx) => tx.db.deleteFrom('routes').where('id', '=', id).execute());
    }),

    handle(rateRoute, ({ caller: { userId }, params: { routeId }, body: { stars }, write }) =>
      write(async (tx) => {
        await tx.db
          .selectFrom('routes')
          .select('id')
          .where('id', '=', routeId)
          .forKeyShare()
          .execute();
        const route = await readRoute(tx.db, userId, routeId);
        if (route.author_id === userId) throw forbidden("You can't rate your own route.");
        await tx.db
          .insertInto('ratings')
          .values({ route_id: routeId, user_id: userId, stars })
          .onConflict((conflict) =>
            conflict.columns(['route_id', 'user_id']).doUpdateSet({ stars }),
          )
          .execute();
        return readRoute(tx.db, userId, routeId);
      }),
    ),
  ];
}
