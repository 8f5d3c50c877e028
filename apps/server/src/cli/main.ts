import { readFileSync } from 'node:fs';
import { Command } from 'commander';
import { OperatorError } from '../operator-error.ts';
import { shipped } from '../shipped.ts';
import { backupCommand, restoreCommand } from './commands/backup.ts';
import { runDemo } from './commands/demo.ts';
import { doctorCommand } from './commands/doctor.ts';
import { moderationCommands } from './commands/moderation.ts';
import { regionCommand } from './commands/region.ts';
import { serveCommand } from './commands/serve.ts';

const program = new Command('car-meet-map')
  .description('With no command, runs the demo: the real server and app, with simulated drivers.')
  .action(runDemo)
  .addCommand(serveCommand)
  .addCommand(regionCommand)
  .addCommand(backupCommand)
  .addCommand(restoreCommand)
  .addCommand(doctorCommand)
  .version(JSON.parse(readFileSync(shipped('package.json'), 'utf8')).version)
  .addHelpText('after', `\nSettings are environment variables: see ${shipped('docs/running.md')}`)
  .showHelpAfterError();
for (const command of moderationCommands) program.addCommand(command);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
