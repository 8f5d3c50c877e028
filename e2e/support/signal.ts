import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/**
 * A relay between a phone and the server, which a test can cut. The browser's own offline switch
 * leaves sockets open, and does not reach a service worker.
 */
export async function startRelay(serverUrl) {
  const links = new Set();
  let isCut = false;
  const relay = createServer((phone) => {
    if (isCut) return phone.resetAndDestroy();
    const server = connect(new URL(serverUrl).port, '127.0.0.1');
    for (const link of [phone, server]) {
      links.add(link);
      link.on('error', () => {});
      link.on('close', () => [phone, server].forEach((end) => (end.destroy(), links.delete(end))));
    }
    phone.pipe(server).pipe(phone);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');

  function cut() {
    isCut = true;
    for (const link of links) link.destroy();
  }
  return {
    url: `http://127.0.0.1:${relay.address().port}`,
    cut,
    mend: () => void (isCut = false),
    stop: () => (cut(), relay.close()),
  };
}
