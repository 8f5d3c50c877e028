import { object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { id } from './fields.ts';
import { paragraphs } from './text.ts';

export const REPORT_KINDS = ['driver', 'meet', 'comment', 'route'] as const;
export type ReportKind = (typeof REPORT_KINDS)[number];

const REPORT_REASONS = ['harassment', 'danger', 'privacy', 'spam', 'other'] as const;
export type ReportReason = (typeof REPORT_REASONS)[number];

export const MAX_REPORT_DETAILS = 500;

const KIND = `The kind must be one of ${REPORT_KINDS.join(', ')}.`;
const REASON = 'Choose a reason.';

export const reportInput = object({
  kind: string().typeError(KIND).oneOf(REPORT_KINDS, KIND).required(KIND),
  target_id: id,
  reason: string().typeError(REASON).oneOf(REPORT_REASONS, REASON).required(REASON),
  details: paragraphs(MAX_REPORT_DETAILS),
});
export type ReportInput = InferType<typeof reportInput>;

export const sendReport = endpoint({
  method: 'POST',
  path: '/reports',
  summary: "Report a driver, meet, comment or route to the server's operator",
  access: 'member',
  body: reportInput,
  reply: object({ id }),
});
