import type { RouteSummary } from '@car-meet-map/contract/routes';
import { canSeeRouteSignedOut } from '../../policy/routes.ts';
import type { Context } from '../context.ts';
import type { Download, Sendable } from '../feature.ts';
import { sharePage } from '../share-page.ts';
import { routesWhere } from './read.ts';

function describe({ author, distance_m, rating }: Sendable<RouteSummary>): string {
  return [
    `A cruise route by ${author.username}`,
    distance_m === null ? 'Not routed yet' : `${(distance_m / 1000).toFixed(1)} km`,
    rating.average === null ? 'Not rated' : `Rated ${rating.average.toFixed(1)} of 5`,
  ].join(' · ');
}

/** A friends-only route gets the same page as a missing one, which still leads into the app. */
export async function routePage({ db, publicUrl }: Context, routeId: string): Promise<Download> {
  const route = await routesWhere(db, canSeeRouteSignedOut)
    .where('routes.id', '=', routeId)
    .executeTakeFirst();
  return sharePage(publicUrl, {
    path: `/r/${routeId}`,
    found: route !== undefined,
    title: route?.title ?? 'A cruise route',
    description: route ? describe(route) : 'Sign in to see this route, if it is shared with you.',
  });
}
