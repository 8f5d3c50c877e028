import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { dirname, join, resolve } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { OperatorError } from '../../operator-error.ts';
import { valhallaConfig } from './config.ts';

/** The builder reports no progress, but logs about this many lines. */
const TYPICAL_LOG_LINES = 130;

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
  const [code] = await once(builder, 'close').catch((cause: Error) => {
    const needs = 'It runs on Linux, on Apple-silicon Macs, and on Windows under WSL.';
    throw new OperatorError(`The routing engine cannot start: ${cause.message}. ${needs}`, {
      cause,
    });
  });
  if (code !== 0)
    throw new OperatorError(`The routing graph could not be built:\n${log.slice(-3).join('\n')}`);
  onProgress(1);
}
