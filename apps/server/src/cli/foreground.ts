import { NO_MAIL_FOR_OTHERS } from '../doctor/mail.ts';
import type { RunningServer } from './server.ts';
import { isOpenToOthers, type Settings } from './settings.ts';

/** Settles at the first SIGINT or SIGTERM. Later ones are ignored: npm relays Ctrl-C twice more. */
export function stopRequested(): Promise<void> {
  return new Promise((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => resolve());
    // A launcher that is killed outright passes nothing on, but its channel closes.
    process.on('disconnect', () => resolve()).channel?.unref();
  });
}

export function announceReady(what: string, server: RunningServer, settings: Settings): void {
  console.log(`\n${what} is ready at ${server.context.publicUrl}`);
  if (settings.SMTP_URL) return;
  if (!isOpenToOthers(settings)) {
    return console.log('Sign in with any email address: its code is printed here.');
  }
  console.warn(`\nWarning: ${NO_MAIL_FOR_OTHERS.says}\n${NO_MAIL_FOR_OTHERS.mend}`);
}
