import { once } from 'node:events';
import { rmSync } from 'node:fs';

export default async function stopServer() {
  const { child, DATA_DIR } = globalThis.testServer;
  child.kill();
  await once(child, 'exit');
  rmSync(DATA_DIR, { recursive: true });
}
