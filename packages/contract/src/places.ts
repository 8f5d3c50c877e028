import { array, number, object, string, tuple, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { coordinates, latitude, longitude } from './fields.ts';
import { line } from './text.ts';

export const MAX_PLACE_QUERY = 100;

/** The name of a spot that could not be looked up. */
export const DROPPED_PIN = 'Dropped pin';

export const place = object({
  label: string().defined(),
  /** `[lng, lat]` */
  center: tuple([number().defined(), number().defined()]).defined(),
});
export type Place = InferType<typeof place>;

const results = object({ results: array(place).defined() });

export const searchQuery = object({
  q: line(MAX_PLACE_QUERY).default(''),
  lat: latitude,
  lng: longitude,
});

export const searchPlaces = endpoint({
  method: 'GET',
  path: '/geo/search',
  summary: 'Streets, addresses, towns, car parks, fuel stations and named places, nearest first',
  access: 'account',
  query: searchQuery,
  reply: results,
});

export const reversePlace = endpoint({
  method: 'GET',
  path: '/geo/reverse',
  summary: 'The name and time zone of a spot; no results where nothing is near',
  access: 'account',
  query: object(coordinates),
  reply: results.shape({ time_zone: string().defined() }),
});
