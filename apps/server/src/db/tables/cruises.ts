import type { Drive } from '@car-meet-map/contract/routes';
import type { Generated, JSONColumnType } from 'kysely';

export interface CruiseTables {
  cruises: {
    id: Generated<string>;
    leader_id: string;
    route_id: string | null;
    meet_id: string | null;
    join_code: string;
    title: string;
    /** A copy, so that editing or deleting the route strands nobody. */
    drive: JSONColumnType<Drive>;
    distance_m: number;
    regroup_m: number | null;
    created_at: Date;
    ends_at: Date;
  };
  /** Leaving deletes the row. Being removed marks it, so that the code no longer works. */
  cruise_members: {
    cruise_id: string;
    user_id: string;
    show_to_members: boolean;
    arrived: Generated<boolean>;
    removed: Generated<boolean>;
    wait_up_at: Date | null;
  };
}
