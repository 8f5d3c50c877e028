import type { LatLng } from '@car-meet-map/contract/geometry';
import type { Meet } from '@car-meet-map/contract/meets';
import { DROPPED_PIN, reversePlace } from '@car-meet-map/contract/places';
import { isInAnyZone } from '@car-meet-map/contract/zones';
import { DateTime } from 'luxon';
import { useMemo, useState } from 'react';
import { useMe, useRead, useServerConfig } from '../../session/queries';
import { useLiveMap } from '../map/live-map-context';
import { usePresence, usePresenceState } from '../presence/presence-context';

type Choice = LatLng & { label?: string };

export interface MeetPlace {
  spot: LatLng;
  label: string;
  zone: string;
  changed: boolean;
  /** What to send. Without a label, the server names the spot. */
  fields: LatLng & { place_label?: string };
  /** Changes when the map should go to the spot. */
  fitKey: unknown;
  tap(place: LatLng): void;
  find(place: Choice): void;
}

/** A meet's place while it is chosen. It starts where the meet is, or I am, or the map is. */
export function useMeetPlace(meet?: Meet): MeetPlace {
  const [presence, { choices }, { map }] = [usePresence(), useLiveMap(), useServerConfig()];
  const located = usePresenceState(({ fix }) => fix !== undefined);
  // Taken once: the spot must not follow a moving car between being shown and being saved.
  const whereIAm = useMemo<Choice>(
    () => (located && presence.state.getState().fix) || (choices.getState().viewport ?? map.home),
    [located, presence, choices, map.home],
  );
  const [chosen, setChosen] = useState<Choice>();
  const [searches, setSearches] = useState(0);

  const current = chosen ?? (meet ? { ...meet, label: meet.place_label } : whereIAm);
  const spot = { lat: current.lat, lng: current.lng };
  // Opening the form at home must not send my position: the server names it if it is saved.
  const isPrivatePlace = isInAnyZone(useMe().zones, spot);
  const { data } = useRead(
    reversePlace,
    { query: spot },
    { enabled: !!chosen || (!meet && !isPrivatePlace), staleTime: Infinity },
  );
  const place_label = current.label ?? data?.results[0]?.label;
  return {
    spot,
    label: place_label ?? DROPPED_PIN,
    zone: data?.time_zone ?? meet?.time_zone ?? DateTime.local().zoneName,
    changed: chosen !== undefined,
    fields: { ...spot, place_label },
    fitKey: `${searches} ${located}`,
    tap: ({ lat, lng }) => setChosen({ lat, lng }),
    find(place) {
      setChosen(place);
      setSearches(searches + 1);
    },
  };
}
