import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import fontnik from 'fontnik';

export const GLYPHS_PER_RANGE = 256;

/** The font's letters from `start` on, in the form that map renderers draw labels from. */
export async function glyphRange(start: number): Promise<Buffer> {
  const file = import.meta.resolve('@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf');
  const font = await readFile(new URL(file));
  return promisify(fontnik.range)({ font, start, end: start + GLYPHS_PER_RANGE - 1 });
}
