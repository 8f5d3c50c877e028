import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { TICK_MS } from '../../src/features/presence/ticker.ts';
import { eventually } from './expect.ts';

const UNKNOWN = { tag: { type: 'settle' } };

/** The server answers an unknown message in turn, so its refusal marks a place in the stream. */
export async function roundTrip(client) {
  const before = client.errors.length;
  client.send(UNKNOWN);
  await eventually(() => assert.ok(client.errors.length > before));
  client.errors.pop();
}

/**
 * For asserting that something did not happen: waits until the server has handled all that these
 * sockets sent, has had a tick, and all that it sent them has arrived.
 */
export async function settle(...clients) {
  await Promise.all(clients.map(roundTrip));
  await sleep(TICK_MS);
  await Promise.all(clients.map(roundTrip));
}
