import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { copyFileSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import sharp from 'sharp';

const OUTPUT = 'dist/web';

function copyFromPackage(file, name) {
  copyFileSync(new URL(import.meta.resolve(file)), `${OUTPUT}/${name}`);
}

execFileSync('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT], {
  stdio: 'inherit',
  env: { ...process.env, WEB_BASE_URL: '/app' },
});

// Metro does not bundle workers.
copyFromPackage('maplibre-gl/dist/maplibre-gl-worker.mjs', 'maplibre-gl-worker.mjs');

// For manifest.webmanifest.
for (const pixels of [192, 512]) {
  await sharp('assets/icon.png').resize(pixels).toFile(`${OUTPUT}/icon-${pixels}.png`);
}

// Sentry's chunk is left out, since most servers never ask for it.
const appFiles = globSync('**/*.{html,js,mjs,css,ttf,png,svg,webmanifest}', { cwd: OUTPUT })
  .filter((file) => !file.includes('sentry-browser'))
  .sort()
  .map((file) => ({
    url: file.replaceAll(sep, '/'),
    revision: hash('sha1', readFileSync(`${OUTPUT}/${file}`)),
  }));
buildSync({
  entryPoints: ['service-worker/index.ts'],
  outfile: `${OUTPUT}/service-worker.js`,
  bundle: true,
  minify: true,
  define: { APP_FILES: JSON.stringify(appFiles) },
});

// For the server's share pages, which cannot know the names that Metro gives them.
copyFromPackage('@expo-google-fonts/barlow/400Regular/Barlow_400Regular.ttf', 'text.ttf');
copyFromPackage(
  '@expo-google-fonts/barlow-condensed/600SemiBold/BarlowCondensed_600SemiBold.ttf',
  'titles.ttf',
);

// Browsers accept Brotli only over HTTPS or on localhost.
for (const file of globSync(`${OUTPUT}/**/*.{js,mjs,css,ttf}`)) {
  const bytes = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
  writeFileSync(`${file}.gz`, gzipSync(bytes));
}
