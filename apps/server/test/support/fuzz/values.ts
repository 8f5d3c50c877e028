/** Generates input from a JSON Schema: first a value that should pass, then that value spoiled. */
import * as fc from 'fast-check';
import { STOPS } from '../club.ts';

/** JSON that `JSON.stringify` cannot write, such as a number that parses as Infinity. */
const raw = (text) => JSON.rawJSON(text);
const nested = (depth) => (depth === 0 ? 1 : [nested(depth - 1)]);
const cursor = (keys) => Buffer.from(JSON.stringify(keys)).toString('base64url');

const CHARACTERS = ['', ' ', '\0', 'a\0b', '\ud800', 'a\udc00', '\uffff', '\u202e', '\r\n', 'İß'];
const SYNTAX = ["'", '"', '\\', '%', '%_', '%E0', '../..', '<b>', 'a & | ! (:*', '$1', '__proto__'];
const LOOKALIKES = ['NaN', 'Infinity', '-0', '1e400', '0x10', 'null', 'true', '9'.repeat(30)];
const LONG = ['x'.repeat(3000), `e${'\u0301'.repeat(900)}`, '👨‍👩‍👧‍👦'.repeat(70)];
const DATES = [
  '0000-01-01T00:00Z',
  '2027-02-30T25:61',
  '+275760-09-13T00:00Z',
  '9999-12-31T23:59-23:59',
];
const NO_SUCH_ID = '00000000-0000-0000-0000-000000000000';
const EDGES = [0, -1, 0.5, 90, -90, 180, -180, 360, 2 ** 31, 2 ** 53, -(2 ** 63), 1e308, 5e-324];

const awkwardText = fc.constantFrom(
  ...[CHARACTERS, SYNTAX, LOOKALIKES, LONG, DATES, NO_SUCH_ID].flat(),
);
const awkwardNumber = fc.constantFrom(...EDGES, raw('1e999'), raw('-1e999'));
const anyText = fc.oneof(
  { weight: 4, arbitrary: awkwardText },
  fc.string({ unit: 'binary' }),
  fc.array(fc.oneof(awkwardText, awkwardNumber, fc.constant(null)), { maxLength: 3 }).map(cursor),
);
export const anyValue = fc.oneof(
  anyText,
  awkwardNumber,
  fc.constantFrom(null, undefined, true, [], {}, [null], nested(40), Array(300).fill('a')),
  fc.constantFrom({ length: 1e9 }, { toString: 1 }, JSON.parse('{"__proto__":{"id":1}}')),
  fc.jsonValue({ maxDepth: 2 }),
);

/** What a schema cannot say, such as where the roads are. */
const BY_NAME = {
  ...STOPS[0],
  stops: STOPS,
  west: 11,
  south: 57,
  east: 12,
  north: 58,
  bbox: [11, 57, 12, 58],
  starts_at: 'now',
  email: 'fuzz@example.com',
  range: '0-255',
};

const typeOf = (schema) => [schema.type].flat()[0];

/** `known` gives real values by a field's name, such as ids, so that requests get past the lookup. */
export function plausible(schema, known, name = '') {
  const values = known(name);
  if (values.length > 0) return fc.constantFrom(...values);
  if (Object.hasOwn(BY_NAME, name)) return fc.constant(BY_NAME[name]);
  if (schema.enum) return fc.constantFrom(...schema.enum);
  switch (typeOf(schema)) {
    case 'object': {
      const fields = Object.entries(schema.properties ?? {});
      const record = fields.map(([key, field]) => [key, plausible(field, known, key)]);
      const requiredKeys = schema.required ?? [];
      return fc.record(Object.fromEntries(record), { requiredKeys, noNullPrototype: true });
    }
    case 'array': {
      const item = plausible(schema.items ?? {}, known, name.replace(/s$/, ''));
      return fc.array(item, { minLength: schema.minItems ?? 1, maxLength: 3 });
    }
    case 'number':
    case 'integer':
      return fc.constant(schema.minimum ?? 1);
    case 'boolean':
      return fc.boolean();
    default:
      return fc.stringMatching(schema.pattern ? new RegExp(schema.pattern) : /^[a-z]{3,12}$/);
  }
}

/** One part is replaced, most often by a value of its own type, which validation may let through. */
export function spoiled(schema, value) {
  const type = typeOf(schema);
  const fields = Object.entries(schema.properties ?? {});
  let likely = anyValue;
  if (type === 'string') likely = anyText;
  if (type === 'number' || type === 'integer') likely = fc.oneof(awkwardNumber, fc.double());
  if (fields.length > 0) {
    const each = fields.map(([key, field]) =>
      spoiled(field, value?.[key]).map((bad) => ({ ...value, [key]: bad })),
    );
    likely = fc.oneof(...each);
  }
  if (type === 'array' && value?.length > 0) {
    const item = [schema.items ?? {}].flat()[0];
    const each = value.map((good, at) => spoiled(item, good).map((bad) => value.with(at, bad)));
    likely = fc.oneof(...each);
  }
  return fc.oneof({ weight: 5, arbitrary: likely }, anyValue);
}

/** A real file, cut short or with some bytes overwritten. */
export function damaged(file) {
  const edits = fc.array(fc.tuple(fc.nat(file.length - 1), fc.nat(255)), { maxLength: 6 });
  return fc.tuple(edits, fc.option(fc.nat(file.length), { freq: 2 })).map(([changes, length]) => {
    const copy = Buffer.from(file);
    for (const [at, byte] of changes) copy[at] = byte;
    return copy.subarray(0, length ?? file.length);
  });
}
