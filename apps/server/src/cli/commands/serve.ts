import { Command } from 'commander';
import { announceReady, stopRequested } from '../foreground.ts';
import { startServer } from '../server.ts';
import { readSettings } from '../settings.ts';

export const serveCommand = new Command('serve')
  .description('run the server and the web app, with no simulated data')
  .action(async () => {
    const settings = readSettings(process.env);
    const stopping = stopRequested();
    const server = await startServer(settings);
    announceReady('Car Meet Map', server, settings);
    await stopping;
    server.context.log.info('stopping');
    await server.stop();
    server.context.log.info('stopped');
  });
