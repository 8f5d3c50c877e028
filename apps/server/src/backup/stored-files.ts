import { readdir } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';

/** The keys of everything in a file store's folder, without writes that are still in progress. */
export async function listStoredFiles(root: string): Promise<string[]> {
  const found = await readdir(root, { recursive: true, withFileTypes: true }).catch(
    (error: NodeJS.ErrnoException) => {
      if (error.code === 'ENOENT' && error.path === root) return [];
      throw error;
    },
  );
  return found
    .filter((each) => each.isFile() && !each.name.endsWith('.part'))
    .map(({ parentPath, name }) => relative(root, join(parentPath, name)).replaceAll(sep, '/'))
    .sort();
}
