// Redraws assets/: node scripts/run.js node apps/mobile/scripts/draw-icons.mjs
import { join } from 'node:path';
import sharp from 'sharp';

const [NIGHT, STREET, AMBER, WHITE] = ['#0B0E13', '#1E2530', '#FFC53D', '#FFFFFF'];

/** A map pin with a heading arrow cut out of it, centred on a canvas of 1,024. */
function mark(colour, scale) {
  const pin = 'M0 350C-70 280-270 110-270-80a270 270 0 0 1 540 0C270 110 70 280 0 350z';
  const arrow = 'M-158-84 124-204 4 78-30-50z';
  const placed = `translate(512 512) scale(${scale})`;
  return `<path transform="${placed}" fill="${colour}" fill-rule="evenodd" d="${pin}${arrow}"/>`;
}

const streets = `
  <rect width="1024" height="1024" fill="${NIGHT}"/>
  <g fill="none" stroke="${STREET}">
    <path stroke-width="76" d="M-40 760C260 900 420 900 620 830s300-200 460-230"/>
    <path stroke-width="40" d="M120-20 190 1040M-20 200 1040 50M930-20 830 1040"/>
  </g>`;

const PICTURES = {
  // The App Store refuses an icon with an alpha channel.
  icon: { shapes: streets + mark(AMBER, 1), opaque: true },
  // A launcher may crop to the middle 61%.
  'android-foreground': { shapes: mark(AMBER, 0.7) },
  'android-background': { shapes: streets, opaque: true },
  'android-monochrome': { shapes: mark(WHITE, 0.7) },
  splash: { shapes: mark(AMBER, 1.2) },
  notification: { shapes: mark(WHITE, 1.3), pixels: 96 },
};

for (const [name, { shapes, opaque, pixels = 1024 }] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 1024 1024">${shapes}</svg>`;
  const picture = sharp(Buffer.from(svg)).resize(pixels);
  await (opaque ? picture.removeAlpha() : picture)
    .png({ compressionLevel: 9 })
    .toFile(join(import.meta.dirname, `../assets/${name}.png`));
}
