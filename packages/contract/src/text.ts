import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { string, type StringSchema } from 'yup';

/** A family emoji takes 11 UTF-16 units; this stops one character from carrying megabytes. */
const MAX_UNITS_PER_CHARACTER = 16;

/** Controls, lone surrogates and the marks that reverse the text around them. */
const UNPRINTABLE = /[^\P{Cc}\n\t]|[\p{Cs}\u202A-\u202E\u2066-\u2069\u200B\uFEFF]/gu;

export function cleanParagraphs(typed: string): string {
  return typed.replace(/\r\n?/g, '\n').replace(UNPRINTABLE, '').normalize('NFC').trim();
}

export function cleanLine(typed: string): string {
  return cleanParagraphs(typed).replace(/\s+/g, ' ');
}

/** Characters as a person counts them. Counters, forms and the API all use this. */
export function visibleLength(text: string): number {
  return countGraphemes(text);
}

export function truncate(text: string, max: number): string {
  return Array.from(splitGraphemes(text.slice(0, max * MAX_UNITS_PER_CHARACTER)))
    .slice(0, max)
    .join('');
}

/** A schema for text that a person typed, tidied before it is checked. */
export function typed(tidy: (text: string) => string): StringSchema {
  return string()
    .typeError('This must be text.')
    .transform((value: unknown) => (typeof value === 'string' ? tidy(value) : value));
}

function limited(schema: StringSchema, max: number): StringSchema {
  return schema
    .meta({ description: `At most ${max} visible characters.` })
    .test(
      'visible-length',
      `Use at most ${max} characters.`,
      (text) =>
        !text || (text.length <= max * MAX_UNITS_PER_CHARACTER && visibleLength(text) <= max),
    );
}

export function line(max: number): StringSchema {
  return limited(typed(cleanLine), max);
}

export function paragraphs(max: number): StringSchema {
  return limited(typed(cleanParagraphs), max);
}
