import type { Kysely } from 'kysely';
import type { AccountTables } from './tables/accounts.ts';
import type { CruiseTables } from './tables/cruises.ts';
import type { FeedTables } from './tables/feed.ts';
import type { MeetTables } from './tables/meets.ts';
import type { PresenceTables } from './tables/presence.ts';
import type { RelationshipTables } from './tables/relationships.ts';
import type { ReportTables } from './tables/reports.ts';
import type { RequestTables } from './tables/requests.ts';
import type { RouteTables } from './tables/routes.ts';

export interface Schema
  extends
    AccountTables,
    CruiseTables,
    PresenceTables,
    RelationshipTables,
    ReportTables,
    FeedTables,
    MeetTables,
    RequestTables,
    RouteTables {}

/** The database, or a transaction on it. */
export type Db = Kysely<Schema>;
