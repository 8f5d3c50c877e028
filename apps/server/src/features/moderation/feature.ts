import { sendReport } from '@car-meet-map/contract/reports';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { deleteOldReports, fileReport } from './reports.ts';

export function moderationFeature(context: Context): Feature {
  return {
    endpoints: [
      handle(sendReport, ({ caller, body, write }) =>
        write((tx) => fileReport(context, tx, caller.userId, body)),
      ),
    ],

    sweep: () => deleteOldReports(context),
  };
}
