import { array, boolean, number, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { coordinates, id, timestamp } from './fields.ts';
import { pageOf, pageQuery } from './paging.ts';
import { line, typed } from './text.ts';
import { userCard } from './users.ts';

export const MIN_STOPS = 2;
export const MAX_STOPS = 25;
export const MAX_TITLE = 80;
export const MAX_STOP_LABEL = 200;
export const ELEVATION_SAMPLES = 100;
export const MAX_GPX_BYTES = 10 * 1024 * 1024;

const stop = object({
  ...coordinates,
  label: line(MAX_STOP_LABEL).nullable(),
  /** The direction of travel, which picks the right side of a divided road. */
  heading: number().typeError('The heading must be a number of degrees.').min(0).max(360),
}).typeError('A stop must have a lat and a lng.');
export type Stop = InferType<typeof stop>;

export const STOP_COUNT_MESSAGE = `A route needs ${MIN_STOPS} to ${MAX_STOPS} stops.`;
const stops = array(stop.required(STOP_COUNT_MESSAGE))
  .typeError(STOP_COUNT_MESSAGE)
  .min(MIN_STOPS, STOP_COUNT_MESSAGE)
  .max(MAX_STOPS, STOP_COUNT_MESSAGE)
  .required(STOP_COUNT_MESSAGE);

const planInput = object({
  stops,
  /** A preference: a motorway is still used where there is no other way. */
  avoid_motorways: boolean().typeError('This must be true or false.'),
});
export type PlanInput = InferType<typeof planInput>;

const VISIBILITY = 'Choose public or friends.';
const visibility = typed((text) => text.trim().toLowerCase())
  .oneOf(['public', 'friends'] as const, VISIBILITY)
  .required(VISIBILITY);

export const routeInput = planInput.shape({
  title: line(MAX_TITLE).required('Give the route a title.'),
  visibility,
});

const path = object({
  type: string()
    .oneOf(['LineString'] as const)
    .defined(),
  coordinates: array(array(number().defined()).defined()).defined(),
});

/** `depart` also follows each `stop` on the way. */
const TURN_KINDS = [
  'depart',
  'straight',
  'slight_left',
  'left',
  'slight_right',
  'right',
  'u_turn',
  'merge',
  'roundabout',
  'stop',
  'finish',
] as const;
export type TurnKind = (typeof TURN_KINDS)[number];

const turn = object({
  kind: string().oneOf(TURN_KINDS).defined(),
  instruction: string().defined(),
  /** How far along the path it comes. */
  at_m: number().defined(),
});
export type Turn = InferType<typeof turn>;

/** All that guidance needs. */
export const drive = object({ path, turns: array(turn).defined() });
export type Drive = InferType<typeof drive>;

const plan = drive.shape({
  distance_m: number().defined(),
  duration_s: number().defined(),
  /** Evenly spaced along the path. Null, like the climb, without elevation data. */
  elevation_m: array(number().defined()).nullable().defined(),
  climb_m: number().nullable().defined(),
});
export type Plan = InferType<typeof plan>;

/** The figures are null while a route is not routed yet. */
const routeSummary = plan.pick(['elevation_m', 'climb_m']).shape({
  id,
  author_id: id,
  author: userCard,
  title: string().defined(),
  visibility,
  distance_m: number().nullable().defined(),
  duration_s: number().nullable().defined(),
  rating: object({ average: number().nullable().defined(), count: number().defined() }),
  created_at: timestamp,
});
export type RouteSummary = InferType<typeof routeSummary>;

const route = routeSummary.shape({
  stops,
  avoid_motorways: boolean().defined(),
  path: path.nullable().defined(),
  turns: array(turn).nullable().defined(),
  my_stars: number().nullable().defined(),
});
export type Route = InferType<typeof route>;

export const ROUTE_SCOPES = ['community', 'friends', 'mine'] as const;
export type RouteScope = (typeof ROUTE_SCOPES)[number];

export const planRoute = endpoint({
  method: 'POST',
  path: '/routes/plan',
  summary: 'The drive through some stops; 422 names a stop that cannot be reached',
  access: 'account',
  body: planInput,
  reply: plan,
});

export const listRoutes = endpoint({
  method: 'GET',
  path: '/routes',
  summary: "The community's routes, my friends' or mine, newest first",
  access: 'member',
  query: object({ ...pageQuery, scope: string().oneOf(ROUTE_SCOPES) }),
  reply: pageOf(routeSummary),
});

export const createRoute = endpoint({
  method: 'POST',
  path: '/routes',
  summary: 'Save a route; if it cannot be planned, it is saved with its stops and no path',
  access: 'member',
  body: routeInput,
  reply: route,
});

export const getRoute = endpoint({
  method: 'GET',
  path: '/routes/{routeId}',
  summary: 'A route',
  access: 'member',
  reply: route,
});

export const updateRoute = endpoint({
  method: 'PATCH',
  path: '/routes/{routeId}',
  summary: 'Change my route; it is planned again if its stops or preference change',
  access: 'member',
  body: routeInput.partial(),
  reply: route,
});

export const replanRoute = endpoint({
  method: 'POST',
  path: '/routes/{routeId}/plan',
  summary: "Plan my saved route on today's road data",
  access: 'member',
  reply: route,
});

export const deleteRoute = endpoint({
  method: 'DELETE',
  path: '/routes/{routeId}',
  summary: 'Delete my route',
  access: 'member',
});

const STARS = 'Give 1 to 5 stars.';
export const rateRoute = endpoint({
  method: 'PUT',
  path: '/routes/{routeId}/rating',
  summary: "Rate someone else's route, replacing my last rating of it",
  access: 'member',
  body: object({
    stars: number().typeError(STARS).integer(STARS).min(1, STARS).max(5, STARS).required(STARS),
  }),
  reply: route,
});

export const exportGpx = endpoint({
  method: 'GET',
  path: '/routes/{routeId}/gpx',
  summary: "A route's stops and path as GPX 1.1",
  access: 'member',
  download: 'application/gpx+xml',
});

const imported = object({
  title: string().nullable().defined(),
  stops,
  /** How well the planned path follows a recorded one. Null where the file's points are the stops. */
  fit: object({
    /** The share of the recording that is within 30 m of the path. */
    share: number().defined(),
    /** The stretches that are not, longest first, by distance along the recording. */
    differences: array(
      object({ ...coordinates, from_m: number().defined(), to_m: number().defined() }),
    ).defined(),
  })
    .nullable()
    .defined(),
});
export type ImportedGpx = InferType<typeof imported>;

export const importGpx = endpoint({
  method: 'POST',
  path: '/routes/import',
  summary: 'Turn a GPX file into stops that follow the same roads; nothing is saved',
  access: 'member',
  upload: { maxBytes: MAX_GPX_BYTES },
  reply: imported,
});

export const getRoutePage = endpoint({
  method: 'GET',
  path: '/r/{routeId}',
  summary: 'The page behind a share link; it shows only a public route',
  access: 'public',
  download: 'text/html; charset=utf-8',
});
