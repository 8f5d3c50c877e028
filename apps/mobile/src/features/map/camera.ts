import type { LatLng } from '@car-meet-map/contract/geometry';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import { useWindowDimensions } from 'react-native';
import type { Camera, MapHandle } from '../../platform/map/types';
import { useServerConfig } from '../../session/queries';
import { useIsWide } from '../../ui/theme';
import { usePresence, usePresenceState } from '../presence/presence-context';
import { useLiveMap, useMapChoice } from './live-map-context';

const NEIGHBOURHOOD_ZOOM = 13;
const STREET_ZOOM = 15;
const SHEET_SHARE_OF_WINDOW = 0.42;

interface MapCamera {
  ref: RefObject<MapHandle | null>;
  initial: Camera;
  /** Now, or as soon as there is a position. */
  showMe(): void;
  zoomIn(place: LatLng, levels: number): void;
  showPlace(place: LatLng): void;
}

/** Moves the map to me, and to a driver who is selected. */
export function useMapCamera(): MapCamera {
  const [liveMap, presence, { demo, map }] = [useLiveMap(), usePresence(), useServerConfig()];
  const ref = useRef<MapHandle>(null);
  const [initial] = useState<Camera>(() => liveMap.choices.getState().viewport ?? map.home);
  // The demo stays on its own city, wherever the visitor is.
  const wantsMe = useRef(!demo && initial === map.home);
  const located = usePresenceState(({ fix }) => fix !== undefined);
  const selectedId = useMapChoice((choices) => choices.selectedId);
  const { height } = useWindowDimensions();
  const covered = useIsWide() ? 0 : height * SHEET_SHARE_OF_WINDOW;

  const zoom = (): number => (liveMap.choices.getState().viewport ?? initial).zoom;
  const mapReady = useMapChoice(({ viewport }) => viewport !== undefined);

  function showMe(): void {
    const { fix } = presence.state.getState();
    wantsMe.current = !fix || !mapReady;
    if (fix) ref.current?.flyTo({ ...fix, zoom: Math.max(zoom(), NEIGHBOURHOOD_ZOOM) });
  }

  const catchUp = useEffectEvent(() => wantsMe.current && showMe());
  useEffect(() => void (located && mapReady && catchUp()), [located, mapReady]);

  const showDriver = useEffectEvent((userId: string) => {
    const pin = liveMap.drivers.getState().find(({ user_id }) => user_id === userId);
    if (pin) ref.current?.flyTo({ ...pin, zoom: Math.max(zoom(), NEIGHBOURHOOD_ZOOM) }, covered);
  });
  useEffect(() => void (selectedId && showDriver(selectedId)), [selectedId]);

  return {
    ref,
    initial,
    showMe,
    showPlace: (place) => ref.current?.flyTo({ ...place, zoom: STREET_ZOOM }),
    zoomIn: (place, levels) => ref.current?.flyTo({ ...place, zoom: zoom() + levels }),
  };
}
