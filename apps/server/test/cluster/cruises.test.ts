import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setCruiseSharing } from '@car-meet-map/contract/cruises';
import { startCluster, via } from '../support/cluster.ts';
import { about, drive, join, newCruise, remove } from '../support/cruises.ts';
import { eventually } from '../support/expect.ts';

const { server, startProcess } = await startCluster();
const other = await startProcess();

test("a cruise's pins, and their revoking, cross processes", async () => {
  const { leader, cruise } = await newCruise(server);
  const [driver, viewer] = [await server.signUp(), via(other, await server.signUp())];
  await join(driver, cruise, true);
  await join(viewer, cruise);
  const [, watching] = [await drive(driver, cruise), await drive(viewer, cruise)];
  const sees = (...ids) => eventually(() => assert.deepEqual([...watching.seen], ids));
  await sees(driver.id);
  assert.equal(watching.pins.size, 0, 'It is not on the main map.');

  for (const show_to_members of [false, true]) {
    await driver.call(setCruiseSharing, about(cruise, { show_to_members }));
    await (show_to_members ? sees(driver.id) : sees());
  }
  await remove(leader, cruise, viewer);
  await sees();
  assert.ok(watching.heard('GONE'));
});
