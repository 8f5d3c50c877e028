import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { after } from 'node:test';
import { eventually } from './expect.ts';

const MAIN = join(import.meta.dirname, '../../src/cli/main.ts');

/** Runs `car-meet-map` in a process of its own, with only these settings. */
export function runCommand(args, settings) {
  const { PATH, HOME, XDG_CACHE_HOME } = process.env;
  const env = { PATH, HOME, XDG_CACHE_HOME, PORT: '0', ...settings };
  const child = spawn(process.execPath, [MAIN, ...args], { env });
  const exited = once(child, 'close').then(([code]) => code);
  after(() => child.kill('SIGKILL'));

  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (output += text));

  /** Waits for a line, and returns the pattern's first group. */
  const printed = (pattern) =>
    eventually(() => (assert.match(output, pattern), pattern.exec(output)[1]), 90_000);

  return {
    exited,
    printed,
    output: () => output,
    ready: () => printed(/is ready at (\S+)/),
    stop: (signal = 'SIGTERM') => (child.kill(signal), exited),
  };
}
