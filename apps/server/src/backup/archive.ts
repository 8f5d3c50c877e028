/** A backup's container: a gzipped tar, whose last entry vouches for all before it. */
import { createHash, type Hash } from 'node:crypto';
import { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import { extract, pack, type Pack } from 'tar-stream';

const CHECKSUM = 'checksum.sha256';
const MAX_ENTRY_BYTES = 256 * 1024 * 1024;

export interface Entry {
  name: string;
  bytes: Buffer;
}

export class DamagedBackupError extends Error {}

export function jsonEntry(name: string, value: unknown): Entry {
  return { name, bytes: Buffer.from(JSON.stringify(value)) };
}

export function writeArchive(entries: AsyncIterable<Entry>): Readable {
  const tar = pack();
  const gzip = createGzip();
  // A failure on either side ends the returned stream with that error.
  pipeline(Readable.from(tar as AsyncIterable<Buffer>), gzip).catch(() => {});
  fill(tar, entries).catch((error: Error) => gzip.destroy(error));
  return gzip;
}

async function fill(tar: Pack, entries: AsyncIterable<Entry>): Promise<void> {
  const add = ({ name, bytes }: Entry): Promise<void> =>
    new Promise((resolve, reject) => {
      tar
        .entry({ name, mode: 0o600 }, bytes, (error) => (error ? reject(error) : resolve()))
        .on('error', reject);
    });
  const hash = createHash('sha256');
  for await (const entry of entries) {
    absorb(hash, entry);
    await add(entry);
  }
  await add({ name: CHECKSUM, bytes: Buffer.from(hash.digest('hex')) });
  tar.finalize();
}

/** Damage may show only at the end, so act on no entry for good until this has finished. */
export async function* readArchive(source: AsyncIterable<Uint8Array>): AsyncGenerator<Entry> {
  const tar = extract();
  const unpacking = pipeline(source, createGunzip(), tar as unknown as NodeJS.WritableStream);
  unpacking.catch(() => {});
  const hash = createHash('sha256');
  let vouched = false;
  try {
    for await (const stream of tar) {
      const { name, size } = stream.header;
      if (vouched || size > MAX_ENTRY_BYTES) throw new Error(`${name} does not belong in it`);
      const entry = { name, bytes: await buffer(stream as AsyncIterable<Buffer>) };
      if (name === CHECKSUM) {
        vouched = entry.bytes.toString() === hash.digest('hex');
        if (!vouched) throw new Error('its checksum is wrong');
      } else {
        absorb(hash, entry);
        yield entry;
      }
    }
    await unpacking;
    if (!vouched) throw new Error('it ends too early');
  } catch (cause) {
    throw new DamagedBackupError((cause as Error).message, { cause });
  }
}

function absorb(hash: Hash, { name, bytes }: Entry): void {
  hash.update(`${name}\n${bytes.length}\n`).update(bytes);
}
