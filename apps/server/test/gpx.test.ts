import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createRoute, exportGpx, importGpx } from '@car-meet-map/contract/routes';
import { refused } from './support/expect.ts';
import { gpxOf, pointsAs, recordAndImport, trackOf } from './support/gpx.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();
const user = await server.signUp();
const read = (file) => user.call(importGpx, { body: Buffer.from(file) });

const STOPS = [
  { lat: 57.6995, lng: 11.945, label: 'Järntorget' },
  { lat: 57.689, lng: 11.908, label: 'Röda Sten' },
  { lat: 57.7143, lng: 11.9345 },
];
const ROUTE = gpxOf(`<rte><name>Kväll</name>\n${pointsAs('rtept', STOPS)}\n</rte>`);

test('route points, or waypoints, become the stops however the file was saved', async () => {
  const files = {
    plain: ROUTE,
    windows: `\uFEFF\r\n${ROUTE.replaceAll('\n', '\r\n')}`,
    utf16: Buffer.from(`\uFEFF${ROUTE.replace('UTF-8', 'UTF-16')}`, 'utf16le'),
    latin1: Buffer.from(ROUTE.replace('UTF-8', 'ISO-8859-1'), 'latin1'),
    prefixed: ROUTE.replace(/<(\/?)(\w)/g, '<$1g:$2').replace('xmlns', 'xmlns:g'),
    cdata: ROUTE.replace('Kväll', '<![CDATA[ Kväll ]]>').replaceAll('57.', ' 57,'),
    version1: `<gpx version="1.0"><name>Kv&#228;ll</name>${pointsAs('wpt', STOPS)}</gpx>`,
  };
  for (const [form, file] of Object.entries(files)) {
    assert.deepEqual(await read(file), { title: 'Kväll', stops: STOPS, fit: null }, form);
  }
});

test('an exported route comes back with its title and stops', async () => {
  const body = { title: 'Cars & <coffee>', visibility: 'friends', stops: STOPS };
  const { id } = await user.call(createRoute, { body });
  const { title, stops, fit } = await read(await user.call(exportGpx, { params: { routeId: id } }));
  assert.deepEqual([title, stops, fit.share], [body.title, STOPS, 1]);
});

test('a recorded loop becomes stops that follow the same roads', async () => {
  const { imported, share, lengthRatio } = await recordAndImport(
    user,
    [...STOPS, { lat: 57.7115, lng: 11.972 }, STOPS[0]],
    1,
  );
  assert.ok(share >= 0.95, `${share} of the drive is followed`);
  assert.ok(lengthRatio < 1.1, `${lengthRatio} times as long`);
  assert.ok(Math.abs(imported.fit.share - share) < 0.03);
});

test('where a recording leaves the roads, the reply says where', async () => {
  const acrossTheRiver = [
    { lat: 57.6995, lng: 11.938 },
    { lat: 57.7055, lng: 11.938 },
  ];
  const { fit } = await read(trackOf(acrossTheRiver));
  assert.ok(fit.share < 0.95);
  assert.ok(fit.differences[0].to_m - fit.differences[0].from_m > 200);
});

test('a file that cannot be used gets a message that names the cause', async () => {
  for (const [file, cause] of [
    ['', /not a GPX file/],
    ['<kml><Document/></kml>', /not a GPX file/],
    ['PK\u0003\u0004', /not a GPX file/],
    [ROUTE.slice(0, -20), /cut short/],
    [ROUTE.replace('</rte>', ''), /damaged at line/],
    [ROUTE.replace('57.689', '157.689'), /line 5 has no valid "lat"/],
    [gpxOf(pointsAs('wpt', STOPS.slice(0, 1))), /fewer than two points/],
    [gpxOf(pointsAs('wpt', Array(26).fill(STOPS[0]))), /26 waypoints/],
    [gpxOf('<a>'.repeat(50)), /nested too deeply/],
  ]) {
    assert.match((await refused(read(file), 400)).message, cause);
  }
});
