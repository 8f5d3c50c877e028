import { mkdir, open, readdir, readFile, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';
import { waitForLock } from 'fs-native-extensions';
import { factsFile, type Region, type RegionFacts } from './region.ts';

const DRAFT = '.draft';

export const regionsFolder = (dataDir: string): string => join(dataDir, 'regions');

export async function readRegion(folder: string): Promise<Region> {
  return { ...(JSON.parse(await readFile(factsFile(folder), 'utf8')) as RegionFacts), folder };
}

async function readAll(root: string): Promise<Region[]> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  const names = (await readdir(root)).filter((name) => !name.startsWith('.'));
  const regions = await Promise.all(names.map((name) => readRegion(join(root, name))));
  return regions.sort((a, b) => a.imported_at.localeCompare(b.imported_at));
}

const keyOf = (name: string): string => name.toLowerCase();

/** The newest import of each name. */
export async function installedRegions(root: string): Promise<Region[]> {
  return [...new Map((await readAll(root)).map((region) => [keyOf(region.name), region])).values()];
}

/** One change at a time, with an empty draft folder that is gone afterwards, whatever happens. */
export async function changeRegions<Result>(
  root: string,
  change: (draft: string) => Promise<Result>,
): Promise<Result> {
  await mkdir(root, { recursive: true, mode: 0o700 });
  await using lock = await open(join(root, '.lock'), 'a');
  await waitForLock(lock.fd);
  const draft = join(root, DRAFT);
  const clear = (): Promise<void> => rm(draft, { recursive: true, force: true });
  await clear();
  await mkdir(draft);
  return await change(draft).finally(clear);
}

/** A region appears in one rename, so an import that is cut short leaves the old state whole. */
export async function publishDraft(root: string, { id, name }: RegionFacts): Promise<void> {
  await rename(join(root, DRAFT), join(root, id));
  await removeRegions(root, name, id);
}

/** Inside `changeRegions`. Returns whether there was such a region. */
export async function removeRegions(
  root: string,
  name: string,
  exceptId?: string,
): Promise<boolean> {
  const doomed = (await readAll(root)).filter(
    (each) => keyOf(each.name) === keyOf(name) && each.id !== exceptId,
  );
  await mkdir(join(root, DRAFT), { recursive: true });
  for (const { id, folder } of doomed) await rename(folder, join(root, DRAFT, id));
  return doomed.length > 0;
}
