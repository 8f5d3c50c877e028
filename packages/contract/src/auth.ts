import { object, string } from 'yup';
import { endpoint } from './endpoint.ts';
import { typed } from './text.ts';
import { me } from './users.ts';

export const CODE_DIGITS = 6;

const EMAIL = 'Enter an email address, like name@example.com.';
const email = typed((text) => text.trim().toLowerCase())
  .max(254, EMAIL)
  .email(EMAIL)
  .required(EMAIL);

const CODE = `Enter the ${CODE_DIGITS} digits from the email.`;
const signInCode = typed((text) => text.replace(/[\s-]/g, ''))
  .matches(new RegExp(`^\\d{${CODE_DIGITS}}$`), CODE)
  .required(CODE);

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/otp',
  summary: 'Email a one-time sign-in code',
  access: 'public',
  body: object({ email }),
});

export const verifyCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  summary: 'Trade a code for a token, creating the account if it is new',
  access: 'public',
  body: object({ email, code: signInCode }),
  reply: object({ token: string().defined(), user: me }),
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/signout',
  summary: 'Sign this device out',
  access: 'account',
});

export const signOutEverywhere = endpoint({
  method: 'POST',
  path: '/auth/signout-everywhere',
  summary: 'Sign all my devices out',
  access: 'account',
});
