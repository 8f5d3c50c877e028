import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { findOnPath, giveUp } from './run.js';

const ANY_PORT = -1;

/** Starts a NATS server on loopback. It ends with this process at the latest. */
export async function startNats() {
  let running = await launch(ANY_PORT);
  const { port } = running;
  const stop = () => (running.child.kill('SIGKILL'), running.exited);
  process.on('exit', stop);
  return {
    url: `nats://127.0.0.1:${port}`,
    pid: () => running.child.pid,
    /** Reads one of the server's monitoring pages, such as `connz`. */
    monitor: async (page) => (await fetch(`http://127.0.0.1:${running.httpPort}/${page}`)).json(),
    stop,
    async restart(whileDown) {
      await stop();
      try {
        await whileDown();
      } finally {
        running = await launch(port);
      }
    },
  };
}

async function launch(wantedPort) {
  const program = findOnPath('nats-server');
  if (!program) giveUp('This needs NATS: install "nats-server" with your package manager.');
  const args = ['--addr', '127.0.0.1', '--port', `${wantedPort}`, '--http_port', `${ANY_PORT}`];
  const child = spawn(program, args, { stdio: ['ignore', 'ignore', 'pipe'] });
  const exited = once(child, 'exit');

  let log = '';
  for await (const line of createInterface({ input: child.stderr })) {
    log += `${line}\n`;
    if (!line.includes('Server is ready')) continue;
    const portOf = (what) => Number(new RegExp(`${what} on 127.0.0.1:(\\d+)`).exec(log)?.[1]);
    setImmediate(() => child.stderr.resume());
    return { child, exited, port: portOf('client connections'), httpPort: portOf('http monitor') };
  }
  throw new Error(`nats-server did not start:\n${log}`);
}
