/** Keeps a copy of some reads on the device, so that they are there after a cold start offline. */
import { getConfig } from '@car-meet-map/contract/config';
import { getCruiseDrive, listCruises } from '@car-meet-map/contract/cruises';
import { ApiError } from '@car-meet-map/contract/errors';
import { getMeet, listComments, listMyMeets } from '@car-meet-map/contract/meets';
import { getRoute, listRoutes } from '@car-meet-map/contract/routes';
import { DAY } from '@car-meet-map/contract/time';
import { getMe } from '@car-meet-map/contract/users';
import type { Query, QueryClient, QueryKey } from '@tanstack/react-query';
import Constants from 'expo-constants';
import { emptyDisk, readDisk, writeDisk } from '../platform/disk';

/** The only reads that reach the disk. Add none whose reply says where another person is or was. */
const SAVED_READS = [
  getConfig,
  getMe,
  listMyMeets,
  getMeet,
  listComments,
  listRoutes,
  getRoute,
  listCruises,
  getCruiseDrive,
];

const KEEP_FOR_MS = 30 * DAY;
const MAX_COPIES = 300;

/** Another release may expect other fields. */
const RELEASE = Constants.expoConfig?.version;

interface Copy {
  release?: string;
  key: QueryKey;
  updatedAt: number;
  data: unknown;
}

let lastTurn: Promise<unknown> = Promise.resolve();

/** In order, so that no write lands after an emptying. Without a working disk the app works online. */
function inTurn(work: () => Promise<unknown>): Promise<unknown> {
  return (lastTurn = lastTurn.then(work).catch(() => {}));
}

export function forgetSavedReads(): Promise<unknown> {
  return inTurn(emptyDisk);
}

/** Puts the copies into the cache, as out of date, and deletes those that are too old or unreadable. */
export function restoreReads(queries: QueryClient): Promise<unknown> {
  for (const { path } of SAVED_READS) queries.setQueryDefaults([path], { gcTime: Infinity });
  return inTurn(async () => {
    const found = (await readDisk()).map(([name, text]) => ({ name, copy: usableCopy(text) }));
    found.sort((a, b) => (b.copy?.updatedAt ?? 0) - (a.copy?.updatedAt ?? 0));
    for (const [rank, { name, copy }] of found.entries()) {
      if (!copy || rank >= MAX_COPIES) await writeDisk(name, null);
      else queries.setQueryData(copy.key, copy.data, { updatedAt: copy.updatedAt });
    }
    await queries.invalidateQueries({ refetchType: 'none' });
  });
}

function usableCopy(text: string): Copy | undefined {
  try {
    const copy = JSON.parse(text) as Copy;
    return copy.release === RELEASE && Date.now() - copy.updatedAt < KEEP_FOR_MS ? copy : undefined;
  } catch {
    // The app was killed in the middle of a write, or the file is from another phone's backup.
    return undefined;
  }
}

/** Copies each allowed reply as it comes, for as long as this is the device's account. */
export function saveReads(queries: QueryClient, isSignedIn: () => boolean): () => void {
  function write({ queryHash }: Query, copy: Copy | null): void {
    const name = queryHash.replace(/[^\w-]+/g, '_');
    void inTurn(async () => isSignedIn() && writeDisk(name, copy && JSON.stringify(copy)));
  }

  return queries.getQueryCache().subscribe((event) => {
    const query = event.query as Query;
    const { queryKey: key, state } = query;
    if (event.type !== 'updated' || !SAVED_READS.some(({ path }) => path === key[0])) return;
    if (event.action.type === 'success') {
      write(query, { release: RELEASE, key, updatedAt: state.dataUpdatedAt, data: state.data });
    }
    if (event.action.type === 'error' && isGone(event.action.error)) {
      write(query, null);
      // Or it would show again as soon as the signal is lost.
      query.setState({ data: undefined });
    }
  });
}

export const isGone = (error: unknown): boolean =>
  error instanceof ApiError && error.status === 404;
