import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { OperatorError, reasonOf } from '../../operator-error.ts';
import { refuseOversizedExtract, type Progress } from './import-region.ts';

export async function downloadExtract(
  url: string,
  file: string,
  progress: Progress,
): Promise<string> {
  const request = new AbortController();
  try {
    const { ok, status, headers, body } = await fetch(url, { signal: request.signal });
    if (!ok || !body) throw new Error(`the server answered ${status}`);
    const size = Number(headers.get('content-length'));
    refuseOversizedExtract(size);
    let received = 0;
    await pipeline(async function* () {
      for await (const chunk of body) {
        refuseOversizedExtract((received += chunk.length));
        progress('Downloading', size && Math.min(1, received / size));
        yield chunk;
      }
    }, createWriteStream(file));
    return file;
  } catch (cause) {
    request.abort();
    if (cause instanceof OperatorError) throw cause;
    throw new OperatorError(`Cannot download the extract: ${reasonOf(cause)}`, { cause });
  }
}
