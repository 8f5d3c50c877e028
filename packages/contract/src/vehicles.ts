import { array, boolean, number, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';
import { pageOf } from './paging.ts';
import { MAX_PHOTO_BYTES } from './photos.ts';
import { line, typed } from './text.ts';

export const VEHICLE_TYPES = ['JDM', 'Euro', 'Muscle', 'EV', 'Bike', 'Truck'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

const FIRST_MODEL_YEAR = 1900;
const MAX_VEHICLE_NAME = 40;
export const MAX_VEHICLES = 20;
const MAX_MODS = 12;
const MAX_MOD_LENGTH = 60;
export const MAX_VEHICLE_PHOTOS = 6;

const TYPE = `Choose a type: ${VEHICLE_TYPES.join(', ')}.`;
export const vehicleType = typed(
  (text) => VEHICLE_TYPES.find((type) => type.toLowerCase() === text.trim().toLowerCase()) ?? text,
)
  .oneOf(VEHICLE_TYPES, TYPE)
  .required(TYPE);

const lastModelYear = (): number => new Date().getUTCFullYear() + 1;
const yearMessage = (): string => `Enter a year from ${FIRST_MODEL_YEAR} to ${lastModelYear()}.`;

export const vehicleInput = object({
  year: number()
    .typeError(yearMessage)
    .integer(yearMessage)
    .min(FIRST_MODEL_YEAR, yearMessage)
    .test('not-future', yearMessage, (year) => year === undefined || year <= lastModelYear())
    .required(yearMessage),
  make: line(MAX_VEHICLE_NAME).required('Enter the make.'),
  model: line(MAX_VEHICLE_NAME).required('Enter the model.'),
  type: vehicleType,
  mods: array(line(MAX_MOD_LENGTH).required('Name the modification.'))
    .typeError('Modifications must be a list.')
    .max(MAX_MODS, `List at most ${MAX_MODS} modifications.`),
});
export type VehicleInput = InferType<typeof vehicleInput>;

/** What any signed-in driver may know of a primary vehicle. */
export const vehicleName = object({
  year: number().defined(),
  make: string().defined(),
  model: string().defined(),
  type: vehicleType,
});
export type VehicleName = InferType<typeof vehicleName>;

export const vehicle = vehicleName.shape({
  id,
  owner_id: id,
  is_primary: boolean().defined(),
  mods: array(string().defined()).defined(),
  /** Fetch these with the bearer token: they follow the garage's access rule. */
  photos: array(object({ id, url: string().defined() })).defined(),
  created_at: timestamp,
});
export type Vehicle = InferType<typeof vehicle>;

export const listVehicles = endpoint({
  method: 'GET',
  path: '/me/vehicles',
  summary: 'My garage, primary vehicle first',
  access: 'account',
  reply: pageOf(vehicle),
});

export const addVehicle = endpoint({
  method: 'POST',
  path: '/me/vehicles',
  summary: 'Add a vehicle; the first becomes primary',
  access: 'account',
  body: vehicleInput,
  reply: vehicle,
});

export const updateVehicle = endpoint({
  method: 'PATCH',
  path: '/me/vehicles/{vehicleId}',
  summary: 'Change a vehicle',
  access: 'account',
  body: vehicleInput.partial(),
  reply: vehicle,
});

export const makeVehiclePrimary = endpoint({
  method: 'PUT',
  path: '/me/vehicles/{vehicleId}/primary',
  summary: 'Choose the vehicle that my pin shows',
  access: 'account',
  reply: vehicle,
});

export const deleteVehicle = endpoint({
  method: 'DELETE',
  path: '/me/vehicles/{vehicleId}',
  summary: 'Delete a vehicle; if it was primary, the oldest one left takes over',
  access: 'account',
});

export const addVehiclePhoto = endpoint({
  method: 'POST',
  path: '/me/vehicles/{vehicleId}/photos',
  summary: 'Add a photo of a vehicle',
  access: 'account',
  upload: { maxBytes: MAX_PHOTO_BYTES },
  reply: vehicle,
});

export const deleteVehiclePhoto = endpoint({
  method: 'DELETE',
  path: '/me/vehicles/{vehicleId}/photos/{photoId}',
  summary: 'Delete a photo of a vehicle',
  access: 'account',
  reply: vehicle,
});

export const getVehiclePhoto = endpoint({
  method: 'GET',
  path: '/media/vehicles/{photoId}.jpg',
  summary: 'A photo from a garage that I may see',
  access: 'account',
  download: 'image/jpeg',
});
