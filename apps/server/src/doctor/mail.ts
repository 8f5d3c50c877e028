import { smtpTransport, type Mailer } from '../services/mail.ts';
import { reasonOf } from '../operator-error.ts';
import { failed, note, ok, type Finding } from './finding.ts';

const MEND_BY_CODE: Record<string, string> = {
  EAUTH: 'Correct the user and password in SMTP_URL, and percent-encode any @, / or : in them.',
  EENVELOPE: 'Set MAIL_FROM to an address that this mail server lets you send from.',
};
const MEND_CONNECTION =
  'Check the host and port in SMTP_URL. Port 465 takes smtps://, and 587 takes smtp://.';

export const NO_MAIL_FOR_OTHERS = failed(
  "Other machines may reach this server, but it sends no mail. Drivers get no sign-in codes, and whoever reads the server's output can sign in as anyone.",
  'Set SMTP_URL and MAIL_FROM, try them with "car-meet-map doctor --mail-to ADDRESS", and restart.',
);

export async function checkMail(
  { smtpUrl, openToOthers }: { smtpUrl?: string; openToOthers: boolean },
  mailer: Mailer,
  testAddress?: string,
): Promise<Finding> {
  if (!smtpUrl) {
    if (openToOthers) return NO_MAIL_FOR_OTHERS;
    if (testAddress) return failed('There is no mail server to send a test.', 'Set SMTP_URL.');
    return note('Sign-in codes are printed by the server, and not mailed.', 'Set SMTP_URL.');
  }
  const { host } = new URL(smtpUrl);
  try {
    await smtpTransport(smtpUrl).verify();
    if (!testAddress) return ok(`${host} answers. --mail-to ADDRESS sends a test.`);
    const text = 'Your Car Meet Map server can send mail.';
    await mailer.send({ to: testAddress, subject: 'A test from Car Meet Map', text });
    return ok(`${host} took a test mail for ${testAddress}.`);
  } catch (error) {
    const { code = '' } = error as NodeJS.ErrnoException;
    return failed(`${host}: ${reasonOf(error)}.`, MEND_BY_CODE[code] ?? MEND_CONNECTION);
  }
}
