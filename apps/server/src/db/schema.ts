import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { PlaceTables } from './tables/places.ts';
import type { RouteTables } from './tables/routes.ts';
import type { NoticeTables } from './tables/notices.ts';
import type { MeetTables } from './tables/meets.ts';
import type { PresenceTables } from './tables/presence.ts';
import type { RelationshipTables } from './tables/relationships.ts';
import type { RequestTables } from './tables/requests.ts';
import type { SafetyTables } from './tables/safety.ts';
import type { SocialTables } from './tables/social.ts';

export interface Schema
  extends
    AccountTables,
    SafetyTables,
    SocialTables,
    MeetTables,
    NoticeTables,
    RouteTables,
    PlaceTables,
    PresenceTables,
    RelationshipTables,
    RequestTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Schema>;
