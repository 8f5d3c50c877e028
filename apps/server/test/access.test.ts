import { testAccessTable } from './support/access-table.ts';
import { startTestServer } from './support/server.ts';

testAccessTable(await startTestServer());
