import { Command } from 'commander';
import { checkMail } from '../../doctor/mail.ts';
import { checkPublicAddress } from '../../doctor/public-address.ts';
import { checkPush } from '../../doctor/push.ts';
import { checkRegions } from '../../doctor/regions.ts';
import { checkDatabase, checkDataFolder } from '../../doctor/storage.ts';
import { createMailer } from '../context.ts';
import { isOpenToOthers, locationOf, readSettings } from '../settings.ts';

export const doctorCommand = new Command('doctor')
  .description('check the database, mail, regions and public address, and say how to mend them')
  .option('--mail-to <address>', 'also send a test mail')
  .action(async ({ mailTo }: { mailTo?: string }) => {
    const settings = readSettings(process.env);
    const mail = { smtpUrl: settings.SMTP_URL, openToOthers: isOpenToOthers(settings) };
    const checks = {
      'Data folder': () => checkDataFolder(settings.DATA_DIR),
      Database: () => checkDatabase(locationOf(settings)),
      Mail: () => checkMail(mail, createMailer(settings), mailTo),
      Push: () => checkPush(settings.PUSH),
      Regions: () => checkRegions(settings.DATA_DIR),
      'Public address': () => checkPublicAddress(settings.PUBLIC_URL, settings.TRUSTED_PROXIES),
    };
    for (const [name, check] of Object.entries(checks)) {
      const { state, says, mend } = await check();
      console.log(`${state.padEnd(7)}${name}: ${says}`);
      if (mend) console.log(`       ${mend}`);
      if (state === 'failed') process.exitCode = 1;
    }
  });
