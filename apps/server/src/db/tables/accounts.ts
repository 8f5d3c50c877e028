import type { Visibility } from '@car-meet-map/contract/users';
import type { VehicleType } from '@car-meet-map/contract/vehicles';
import type { Generated, GeneratedAlways } from 'kysely';

export interface AccountTables {
  users: {
    id: Generated<string>;
    email: string;
    username: string | null;
    /** Names the current avatar, and is the secret in its URL. */
    photo_key: string | null;
    contact_line: string | null;
    contact_friends_only: Generated<boolean>;
    zone_offered: Generated<boolean>;
    suspended_at: Date | null;
    visibility: Generated<Visibility>;
    primary_vehicle_id: string | null;
    simulated: GeneratedAlways<boolean>;
    created_at: Date;
  };
  /** One row per signed-in device. */
  sessions: {
    id: Generated<string>;
    user_id: string;
    token_hash: string;
    push_token: string | null;
    last_used_at: Date;
  };
  sign_in_codes: {
    email_hash: string;
    code_hash: string;
    wrong_tries: number;
    expires_at: Date;
  };
  vehicles: {
    id: Generated<string>;
    owner_id: string;
    year: number;
    make: string;
    model: string;
    type: VehicleType;
    mods: Generated<string[]>;
    created_at: Date;
  };
  vehicle_photos: { id: string; vehicle_id: string; created_at: Date };
}
