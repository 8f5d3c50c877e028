import type { ReportKind, ReportReason } from '@car-meet-map/contract/reports';
import type { Generated } from 'kysely';

export interface ReportTables {
  reports: {
    id: Generated<string>;
    /** Null once they have deleted their account: leaving does not withdraw a report. */
    reporter_id: string | null;
    /** The driver who is reported, or whose meet, comment or route is. */
    owner_id: string | null;
    kind: ReportKind;
    target_id: string;
    /** What it said when it was reported, since its owner can change or delete it. */
    excerpt: string;
    reason: ReportReason;
    details: string;
    closed_at: Date | null;
    created_at: Date;
  };
}
