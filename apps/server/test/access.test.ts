import { testAccessTable } from './support/access-table.ts';
import { catchPushes } from './support/push.ts';
import { startTestServer } from './support/server.ts';

const push = catchPushes();
testAccessTable(await startTestServer({}, { push }), { push });
