import type { MeetSummary } from '@car-meet-map/contract/meets';
import type { VehicleType } from '@car-meet-map/contract/vehicles';
import type { Generated } from 'kysely';

interface Attendance {
  meet_id: string;
  user_id: string;
}

export interface MeetTables {
  meets: {
    id: Generated<string>;
    /** Null once the host has deleted their account. */
    host_id: string | null;
    title: string;
    /** The title as it is searched. */
    words: string;
    description: string;
    types: VehicleType[];
    lat: number;
    lng: number;
    place_label: string;
    time_zone: string;
    starts_at: Date;
    ends_at: Date;
    is_private: boolean;
    join_code: string | null;
    /** Up to a minute behind the clock: read it through `statusAt`. */
    status: Generated<MeetSummary['status']>;
    route_id: string | null;
    announcement: string | null;
    announced_at: Date | null;
    /** Rises with each change, so that a calendar replaces its copy. */
    revision: Generated<number>;
    created_at: Date;
  };
  /** Those admitted to a private meet. */
  meet_access: Attendance;
  removed_guests: Attendance;
  rsvps: Attendance & {
    state: 'going' | 'interested';
    seen_announcement_at: Date | null;
    updated_at: Date;
  };
  /** A view: everyone who answered or was admitted. */
  guests: Attendance;
  comments: {
    id: Generated<string>;
    meet_id: string;
    author_id: string;
    body: string;
    /** Written while the meet was private. */
    is_private: Generated<boolean>;
    created_at: Date;
  };
}
