import { ValidationError, type AnySchema, type InferType } from 'yup';
import { invalid, type FieldErrors } from './errors.ts';

const MAX_NESTING = 8;

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    // The parser's own message quotes the input, which may hold a position.
    throw invalid('That is not valid JSON.');
  }
}

/** Checks and tidies untrusted input, drops unknown fields, and throws a 400 naming each fault. */
export function parseInput<Schema extends AnySchema>(
  schema: Schema,
  input: unknown,
): InferType<Schema> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    throw invalid('Send a JSON object.');
  }
  refuseWhatBreaksYup(input, 1);
  try {
    return schema.validateSync(input, { abortEarly: false, stripUnknown: true });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: FieldErrors = {};
    for (const { path, message } of error.inner) if (path) fields[path] ??= message;
    throw invalid(error.errors[0] ?? error.message, fields);
  }
}

function refuseWhatBreaksYup(value: object, depth: number): void {
  if (depth > MAX_NESTING) throw invalid(`Nest at most ${MAX_NESTING} levels deep.`);
  for (const [key, child] of Object.entries(value) as [string, unknown][]) {
    if (key in Object.prototype) throw invalid(`"${key}" cannot be a field's name.`);
    if (typeof child === 'object' && child !== null) refuseWhatBreaksYup(child, depth + 1);
  }
}
