import type { BBox, LatLng } from '@car-meet-map/contract/geometry';
import { use, useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore } from 'zustand';
import { MapView } from '../../platform/map/MapView';
import type { Camera, MapHandle, MapViewProps, Marker } from '../../platform/map/types';
import { useMapStyle } from '../../session/map-style';
import { useServerConfig } from '../../session/queries';
import { useIsKeyboardOpen } from '../../ui/keyboard';
import { HeroBeside } from '../../ui/Screen';
import { useLiveMap } from './live-map-context';

/** Enough for the buttons that float over it. */
const FOLDED_HEIGHT = 76;
const FILL = { flex: 1 };

type Passed = 'path' | 'onViewportChange' | 'onMarkerPress' | 'onMapPress';

interface Props extends Partial<Pick<MapViewProps, Passed>> {
  shareOfWindow: number;
  markers: Marker[];
  /** Where it opens, if not where the main map is. */
  start?: LatLng;
  /** Shown when the map opens, and again each time `fitKey` changes. */
  bounds(): BBox | undefined;
  fitKey?: unknown;
}

/** The map of a screen that is about one meet or route. It shows no drivers. */
export function InsetMap(props: Props): ReactNode {
  const { shareOfWindow, markers, start, bounds, fitKey, onViewportChange, ...rest } = props;
  const [mapStyle, { map }, { choices }] = [useMapStyle(), useServerConfig(), useLiveMap()];
  const ref = useRef<MapHandle>(null);
  const [store] = useState(() => createStore<Marker[]>(() => []));
  const [initial] = useState<Camera>(() => ({
    ...(choices.getState().viewport ?? map.home),
    ...start,
  }));
  const [ready, setReady] = useState(false);
  const height = useWindowDimensions().height * shareOfWindow;
  // On a small phone the map and the keyboard would leave no room for the field between them.
  const folded = useSafeAreaInsets().top + FOLDED_HEIGHT;
  const shownHeight = useIsKeyboardOpen() ? folded : height;

  const beside = use(HeroBeside);

  useEffect(() => store.setState(markers, true), [store, markers]);

  const fit = useEffectEvent(() => {
    const box = bounds();
    if (box) ref.current?.fit(box);
  });
  useEffect(() => void (ready && fit()), [ready, fitKey]);

  return (
    <View
      style={beside ? FILL : { height: shownHeight, justifyContent: 'center', overflow: 'hidden' }}
    >
      <View style={beside ? FILL : { height }}>
        <MapView
          ref={ref}
          styleUrl={mapStyle.url}
          initialCamera={initial}
          markers={store}
          insetBottom={4}
          onViewportChange={(viewport) => {
            setReady(true);
            onViewportChange?.(viewport);
          }}
          {...rest}
        />
      </View>
    </View>
  );
}
