import { spawn } from 'node:child_process';
import { pathToFileURL } from 'node:url';

/** Runs a program in this process's place: it gets our signals, and we exit as it does. */
export function handOver(program, args, stdio = 'inherit') {
  const child = spawn(program, args, { stdio });
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => child.kill(signal));
  child.on('exit', (code) => process.exit(code ?? 1));
}

/** Runs the server's command line with our arguments: in this process, if it is that Node. */
export async function runCommandLine(node, main) {
  if (node === process.execPath) return void (await import(pathToFileURL(main).href));
  // The channel closes if we are killed outright, which tells the server to stop.
  handOver(node, [main, ...process.argv.slice(2)], ['inherit', 'inherit', 'inherit', 'ipc']);
}
