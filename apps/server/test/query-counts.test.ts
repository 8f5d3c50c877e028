import assert from 'node:assert/strict';
import { test } from 'node:test';
import { cancelMeet } from '@car-meet-map/contract/meets';
import { listNotices } from '@car-meet-map/contract/notices';
import { deleteAccount } from '../src/features/account-data/deletion.ts';
import { block } from '../src/features/blocks/blocks.ts';
import { about, answer, hostMeet, reread } from './support/meets.ts';
import { startTestServer } from './support/server.ts';

const server = await startTestServer();

/** Two drivers, each a guest at some meets of the other's. */
async function regulars(meetsEach) {
  const [ann, bo] = [await server.signUp('ann'), await server.signUp('bo')];
  const visit = async (guest, host) => answer(guest, await hostMeet(server, host));
  const anns = await Array.fromAsync({ length: meetsEach }, () => visit(bo, ann));
  const bos = await Array.fromAsync({ length: meetsEach }, () => visit(ann, bo));
  return { ann, bo, anns, bos };
}

async function queriesOf(change, ...args) {
  let count = 0;
  const counter = {
    transformQuery: ({ node }) => node,
    transformResult: async ({ result }) => (count++, result),
  };
  await server.context.transact((tx) =>
    change(server.context, { ...tx, db: tx.db.withPlugin(counter) }, ...args),
  );
  assert.ok(count > 0);
  return count;
}

test('a block takes as many queries for five shared meets as for one', async () => {
  const [few, many] = [await regulars(1), await regulars(5)];
  assert.equal(
    await queriesOf(block, many.ann.id, many.bo.id),
    await queriesOf(block, few.ann.id, few.bo.id),
  );
  for (const meet of many.anns) assert.equal((await reread(many.ann, meet)).rsvp_counts.going, 0);
  for (const meet of many.bos) assert.equal((await reread(many.bo, meet)).rsvp_counts.going, 0);
});

test("so does deleting a host's account, and a guest hears of each cancellation once", async () => {
  const [few, many] = [await regulars(1), await regulars(5)];
  await many.ann.call(cancelMeet, about(many.anns[0]));
  assert.equal(
    await queriesOf(deleteAccount, many.ann.id),
    await queriesOf(deleteAccount, few.ann.id),
  );
  const { items } = await many.bo.call(listNotices);
  assert.deepEqual(
    items.map(({ data }) => `${data.type} ${data.meet_id}`).sort(),
    many.anns.map(({ id }) => `cancelled ${id}`).sort(),
  );
});
