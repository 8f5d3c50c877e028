import { Command } from 'commander';
import { checkMail } from '../../doctor/mail.ts';
import { checkPublicAddress } from '../../doctor/public-address.ts';
import { checkRegions } from '../../doctor/regions.ts';
import { checkDatabase, checkDataFolder } from '../../doctor/storage.ts';
import { createMailer } from '../server.ts';
import { readSettings } from '../settings.ts';

export const doctorCommand = new Command('doctor')
  .description('check the database, mail, regions and public address, and say how to mend them')
  .option('--mail-to <address>', 'also send a test mail')
  .action(async ({ mailTo }: { mailTo?: string }) => {
    const settings = readSettings(process.env);
    const { DATA_DIR: dataDir, DATABASE_URL: databaseUrl } = settings;
    const checks = {
      'Data folder': () => checkDataFolder(dataDir),
      Database: () => checkDatabase({ dataDir, databaseUrl }),
      Mail: () => checkMail(settings.SMTP_URL, createMailer(settings), mailTo),
      Regions: () => checkRegions(dataDir),
      'Public address': () => checkPublicAddress(settings.PUBLIC_URL, settings.TRUSTED_PROXIES),
    };
    for (const [name, check] of Object.entries(checks)) {
      const { state, says, mend } = await check();
      console.log(`${state.padEnd(7)}${name}: ${says}`);
      if (mend) console.log(`       ${mend}`);
      if (state === 'failed') process.exitCode = 1;
    }
  });
