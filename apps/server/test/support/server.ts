import { after } from 'node:test';
import { launchServer } from './launch.ts';

export { befriend } from './launch.ts';

/** `launchServer`, stopped when the calling file or test ends. */
export async function startTestServer(env, options) {
  const server = await launchServer(env, options);
  after(() => server.stop());
  return server;
}
