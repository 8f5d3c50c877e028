import { before, describe } from 'node:test';
import { testAccessTable } from '../support/access-table.ts';
import { startCluster, via } from '../support/cluster.ts';

const { server, startProcess } = await startCluster();
const [survivor, victim] = [await startProcess(), await startProcess()];

describe('with the driver on one process and the viewers on another', () => {
  testAccessTable(server, {
    driverVia: (user) => via(victim, user),
    viewerVia: (user) => via(survivor, user),
  });
});

describe('after that process is killed, with the driver on a third', () => {
  before(() => victim.stop('SIGKILL'));
  testAccessTable(server, { viewerVia: (user) => via(survivor, user) });
});
