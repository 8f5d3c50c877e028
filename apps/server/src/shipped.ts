import { join } from 'node:path';

/**
 * A file that comes with the program, by its path from the project's root. The release lists it under
 * `files` in package.json, and keeps its bundle in `dist/`, at the same depth as this module.
 */
export function shipped(path: string): string {
  return join(import.meta.dirname, '../../..', path);
}
