import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../../operator-error.ts';
import { valhallaConfig } from './config.ts';

/** The builder reports no progress, but logs about this many lines. */
const TYPICAL_LOG_LINES = 130;

export const ENGINE_NEEDS =
  'It needs an Apple-silicon Mac, or Linux (WSL too) with glibc and libbsd: apt-get install libbsd0';

/** What the system's loader exits with when a library is missing. */
const CANNOT_LOAD = 127;

export async function buildGraph(
  osmFile: string,
  elevationFolder: string,
  graphFolder: string,
  onProgress: (share: number) => void,
): Promise<void> {
  const valhalla = dirname(fileURLToPath(import.meta.resolve('@valhallajs/valhallajs')));
  const program = join(valhalla, process.platform, process.arch, 'valhalla_build_tiles');
  const config = JSON.stringify(valhallaConfig(graphFolder, elevationFolder));
  const builder = spawn(program, ['--inline-config', config, resolve(osmFile)]);

  const log: string[] = [];
  for (const stream of [builder.stdout, builder.stderr]) {
    createInterface(stream).on('line', (line) =>
      onProgress(Math.min(0.99, log.push(line) / TYPICAL_LOG_LINES)),
    );
  }
  const [code, signal] = await once(builder, 'close').catch((error: Error) => {
    throw cannotStart(error.message);
  });
  const lastWords = log.slice(-3).join('\n');
  if (code === CANNOT_LOAD) throw cannotStart(lastWords);
  if (signal === 'SIGKILL') {
    throw new OperatorError(
      'Building the routing graph was killed, likely for lack of memory. Try a smaller extract.',
    );
  }
  if (code !== 0) throw new OperatorError(`The routing graph could not be built:\n${lastWords}`);
  onProgress(1);
}

function cannotStart(reason: string): OperatorError {
  return new OperatorError(`The routing engine cannot start: ${reason}\n${ENGINE_NEEDS}`);
}
