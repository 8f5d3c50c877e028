import { once } from 'node:events';
import { createServer } from 'node:http';
import { gunzipSync } from 'node:zlib';

/** Takes what Sentry's SDKs send, on loopback. `received` is all of it, addresses and headers too. */
export async function startSentryMock() {
  const events = [];
  let received = '';
  const server = createServer(async (request, response) => {
    const chunks = [];
    for await (const chunk of request) chunks.push(chunk);
    const bytes = Buffer.concat(chunks);
    const body = String(request.headers['content-encoding'] === 'gzip' ? gunzipSync(bytes) : bytes);
    received += [request.url, ...request.rawHeaders, body].join('\n');

    // An envelope is lines of JSON, in which a header comes before each item.
    const lines = body
      .split('\n')
      .filter(Boolean)
      .map((line) => JSON.parse(line));
    events.push(...lines.filter((_, index) => lines[index - 1]?.type === 'event'));
    response.writeHead(200, { 'access-control-allow-origin': '*' }).end('{}');
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    dsn: `http://publickey@127.0.0.1:${server.address().port}/1`,
    events,
    received: () => received,
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
}
