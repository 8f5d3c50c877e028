import { randomUUID } from 'node:crypto';
import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { HOUR, SECOND } from '@car-meet-map/contract/time';
import nodemailer, { type Transporter } from 'nodemailer';
import pTimeout from 'p-timeout';
import { writeWhole } from './files.ts';

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
}

/** A driver is waiting on the sign-in screen, so give up well before the app does. */
const SMTP_TIMEOUT_MS = 8 * SECOND;

/** The timeouts above are per step, and a slow server can use up each of them. */
const WHOLE_MAIL_TIMEOUT_MS = 15 * SECOND;

const KEEP_MAIL_MS = HOUR;

export function smtpTransport(url: string): Transporter {
  return nodemailer.createTransport({
    url,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
}

export function smtpMailer(url: string, from: string): Mailer {
  const transport = smtpTransport(url);
  return {
    async send(mail) {
      const sending = transport.sendMail(envelope(mail, from));
      await pTimeout(sending, { milliseconds: WHOLE_MAIL_TIMEOUT_MS });
    },
  };
}

export const inboxFolder = (dataDir: string): string => join(dataDir, 'inbox');

/** Saves each mail as an .eml file and prints its subject. */
export function localInbox(folder: string, from: string, print: (line: string) => void): Mailer {
  const composer = nodemailer.createTransport({ streamTransport: true, buffer: true });
  return {
    async send(mail) {
      const { message } = await composer.sendMail(envelope(mail, from));
      await writeWhole(join(folder, `${Date.now()}-${randomUUID()}.eml`), message as Buffer);
      print(`Mail for ${mail.to}: ${mail.subject}`);
    },
  };
}

/** Whoever reaches the server can add to the inbox, and each mail names an address. */
export async function deleteOldMail(folder: string): Promise<void> {
  for (const name of await readdir(folder).catch(() => [])) {
    const savedAt = parseInt(name);
    if (savedAt < Date.now() - KEEP_MAIL_MS) await rm(join(folder, name), { force: true });
  }
}

interface Envelope extends Omit<Mail, 'to'> {
  from: string;
  to: { name: string; address: string };
}

/** Given as an object, the recipient is never parsed into a list of addresses. */
function envelope(mail: Mail, from: string): Envelope {
  return { ...mail, from, to: { name: '', address: mail.to } };
}
