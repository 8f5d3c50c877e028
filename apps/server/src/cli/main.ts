import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { OperatorError } from '../operator-error.ts';
import { shipped } from '../shipped.ts';
import { backupCommand, restoreCommand } from './commands/backup.ts';
import { demoCommand } from './commands/demo.ts';
import { doctorCommand } from './commands/doctor.ts';
import { moderationCommands } from './commands/moderation.ts';
import { regionCommand } from './commands/region.ts';
import { serveCommand } from './commands/serve.ts';

const HELP_ON_SETTINGS = `
Settings are environment variables, such as PORT, PUBLIC_URL, DATA_DIR, DATABASE_URL and SMTP_URL.
Give every command the same ones. All are explained in ${shipped('docs/running.md')}`;

const program = new Command('car-meet-map')
  .description('A live map for car clubs. With no arguments, it runs the demo.')
  .option('--settings <file>', 'read settings from a file of NAME=value lines')
  .on('option:settings', (file: string) => process.loadEnvFile(file))
  .version(JSON.parse(readFileSync(shipped('package.json'), 'utf8')).version)
  .addHelpText('afterAll', HELP_ON_SETTINGS);
for (const command of [
  demoCommand,
  serveCommand,
  doctorCommand,
  regionCommand,
  backupCommand,
  restoreCommand,
  ...moderationCommands,
]) {
  program.addCommand(command);
  for (const each of [command, ...command.commands]) {
    each.configureHelp({ showGlobalOptions: true }).showHelpAfterError();
  }
}

try {
  const typed = process.argv.slice(2);
  await program.parseAsync(typed.length > 0 ? typed : [demoCommand.name()], { from: 'user' });
} catch (error) {
  const { message, path } = error as NodeJS.ErrnoException;
  if (error instanceof OperatorError) console.error(message);
  else if (path) console.error(`Cannot use ${path}: ${message}`);
  else throw error;
  process.exitCode = 1;
}
