import { typed } from './text.ts';

export const JOIN_CODE_ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ23456789';
export const JOIN_CODE_LENGTH = 6;

const SHAPE = `A code has ${JOIN_CODE_LENGTH} letters and digits.`;

/** A meet's or a cruise's code, however it was read out and typed. */
export const joinCode = typed((text) =>
  text
    .toUpperCase()
    .replace(/[\s\-\u2010-\u2015]/g, '')
    .replaceAll('0', 'O')
    .replaceAll('1', 'I'),
)
  .matches(new RegExp(`^[${JOIN_CODE_ALPHABET}]{${JOIN_CODE_LENGTH}}$`), SHAPE)
  .required(SHAPE);
