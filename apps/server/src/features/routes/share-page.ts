import type { RouteSummary } from '@car-meet-map/contract/routes';
import { isPublicRoute } from '../../policy/routes.ts';
import type { Context } from '../context.ts';
import type { Download, Sendable } from '../feature.ts';
import { markup } from '../markup.ts';
import { routesWhere } from './read.ts';

const STYLE = markup`
  body { margin: 0; min-height: 100dvh; display: grid; place-content: center; padding: 0 24px;
    background: #0B0E13; color: #F2F5F9; font: 18px/1.4 system-ui, sans-serif }
  h1 { margin: 0; font-size: 34px; line-height: 1.15; overflow-wrap: anywhere }
  p { color: #9AA6B6 }
  a { padding: 15px 28px; border-radius: 15px; background: #FFC53D; color: #14110A;
    font-weight: 600; text-align: center; text-decoration: none }`;

function describe({ author, distance_m, rating }: Sendable<RouteSummary>): string {
  return [
    `A cruise route by ${author.username}`,
    distance_m === null ? 'Not routed yet' : `${(distance_m / 1000).toFixed(1)} km`,
    rating.average === null ? 'Not rated' : `Rated ${rating.average.toFixed(1)} of 5`,
  ].join(' · ');
}

/** A friends-only route gets the same page as a missing one, which still leads into the app. */
export async function routePage({ db, publicUrl }: Context, routeId: string): Promise<Download> {
  const route = await routesWhere(db, isPublicRoute)
    .where('routes.id', '=', routeId)
    .executeTakeFirst();
  const title = route?.title ?? 'A cruise route';
  const description = route
    ? describe(route)
    : 'Sign in to see this route, if it is shared with you.';
  const page = markup`<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${title} · Car Meet Map</title>
<meta property="og:site_name" content="Car Meet Map">
<meta property="og:title" content="${title}">
<meta property="og:description" content="${description}">
<meta property="og:url" content="${publicUrl}/r/${routeId}">
<style>${STYLE}</style>
<h1>${title}</h1>
<p>${description}</p>
<a href="/app/r/${routeId}">Open in Car Meet Map</a>
</html>`;
  const headers = { 'content-security-policy': "default-src 'none'; style-src 'unsafe-inline'" };
  return { body: page.text, status: route ? 200 : 404, headers };
}
