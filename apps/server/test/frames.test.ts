import assert from 'node:assert/strict';
import { test } from 'node:test';
import { Receiver } from 'ws';
import { systemClock } from '../src/services/clock.ts';
import { binaryFrame } from '../src/socket/binary-frame.ts';
import { Outbox } from '../src/socket/outbox.ts';
import { eventually } from './support/expect.ts';

test('ws reads our frames back, at each edge of the three length forms', () => {
  const everyByte = Buffer.from(Array.from({ length: 70_000 }, (_, n) => n % 256));
  const payloads = [1, 125, 126, 65_535, 65_536].map((length) => everyByte.subarray(-length));
  const read = [];
  const receiver = new Receiver({ allowSynchronousEvents: true });
  receiver.on('message', (payload, isBinary) => read.push(isBinary && payload));
  receiver.write(Buffer.from(payloads.map(binaryFrame).join(''), 'latin1'));
  assert.deepEqual(read, payloads);
});

test('a rush of messages arrives whole and in order, in few frames', async (t) => {
  t.mock.method(performance, 'now', () => 1);
  const outbox = new Outbox(systemClock);
  t.after(() => outbox.stop());
  const sockets = Array.from({ length: 100 }, () => {
    const frames = [];
    return { frames, sendFrame: (frame) => frames.push(JSON.parse(frame)) };
  });
  const numbers = Array.from({ length: 50 }, (_, n) => n);
  for (const n of numbers) for (const socket of sockets) outbox.send(socket, `${n}`);

  assert.deepEqual(sockets[0].frames, numbers.slice(0, 10));
  for (const { frames } of sockets) {
    await eventually(() => assert.deepEqual(frames.flat(), numbers));
    assert.equal(frames.length, 11);
  }
});
