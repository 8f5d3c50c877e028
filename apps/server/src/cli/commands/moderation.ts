import { existsSync } from 'node:fs';
import { Command } from 'commander';
import { databaseFolder } from '../../db/embedded/pool.ts';
import { ORDERS, type OrderName } from '../../features/moderation/orders.ts';
import { OperatorError } from '../../operator-error.ts';
import { sendOrder } from '../../services/control.ts';
import { startServer } from '../server.ts';
import { readSettings, type Settings } from '../settings.ts';

async function run(name: OrderName, typed = ''): Promise<void> {
  const settings = readSettings(process.env);
  const answer = await sendOrder(settings.DATA_DIR, name, typed);
  console.log(await (answer?.text() ?? runAlone(settings, name, typed)));
}

/** With no server to ask, one runs for the length of the command, where nobody will find it. */
async function runAlone(settings: Settings, name: OrderName, typed: string): Promise<string> {
  const { DATA_DIR, DATABASE_URL, NATS_URL } = settings;
  if (DATABASE_URL && !NATS_URL) {
    console.error(`No server runs from ${DATA_DIR}. One elsewhere may keep its sockets open.`);
  } else if (!DATABASE_URL && !existsSync(databaseFolder(DATA_DIR))) {
    throw new OperatorError(`There is no database in ${DATA_DIR}. Set DATA_DIR to the server's.`);
  }
  const unlisted = { HOST: '127.0.0.1', PORT: 0, METRICS_PORT: undefined, LOG_LEVEL: 'error' };
  const server = await startServer({ ...settings, ...unlisted });
  try {
    return await ORDERS[name](server.context, typed);
  } finally {
    await server.stop();
  }
}

const DRIVER = ['<driver>', 'a username, email address or id'] as const;

const reports = new Command('reports').description('read and close what drivers have reported');
reports
  .command('list', { isDefault: true })
  .description('show the open reports, oldest first')
  .action(() => run('reports list'));
reports
  .command('close')
  .description('close a report that needs nothing more')
  .argument('<id>', 'the report\'s id, as "reports list" shows it')
  .action((id: string) => run('reports close', id));

const remove = new Command('remove').description('delete something that a driver has published');
for (const kind of ['meet', 'comment', 'route'] as const) {
  remove
    .command(kind)
    .description(`delete a ${kind}, and close its reports`)
    .argument('<id>', `the ${kind}'s id, as "reports list" shows it`)
    .action((id: string) => run(`remove ${kind}`, id));
}
remove
  .command('profile')
  .description("delete a driver's photo, contact line and garage")
  .argument(...DRIVER)
  .action((driver: string) => run('remove profile', driver));

const account = new Command('account').description('suspend, reinstate or delete an account');
account
  .command('suspend')
  .description('sign a driver out everywhere, keep them out, and hide all that is theirs')
  .argument(...DRIVER)
  .action((driver: string) => run('account suspend', driver));
account
  .command('reinstate')
  .description('lift a suspension')
  .argument(...DRIVER)
  .action((driver: string) => run('account reinstate', driver));
account
  .command('suspended')
  .description('list the suspended accounts')
  .action(() => run('account suspended'));
account
  .command('delete')
  .description('delete an account for good, as its owner could')
  .argument(...DRIVER)
  .requiredOption('--yes', 'confirm that this cannot be undone')
  .action((driver: string) => run('account delete', driver));

export const moderationCommands = [reports, remove, account];
