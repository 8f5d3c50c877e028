import { array, boolean, number, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { id, timestamp } from './fields.ts';
import { channel } from './socket.ts';
import { line, typed } from './text.ts';
import { vehicle, vehicleName, vehicleType } from './vehicles.ts';
import { zone } from './zones.ts';

export const VISIBILITIES = ['everyone', 'friends', 'hidden'] as const;
export type Visibility = (typeof VISIBILITIES)[number];

export const MAX_CONTACT_LINE = 100;
export const MIN_AGE = 18;

const USERNAME = 'Use 3–20 letters (a–z), digits or underscores.';
export const username = typed((text) => text.trim().replace(/^@/, '').toLowerCase())
  .matches(/^[a-z0-9_]{3,20}$/, USERNAME)
  .nonNullable(USERNAME);

const VISIBILITY = 'Choose everyone, friends or hidden.';
const visibility = typed((text) => text.trim().toLowerCase())
  .oneOf(VISIBILITIES, VISIBILITY)
  .nonNullable(VISIBILITY);

/** Enough to draw a driver anywhere: a row, a pin or a byline. */
export const userCard = object({
  id,
  username: string().defined(),
  /** A path on the server, like every media URL. It changes with the photo. */
  photo_url: string().nullable().defined(),
  vehicle_type: vehicleType.nullable(),
  simulated: boolean().defined(),
});
export type UserCard = InferType<typeof userCard>;

export const me = userCard.shape({
  username: string().nullable().defined(),
  email: string().defined(),
  contact_line: string().nullable().defined(),
  contact_friends_only: boolean().defined(),
  visibility: visibility.defined(),
  /** Here so that the phone never knows that it may share without knowing where it may not. */
  zones: array(zone).defined(),
  /** Whether the offer of a first privacy zone has been answered. */
  zone_offered: boolean().defined(),
  primary_vehicle_id: id.nullable(),
  created_at: timestamp,
});
export type Me = InferType<typeof me>;

/** Who may see me, or where, was changed. Each of my devices hears it, since any may be the live one. */
export const accountChannel = channel<{ event: 'CHANGED' }>('account');

const YES_OR_NO = 'This must be true or false.';
const yesOrNo = boolean().typeError(YES_OR_NO).nonNullable(YES_OR_NO);

export const meInput = object({
  username,
  visibility,
  contact_line: line(MAX_CONTACT_LINE).nullable(),
  contact_friends_only: yesOrNo,
  zone_offered: yesOrNo,
  /** Belongs to the calling device; null stops its pushes. */
  push_token: line(200).nullable(),
});
export type MeInput = InferType<typeof meInput>;

const RELATIONSHIPS = ['self', 'friend', 'request_sent', 'request_received', 'none'] as const;

const profile = userCard.shape({
  primary_vehicle: vehicleName.nullable().defined(),
  /** Primary first. Null where the viewer may not see the garage. */
  vehicles: array(vehicle).nullable().defined(),
  contact_line: string().nullable().defined(),
  relationship: string().oneOf(RELATIONSHIPS).defined(),
  /** The open friend request between us, in either direction. */
  request_id: id.nullable(),
  mutual_count: number().defined(),
});
export type Profile = InferType<typeof profile>;

export const getMe = endpoint({
  method: 'GET',
  path: '/me',
  summary: 'My account',
  access: 'account',
  reply: me,
});

export const updateMe = endpoint({
  method: 'PATCH',
  path: '/me',
  summary: 'Change my account; choosing a username completes sign-up',
  access: 'account',
  body: meInput,
  reply: me,
});

export const getProfile = endpoint({
  method: 'GET',
  path: '/users/{userId}',
  summary: "A driver's profile",
  access: 'member',
  reply: profile,
});
