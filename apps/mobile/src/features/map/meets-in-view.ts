import { snapOutwards } from '@car-meet-map/client/map-box';
import { boxContains, normalizeBox } from '@car-meet-map/contract/geometry';
import { listMeetsInBox, type MeetSummary } from '@car-meet-map/contract/meets';
import { MAX_PAGE_SIZE } from '@car-meet-map/contract/paging';
import { SECOND } from '@car-meet-map/contract/time';
import { keepPreviousData } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useRead } from '../../session/queries';
import { useNow } from '../../ui/clock';
import { markerLabelOf } from '../meets/wording';
import { useLiveMap, useMapChoice } from './live-map-context';
import { usePinArt } from './pin-art';

const REFRESH_MS = 30 * SECOND;
export const MEET_MARKER = 'meet ';

/** Those around the map's view that pass the type filter. One with no types is for everyone. */
function useMeetsAround(enabled: boolean): MeetSummary[] {
  const viewport = useMapChoice((choices) => choices.viewport);
  const chosen = useMapChoice(({ types }) => types);
  const [west, south, east, north] = snapOutwards(viewport?.box ?? [0, 0, 0, 0], 1);
  const { data } = useRead(
    listMeetsInBox,
    { query: { west, south, east, north, limit: MAX_PAGE_SIZE } },
    {
      enabled: enabled && !!viewport,
      placeholderData: keepPreviousData,
      refetchInterval: REFRESH_MS,
    },
  );
  return useMemo(
    () =>
      (data?.items ?? []).filter(
        ({ types }) =>
          chosen.length === 0 || types.length === 0 || types.some((type) => chosen.includes(type)),
      ),
    [data, chosen],
  );
}

export function useMeetsInView(): MeetSummary[] {
  const box = useMapChoice(({ viewport }) => viewport?.box);
  return useMeetsAround(true).filter((meet) => box && boxContains(normalizeBox(box), meet));
}

export function useMeetMarkers(visible: boolean): void {
  const [{ landmarks }, art, now, meets] = [
    useLiveMap(),
    usePinArt(),
    useNow(),
    useMeetsAround(visible),
  ];
  useEffect(() => {
    const markers = meets.map((meet) => ({
      id: MEET_MARKER + meet.id,
      lat: meet.lat,
      lng: meet.lng,
      drawing: art.flag(markerLabelOf(meet, now), meet.status === 'live'),
    }));
    // The soonest lies on top.
    landmarks.setState(markers.reverse(), true);
  }, [landmarks, art, meets, now]);
}
