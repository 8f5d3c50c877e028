import { requestCode, signOut, signOutEverywhere, verifyCode } from '@car-meet-map/contract/auth';
import { getMe, updateMe } from '@car-meet-map/contract/users';
import type { Context } from '../context.ts';
import { handle, type Feature } from '../feature.ts';
import { changeMe, readMe } from './me.ts';
import { deleteIdleSessions, endSessions } from './sessions.ts';
import { deleteExpiredCodes, redeemCode, sendCode } from './sign-in.ts';

export function accountsFeature(context: Context): Feature {
  return {
    endpoints: [
      handle(requestCode, ({ body, address }) => sendCode(context, body.email, address)),

      handle(verifyCode, async ({ body }) => {
        const { token, userId } = await redeemCode(context, body.email, body.code);
        return { token, user: await readMe(context.db, userId) };
      }),

      handle(signOut, ({ caller, write }) => write((tx) => endSessions(context, tx, caller))),

      handle(signOutEverywhere, ({ caller, write }) =>
        write((tx) => endSessions(context, tx, { userId: caller.userId })),
      ),

      handle(getMe, ({ caller }) => readMe(context.db, caller.userId)),

      handle(updateMe, ({ caller, body, write }) =>
        write(async (tx) => {
          await changeMe(context, tx, caller, body);
          return readMe(tx.db, caller.userId);
        }),
      ),
    ],

    sweep: () => Promise.all([deleteExpiredCodes(context), deleteIdleSessions(context)]),
  };
}
