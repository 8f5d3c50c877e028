import { Command } from 'commander';
import { startServer } from '../server.ts';
import { readSettings } from '../settings.ts';
import { stopRequested } from '../signals.ts';

export const serveCommand = new Command('serve')
  .description('run the server and the web app, with no simulated data')
  .action(async () => {
    const settings = readSettings(process.env);
    const server = await startServer(settings);
    const stopping = stopRequested();
    console.log(`Car Meet Map is ready at ${server.context.publicUrl}`);
    if (!settings.SMTP_URL) console.log('SMTP_URL is not set, so sign-in codes are printed here.');
    await stopping;
    await server.stop();
  });
