import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';

/** Asserts that a call is refused with this status, and returns the error. */
export async function refused(call: Promise<unknown>, status: number) {
  const error = await call.then(
    () => assert.fail(`Expected a ${status}, but the call succeeded.`),
    (thrown) => thrown,
  );
  assert.equal(error.status, status, `Expected a ${status}, got ${error.status}: ${error.message}`);
  return error;
}

/** Repeats an assertion until it holds. The wait only bounds a failure; it is not a measurement. */
export async function eventually<Result>(assertion: () => Result, patienceMs = 15_000) {
  const deadline = Date.now() + patienceMs;
  for (;;) {
    try {
      return await assertion();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(20);
    }
  }
}
