import { number, string } from 'yup';
import { typed } from './text.ts';

export const UUID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i;

export const id = typed((text) => text.toLowerCase())
  .typeError('This must be an id.')
  .matches(UUID, 'This must be an id.')
  .required('An id is required.');

/** An ISO 8601 time in a reply. */
export const timestamp = string()
  .defined()
  .meta({ jsonSchema: { format: 'date-time' } });

const LATITUDE = 'Latitude must be a number from -90 to 90.';
export const latitude = number().typeError(LATITUDE).min(-90, LATITUDE).max(90, LATITUDE);

const LONGITUDE = 'Longitude must be a number from -180 to 180.';
export const longitude = number().typeError(LONGITUDE).min(-180, LONGITUDE).max(180, LONGITUDE);

/** Spread into an object schema that holds a place. */
export const coordinates = {
  lat: latitude.required(LATITUDE),
  lng: longitude.required(LONGITUDE),
};
