import { metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import { NEARBY_M } from '@car-meet-map/contract/meets';
import { zoneAround } from '@car-meet-map/contract/zones';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMe, useServerConfig } from '../../session/queries';
import { usePresenceState } from '../presence/presence-context';
import { useMapChoice } from './live-map-context';

/** Lists of what is nearby stay still until I am this far from where they were read. */
const STILL_NEAR_M = 2000;

/** A kilometre is close enough to search by, and says less about where I am. */
export function roughly({ lat, lng }: LatLng): LatLng {
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** Roughly where I am or, without a location, the middle of the map. */
export function useNearMe(): LatLng {
  const { demo, map } = useServerConfig();
  const { zones } = useMe();
  // Inside a privacy zone, its centre stands in for me.
  const me = usePresenceState(
    useShallow(({ fix }) => fix && roughly(zoneAround(zones, fix) ?? fix)),
  );
  const centre = useMapChoice(useShallow(({ viewport }) => roughly(viewport ?? map.home)));
  // The demo stays on its own city, wherever the visitor is.
  const current = me && !(demo && metresBetween(me, map.home) > NEARBY_M) ? me : centre;

  const [kept, setKept] = useState(current);
  if (metresBetween(kept, current) > STILL_NEAR_M) setKept(current);
  return kept;
}
