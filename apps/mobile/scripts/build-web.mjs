import { execFileSync } from 'node:child_process';
import { copyFileSync, globSync, readFileSync, writeFileSync } from 'node:fs';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';

const OUTPUT = 'dist/web';

execFileSync('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT], {
  stdio: 'inherit',
  env: { ...process.env, WEB_BASE_URL: '/app' },
});

// Metro does not bundle workers.
const worker = new URL(import.meta.resolve('maplibre-gl/dist/maplibre-gl-worker.mjs'));
copyFileSync(worker, `${OUTPUT}/maplibre-gl-worker.mjs`);

// Browsers accept Brotli only over HTTPS or on localhost.
for (const file of globSync(`${OUTPUT}/**/*.{js,mjs,css,ttf}`)) {
  const bytes = readFileSync(file);
  const params = { [constants.BROTLI_PARAM_QUALITY]: 6 };
  writeFileSync(`${file}.br`, brotliCompressSync(bytes, { params }));
  writeFileSync(`${file}.gz`, gzipSync(bytes));
}
