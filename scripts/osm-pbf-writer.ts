/** Writes OpenStreetMap's PBF format. The field numbers are those of its osmformat.proto. */
import { deflateSync } from 'node:zlib';
import { PbfWriter } from 'pbf';

export interface OsmWay {
  id: number;
  tags: Record<string, string>;
  nodeIds: number[];
}

const ELEMENTS_PER_BLOCK = 8000;
const UNITS_PER_DEGREE = 1e7;

function message(write: (fields: PbfWriter) => void): Uint8Array {
  const fields = new PbfWriter();
  write(fields);
  return fields.finish();
}

function block(type: 'OSMHeader' | 'OSMData', data: Uint8Array): Buffer {
  const blob = message((fields) => {
    fields.writeVarintField(2, data.length);
    fields.writeBytesField(3, deflateSync(data));
  });
  const header = message((fields) => {
    fields.writeStringField(1, type);
    fields.writeVarintField(3, blob.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, blob]);
}

function dataBlock(strings: Iterable<string>, group: Uint8Array): Buffer {
  const table = message((fields) => {
    for (const text of strings) fields.writeStringField(1, text);
  });
  const data = message((fields) => {
    fields.writeBytesField(1, table);
    fields.writeBytesField(2, group);
  });
  return block('OSMData', data);
}

const deltas = (values: number[]): number[] => values.map((v, i) => v - (values[i - 1] ?? 0));

function nodeBlock(points: number[][], firstId: number): Buffer {
  const units = (axis: number): number[] =>
    deltas(points.map((point) => Math.round((point[axis] ?? 0) * UNITS_PER_DEGREE)));
  const dense = message((fields) => {
    fields.writePackedSVarint(1, deltas(points.map((_, index) => firstId + index)));
    fields.writePackedSVarint(8, units(1));
    fields.writePackedSVarint(9, units(0));
    fields.writePackedVarint(
      10,
      points.map(() => 0),
    );
  });
  return dataBlock(
    [''],
    message((group) => group.writeBytesField(2, dense)),
  );
}

function wayBlock(ways: OsmWay[]): Buffer {
  const strings = new Map([['', 0]]);
  const indexOf = (text: string): number =>
    strings.get(text) ?? strings.set(text, strings.size).size - 1;
  const group = message((fields) => {
    for (const { id, tags, nodeIds } of ways) {
      const way = message((wayFields) => {
        wayFields.writeVarintField(1, id);
        wayFields.writePackedVarint(2, Object.keys(tags).map(indexOf));
        wayFields.writePackedVarint(3, Object.values(tags).map(indexOf));
        wayFields.writePackedSVarint(8, deltas(nodeIds));
      });
      fields.writeBytesField(3, way);
    }
  });
  return dataBlock(strings.keys(), group);
}

function* batchesOf<Item>(items: Iterable<Item>): Generator<Item[]> {
  let batch: Item[] = [];
  for (const item of items) {
    if (batch.push(item) < ELEMENTS_PER_BLOCK) continue;
    yield batch;
    batch = [];
  }
  if (batch.length > 0) yield batch;
}

/** The file, block by block. Nodes are `[lng, lat]`, with ids counting from 1. Ways go in order of id. */
export function* osmPbfBlocks(
  nodes: Iterable<number[]>,
  ways: Iterable<OsmWay>,
): Generator<Buffer> {
  const header = message((fields) => {
    for (const feature of ['OsmSchema-V0.6', 'DenseNodes']) fields.writeStringField(4, feature);
    fields.writeStringField(5, 'Sort.Type_then_ID');
  });
  yield block('OSMHeader', header);
  yield* batchesOf(nodes).map((batch, index) => nodeBlock(batch, 1 + index * ELEMENTS_PER_BLOCK));
  yield* batchesOf(ways).map(wayBlock);
}

export function writeOsmPbf(nodes: number[][], ways: OsmWay[]): Buffer {
  return Buffer.concat([...osmPbfBlocks(nodes, ways)]);
}
