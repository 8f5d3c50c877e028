import assert from 'node:assert/strict';
import { test } from 'node:test';
import { getConfig } from '@car-meet-map/contract/config';
import { validateStyleMin } from '@maplibre/maplibre-gl-style-spec';
import { PbfReader } from 'pbf';
import sharp from 'sharp';
import { mapConfig } from '../src/features/map/feature.ts';
import { BUNDLED } from '../src/geo/bundled.ts';
import { startTestServer } from './support/server.ts';
import { openMap } from './support/tiles.ts';

const server = await startTestServer();
const { map } = await server.anonymous.call(getConfig);
const { style, tileOf, layersAt } = await openMap(server);

test('both styles are valid, and credit OpenStreetMap', async () => {
  for (const path of Object.values(map.styles)) {
    const served = await (await fetch(server.url + path)).json();
    assert.deepEqual(validateStyleMin(served), []);
    assert.match(served.sources.streets.attribution, /OpenStreetMap contributors/);
  }
});

test('a tile of the city has named streets and the river', async () => {
  const { street, water } = await layersAt('streets', 13, 57.7, 11.95);
  const names = Array.from({ length: street.length }, (_, n) => street.feature(n).properties.name);
  assert.ok(names.includes('Andra Långgatan'));
  assert.ok(water.length > 0);
});

test('the rest of the world has land and borders, and the ocean has none', async () => {
  assert.deepEqual(Object.keys(await layersAt('world', 6, 32.5, -115)), ['land', 'borders']);
  // At the latitudes of Fiji and Chukotka, whose coasts cross the antimeridian.
  assert.equal((await layersAt('world', 8, -16.5, -20)).land, undefined);
  assert.equal((await layersAt('world', 8, 68, -2)).land, undefined);
});

test('the terrain rises from the river to the hill of Ramberget', async () => {
  async function heightAt(lat, lng) {
    const { fetching, across, down } = tileOf('terrain', 12, lat, lng);
    const pixel = {
      left: Math.floor(across * 256),
      top: Math.floor(down * 256),
      width: 1,
      height: 1,
    };
    const [red, green] = await sharp(await fetching)
      .extract(pixel)
      .raw()
      .toBuffer();
    return red * 256 + green - 32_768;
  }
  assert.ok((await heightAt(57.7015, 11.935)) < 5);
  const summit = await heightAt(57.7147, 11.9335);
  assert.ok(summit > 50 && summit < 95, `${summit} m`);
});

const glyphs = (range) => style.glyphs.replace('{fontstack}', 'Barlow').replace('{range}', range);

test('street names can be set in Latin, Greek and Cyrillic letters', async () => {
  assert.match(await (await fetch(glyphs('0-255'))).text(), /Barlow/);
  const letters = new Set();
  const inField = (wanted, read) => (field, _, pbf) => field === wanted && read(pbf);
  const readGlyph = inField(1, (pbf) => letters.add(String.fromCodePoint(pbf.readVarint())));
  const readFont = inField(3, (pbf) => pbf.readMessage(readGlyph));
  for (const letter of 'ÅłșΩЖễ') {
    const start = letter.codePointAt(0) & ~255;
    const range = await (await fetch(glyphs(`${start}-${start + 255}`))).bytes();
    new PbfReader(range).readFields(inField(1, (pbf) => pbf.readMessage(readFont)));
    assert.ok(letters.has(letter), letter);
  }
});

test('addresses outside the map are missing', async () => {
  for (const url of [glyphs('7-9'), `${server.url}/map/tiles/world/1/2/0.pbf`]) {
    assert.equal((await fetch(url)).status, 404);
  }
});

test('a named style replaces both themes, unless a light one is named too', () => {
  assert.deepEqual(mapConfig(BUNDLED, 'a').styles, { dark: 'a', light: 'a' });
  assert.deepEqual(mapConfig(BUNDLED, 'a', 'b').styles, { dark: 'a', light: 'b' });
});
