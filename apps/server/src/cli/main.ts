import { Command } from 'commander';
import { OperatorError } from '../operator-error.ts';
import { runDemo } from './commands/demo.ts';
import { regionCommand } from './commands/region.ts';
import { serveCommand } from './commands/serve.ts';

const program = new Command('car-meet-map')
  .description('With no command, runs the demo: the real server and app, with simulated drivers.')
  .action(runDemo)
  .addCommand(serveCommand)
  .addCommand(regionCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
