import {
  getCruise,
  getCruiseDrive,
  getMeetCruise,
  listCruises,
  type Cruise,
  type CruiseSummary,
} from '@car-meet-map/contract/cruises';
import type { Drive } from '@car-meet-map/contract/routes';
import type { UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useRead, useReadAll } from '../../session/queries';

/** What a change to a cruise makes out of date. */
export const CRUISES = [getCruise, listCruises, getMeetCruise];

/** Newest first. */
export function useMyCruises(): CruiseSummary[] {
  return useReadAll(listCruises).data ?? [];
}

type CruiseRead = Pick<UseQueryResult<Cruise>, 'data' | 'error' | 'isFetching' | 'refetch'>;

/** The other members never reach the disk, so after a cold start without signal there is only me. */
export function useCruise(cruiseId = ''): CruiseRead {
  const { data, error, isFetching, refetch } = useRead(
    getCruise,
    { params: { cruiseId } },
    { enabled: cruiseId !== '' },
  );
  const summary = useMyCruises().find(({ id }) => id === cruiseId);
  const alone = useMemo(
    () => summary && { ...summary, members: [], regroup_m: null, wait_up: null },
    [summary],
  );
  return { data: data ?? alone, error, isFetching, refetch };
}

/** It never changes. */
export function useCruiseDrive(cruiseId = ''): UseQueryResult<Drive> {
  return useRead(
    getCruiseDrive,
    { params: { cruiseId } },
    { staleTime: 'static', enabled: cruiseId !== '' },
  );
}
