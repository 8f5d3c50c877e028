/** The operator's commands. Each takes what was typed, and returns what to print. */
import { UUID } from '@car-meet-map/contract/fields';
import type { Tx } from '../../db/transaction.ts';
import { OperatorError } from '../../operator-error.ts';
import { deleteAccount } from '../account-data/deletion.ts';
import type { Context } from '../context.ts';
import { removeMeet } from '../meets/changes.ts';
import { removeComment } from '../meets/comments.ts';
import { describeOpenReports, describeSuspended } from './listings.ts';
import { closeReports } from './reports.ts';
import { clearProfile, reinstate, removeRoute, suspend } from './sanctions.ts';

export type Order = (context: Context, typed: string) => Promise<string>;
type Action<Result> = (context: Context, tx: Tx, id: string) => Promise<Result>;

async function withReportsClosed(context: Context, tx: Tx, id: string): Promise<string> {
  const closed = await closeReports(context, tx, { target_id: id });
  return closed === 0 ? '' : ` Reports closed: ${closed}.`;
}

function removal(kind: string, remove: Action<boolean>): Order {
  return (context, id) =>
    context.transact(async (tx) => {
      if (!UUID.test(id) || !(await remove(context, tx, id))) {
        throw new OperatorError(`No ${kind} has the id ${id}.`);
      }
      return `Removed the ${kind}.${await withReportsClosed(context, tx, id)}`;
    });
}

function onDriver(done: string, act: Action<void>, { closesReports = false } = {}): Order {
  return (context, typed) =>
    context.transact(async (tx) => {
      const key = typed.trim().replace(/^@/, '').toLowerCase();
      const column = UUID.test(key) ? 'id' : key.includes('@') ? 'email' : 'username';
      const user = await tx.db
        .selectFrom('users')
        .select(['id', 'username'])
        .where(column, '=', key)
        .executeTakeFirst();
      if (!user) throw new OperatorError(`No account has the ${column} ${key}.`);
      await act(context, tx, user.id);
      const closed = closesReports ? await withReportsClosed(context, tx, user.id) : '';
      return `${done} ${user.username ?? user.id}.${closed}`;
    });
}

const closeReport: Order = (context, id) =>
  context.transact(async (tx) => {
    if (UUID.test(id) && (await closeReports(context, tx, { id }))) return 'Closed the report.';
    throw new OperatorError(`No open report has the id ${id}.`);
  });

export const ORDERS = {
  'reports list': describeOpenReports,
  'reports close': closeReport,
  'remove meet': removal('meet', removeMeet),
  'remove comment': removal('comment', removeComment),
  'remove route': removal('route', removeRoute),
  'remove profile': onDriver('Cleared the photo, contact line and garage of', clearProfile),
  'account suspend': onDriver('Suspended', suspend, { closesReports: true }),
  'account reinstate': onDriver('Reinstated', reinstate),
  'account delete': onDriver('Deleted', deleteAccount),
  'account suspended': describeSuspended,
} satisfies Record<string, Order>;

export type OrderName = keyof typeof ORDERS;
