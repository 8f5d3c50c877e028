import type { Generated } from 'kysely';

export interface PresenceTables {
  /** One row per user, holding only the last position. */
  presence: {
    user_id: string;
    lat: number | null;
    lng: number | null;
    heading: number | null;
    /** When the driver was last known to be at this position. */
    updated_at: Date | null;
    online: Generated<boolean>;
    heard_at: Date | null;
    /** Raised by each erasure and each new zone. A save from an earlier epoch changes nothing. */
    epoch: Generated<number>;
    /** Raised when the position held in memory must go too, wherever it is. */
    erasures: Generated<number>;
  };
  privacy_zones: {
    id: Generated<string>;
    user_id: string;
    lat: number;
    lng: number;
    radius_m: number;
    created_at: Date;
  };
}
