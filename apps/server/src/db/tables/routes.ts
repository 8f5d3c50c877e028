import type { Plan, Stop } from '@car-meet-map/contract/routes';
import type { Generated, JSONColumnType } from 'kysely';

export interface RouteTables {
  /** From `path` to `elevation_m`, all are null while the route is not routed yet. */
  routes: {
    id: Generated<string>;
    author_id: string;
    title: string;
    /** The title as it is searched. */
    words: string;
    visibility: 'public' | 'friends';
    stops: JSONColumnType<Stop[]>;
    avoid_motorways: boolean;
    path: JSONColumnType<Plan['path'] | null, string | null, string | null>;
    turns: JSONColumnType<Plan['turns'] | null, string | null, string | null>;
    distance_m: number | null;
    duration_s: number | null;
    climb_m: number | null;
    elevation_m: number[] | null;
    created_at: Date;
  };
  ratings: { route_id: string; user_id: string; stars: number };
  place_sets: { id: string; complete: Generated<boolean> };
  /** `spot` is a point of longitude and latitude. */
  places: { set_id: string; number: number; label: string; words: string | null; spot: unknown };
}
