import { getProfile } from '@car-meet-map/contract/users';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { avatarEndpoints } from './avatars.ts';
import { garageEndpoints } from './garage.ts';
import { readProfile } from './profile.ts';
import { vehiclePhotoEndpoints } from './vehicle-photos.ts';

export function profilesFeature(context: Context): Feature {
  return {
    endpoints: [
      handle(getProfile, ({ caller, params }) =>
        readProfile(context.db, caller.userId, params.userId),
      ),
      ...avatarEndpoints(context),
      ...garageEndpoints(context),
      ...vehiclePhotoEndpoints(context),
    ],
  };
}
