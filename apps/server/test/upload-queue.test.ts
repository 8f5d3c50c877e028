import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setImmediate as settled } from 'node:timers/promises';
import { putAvatar } from '@car-meet-map/contract/photos';
import { UploadQueue } from '../src/http/upload-queue.ts';
import { photo } from './support/photos.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();

test("an upload waits for its sender's turn and for room, and holds up nobody else", async () => {
  const [queue, admitted] = [new UploadQueue(), []];
  const upload = (sender, megabytes) =>
    queue.admit(sender, megabytes * 2 ** 20).then((done) => (admitted.push(sender), done));
  const [first] = [upload('a', 10), upload('a', 10), upload('a', 1), upload('b', 40)];
  void upload('c', 10);
  await settled();
  assert.deepEqual(admitted, ['a', 'a', 'b']);
  (await first)();
  await settled();
  assert.deepEqual(admitted.slice(3).sort(), ['a', 'c']);
});

test('uploads that are refused or abandoned give their turns back', async () => {
  const user = await server.signUp();
  const put = (options) =>
    fetch(`${server.url}/media/avatars/${user.id}.jpg`, {
      method: 'PUT',
      headers: { authorization: `Bearer ${user.token}` },
      duplex: 'half',
      ...options,
    });
  const stalled = () => new ReadableStream({ start: (out) => out.enqueue(new Uint8Array(9)) });
  const attempts = [1, 2, 3, 4].flatMap(() => [
    put({ body: stalled(), signal: AbortSignal.timeout(300) }),
    put({ body: 'not a photo' }),
    put({ body: new Uint8Array(3 * 2 ** 20) }),
  ]);
  await Promise.allSettled(attempts);
  assert.ok(await user.call(putAvatar, { params: { userId: user.id }, body: await photo() }));
});
