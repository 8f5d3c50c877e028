import { getMeet, listMyMeets } from '@car-meet-map/contract/meets';
import { getRoute, listRoutes } from '@car-meet-map/contract/routes';
import { DAY, MINUTE } from '@car-meet-map/contract/time';
import { useEffect } from 'react';
import { keepAppOffline } from '../../platform/offline-app';
import { useAccount } from '../../session/account';
import { readQuery, useReadAll, useReadPages } from '../../session/queries';

const MEETS_FRESH_FOR_MS = 10 * MINUTE;
const ROUTES_FRESH_FOR_MS = DAY;

/** Fetches my meets and routes before they are opened, so that they are saved before signal is lost. */
export function useOfflineCopies(): void {
  const { api, queries } = useAccount();
  const meets = useReadAll(listMyMeets);
  const routes = useReadPages(listRoutes, { scope: 'mine' });
  const listedAt = Math.max(meets.dataUpdatedAt, routes.dataUpdatedAt);

  useEffect(() => keepAppOffline(), []);

  useEffect(() => {
    let outdated = false;

    // By age alone: every reconnection marks the whole cache stale, and signal may come and go.
    async function copy<Data>(
      query: { queryKey: unknown[]; queryFn(context: { signal: AbortSignal }): Promise<Data> },
      freshForMs: number,
    ): Promise<Data | undefined> {
      const age = Date.now() - (queries.getQueryState(query.queryKey)?.dataUpdatedAt ?? 0);
      if (!outdated && age > freshForMs) await queries.prefetchQuery({ ...query, retry: false });
      return queries.getQueryData(query.queryKey);
    }
    const copyRoute = (routeId: string): Promise<unknown> =>
      copy(readQuery(api, getRoute, { params: { routeId } }), ROUTES_FRESH_FOR_MS);

    // One at a time, to stay out of the way of what the driver asks for.
    async function copyAll(): Promise<void> {
      for (const { id: meetId } of meets.data ?? []) {
        const meet = await copy(
          readQuery(api, getMeet, { params: { meetId } }),
          MEETS_FRESH_FOR_MS,
        );
        if (meet?.route) await copyRoute(meet.route.id);
      }
      for (const { id } of routes.data ?? []) await copyRoute(id);
    }
    void copyAll();
    return () => void (outdated = true);
  }, [api, queries, meets.data, routes.data, listedAt]);
}
