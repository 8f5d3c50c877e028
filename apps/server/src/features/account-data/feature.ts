import { deleteMe, exportMyData } from '@car-meet-map/contract/account-data';
import { HOUR } from '@car-meet-map/contract/time';
import type { Limit } from '../../services/limits.ts';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { deleteAccount, deleteHostlessMeets, eraseFilesJob } from './deletion.ts';
import { exportAccount } from './export.ts';

const EXPORTS: Limit = {
  name: 'data exports',
  max: 5,
  windowMs: HOUR,
  refusal: 'You have just downloaded your data several times.',
};

export function accountDataFeature(context: Context): Feature {
  return {
    endpoints: [
      handle(exportMyData, async ({ caller, write }) => {
        await write((tx) => context.limits.spend(tx, EXPORTS, caller.userId));
        return {
          body: await exportAccount(context, caller.userId),
          headers: { 'content-disposition': 'attachment; filename="car-meet-map-data.zip"' },
        };
      }),

      handle(deleteMe, ({ caller, write }) =>
        write((tx) => deleteAccount(context, tx, caller.userId)),
      ),
    ],

    jobs: [eraseFilesJob(context)],

    sweep: () => deleteHostlessMeets(context),
  };
}
