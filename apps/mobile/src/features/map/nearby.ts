import { metresBetween, type LatLng } from '@car-meet-map/contract/geometry';
import { NEARBY_M } from '@car-meet-map/contract/meets';
import { zoneAround, type Zone } from '@car-meet-map/contract/zones';
import { useState } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useMe, useServerConfig } from '../../session/queries';
import { usePresenceState } from '../presence/presence-context';
import { useMapChoice } from './live-map-context';

/** Lists of what is nearby stay still until I am this far from where they were read. */
const STILL_NEAR_M = 2000;

/**
 * A kilometre is close enough to search by, and says less about where I am. Inside a privacy zone,
 * its centre stands in.
 */
export function roughly(place: LatLng, zones: Zone[]): LatLng {
  const { lat, lng } = zoneAround(zones, place) ?? place;
  return { lat: Number(lat.toFixed(2)), lng: Number(lng.toFixed(2)) };
}

/** Roughly where I am or, without a location, the middle of the map. */
export function useNearMe(): LatLng {
  const { demo, map } = useServerConfig();
  const { zones } = useMe();
  const me = usePresenceState(useShallow(({ fix }) => fix && roughly(fix, zones)));
  const centre = useMapChoice(useShallow(({ viewport }) => roughly(viewport ?? map.home, zones)));
  // The demo stays on its own city, wherever the visitor is.
  const current = me && !(demo && metresBetween(me, map.home) > NEARBY_M) ? me : centre;

  const [kept, setKept] = useState(current);
  if (metresBetween(kept, current) > STILL_NEAR_M) setKept(current);
  return kept;
}
