import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import fontnik from 'fontnik';

export const GLYPHS_PER_RANGE = 256;

/** The second supplies what the first lacks, such as Greek and Cyrillic. */
const FONTS = [
  '@expo-google-fonts/barlow/500Medium/Barlow_500Medium.ttf',
  '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf',
];

/** The letters from `start` on, in the form that map renderers draw labels from. */
export async function glyphRange(start: number): Promise<Buffer> {
  const ranges = FONTS.map(async (file) => {
    const font = await readFile(new URL(import.meta.resolve(file)));
    return promisify(fontnik.range)({ font, start, end: start + GLYPHS_PER_RANGE - 1 });
  });
  return promisify(fontnik.composite)(await Promise.all(ranges));
}
