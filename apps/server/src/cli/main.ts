import { Command } from 'commander';
import { OperatorError } from '../operator-error.ts';
import { regionCommand } from './commands/region.ts';
import { serveCommand } from './commands/serve.ts';

const program = new Command('car-meet-map').addCommand(serveCommand).addCommand(regionCommand);

try {
  await program.parseAsync();
} catch (error) {
  if (!(error instanceof OperatorError)) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
