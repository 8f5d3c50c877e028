import { execFileSync } from 'node:child_process';
import { hash } from 'node:crypto';
import { copyFileSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { sep } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { buildSync } from 'esbuild';
import sharp from 'sharp';

const OUTPUT = 'dist/web';

execFileSync('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT], {
  stdio: 'inherit',
  env: { ...process.env, WEB_BASE_URL: '/app' },
});

// Metro does not bundle workers.
const worker = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
copyFileSync(worker, `${OUTPUT}/maplibre-gl-worker.mjs`);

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

// Browsers accept Brotli only over HTTPS or on localhost.
for (const file of globSync(`${OUTPUT}/**/*.{js,mjs,css,ttf}`)) {
  const bytes = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
  writeFileSync(`${file}.gz`, gzipSync(bytes));
}
