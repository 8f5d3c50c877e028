import { createReadStream } from 'node:fs';
import { open } from 'node:fs/promises';
import { pipeline } from 'node:stream/promises';
import { OSMTransform } from 'osm-pbf-parser-node';
import { PbfReader } from 'pbf';
import { OperatorError } from '../operator-error.ts';

export type Tags = Record<string, string | undefined>;

export type OsmElement = { id: number; tags?: Tags } & (
  | { type: 'node'; lat: number; lon: number }
  | { type: 'way'; refs: number[] }
  | { type: 'relation'; members: { type: string; ref: number; role: string }[] }
);

const BLOCK_HEADER_BYTES = 256;

/**
 * Streams an .osm.pbf: nodes before ways, each in order of id, and relations at any point.
 * Whatever is wrong with the file is thrown as a message that names it.
 */
export async function readOsm(
  file: string,
  visit: (element: OsmElement) => void,
  onProgress?: (share: number) => void,
): Promise<void> {
  const size = await checkBlocks(file);
  const bytes = createReadStream(file);
  const lastIds = { node: -1, way: -1, relation: -1 };

  function visitInOrder(element: OsmElement): void {
    if (element.id < 0) {
      throw new OperatorError('The extract has negative ids. Mend it with: osmium renumber');
    }
    if (element.id <= lastIds[element.type] || (element.type === 'node' && lastIds.way !== -1)) {
      throw new OperatorError(
        'The extract is not sorted by type and id. Mend it with: osmium sort',
      );
    }
    lastIds[element.type] = element.id;
    visit(element);
  }

  let visitFailure: unknown;
  await pipeline(bytes, new Decoder(), async (batches: AsyncIterable<OsmElement[]>) => {
    for await (const batch of batches) {
      try {
        // The file's header comes as an element without a type.
        for (const element of batch) if (element.type) visitInOrder(element);
      } catch (error) {
        throw (visitFailure = error);
      }
      onProgress?.(bytes.bytesRead / size);
    }
  }).catch((cause: Error) => {
    throw visitFailure ?? new OperatorError(`The extract is damaged: ${cause.message}`, { cause });
  });
}

/** The library throws from inside the stream, which would end the process. */
class Decoder extends OSMTransform {
  override _transform(
    chunk: Buffer,
    encoding: BufferEncoding,
    done: (error?: Error | null) => void,
  ): void {
    try {
      super._transform(chunk, encoding, done);
    } catch (error) {
      done(error as Error);
    }
  }
}

/** Hops from block to block, which finds a wrong or cut-off file at once. Returns its size. */
async function checkBlocks(file: string): Promise<number> {
  await using handle = await open(file).catch((cause: Error) => {
    throw new OperatorError(`Cannot read the extract: ${cause.message}`, { cause });
  });
  const stats = await handle.stat();
  const head = Buffer.alloc(BLOCK_HEADER_BYTES);
  if (stats.isFile()) await handle.read(head, { position: 0 });
  if (!head.includes('OSMHeader')) {
    const advice = /<\?xml|<osm|^BZh/.test(head.toString('latin1'))
      ? 'It looks like XML. Convert it with: osmium cat -o extract.osm.pbf'
      : 'Download an extract whose name ends in .osm.pbf.';
    throw new OperatorError(`That is not an OpenStreetMap PBF file. ${advice}`);
  }

  let position = 0;
  while (position < stats.size) {
    await handle.read(head.fill(0), { position });
    const headerBytes = head.readUInt32BE();
    if (position + 4 + headerBytes > stats.size || headerBytes === 0) break;
    const header = { dataBytes: 0 };
    new PbfReader(head.subarray(4, 4 + headerBytes)).readFields((field, _, reader) => {
      if (field === 3) header.dataBytes = reader.readVarint();
    }, header);
    position += 4 + headerBytes + header.dataBytes;
  }
  if (position !== stats.size)
    throw new OperatorError('The extract is cut short. Download it again.');
  return stats.size;
}
