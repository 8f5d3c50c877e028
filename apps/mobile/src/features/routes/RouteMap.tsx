import { boxAround, type LatLng } from '@car-meet-map/contract/geometry';
import { boundsOf, fromPosition } from '@car-meet-map/contract/paths';
import type { LineString } from 'geojson';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { createStore } from 'zustand';
import { MapView } from '../../platform/map/MapView';
import type { Camera, MapHandle, Marker, Viewport } from '../../platform/map/types';
import { useAccount } from '../../session/account';
import { useServerConfig } from '../../session/queries';
import { useTheme } from '../../ui/theme';
import { useLiveMap } from '../map/live-map-context';
import { usePinArt } from '../map/pin-art';

const SHARE_OF_WINDOW = 0.4;
const SMALLEST_VIEW_M = 300;

interface Props {
  stops: LatLng[];
  path?: LineString | null;
  /** The place that the elevation chart points at. */
  dot?: LatLng;
  highlighted?: number;
  /** The map fits the route when it opens, and again each time this changes. */
  fitKey?: unknown;
  onViewportChange?(viewport: Viewport): void;
  onStopPress?(index: number): void;
  onMapPress?(place: LatLng): void;
}

export function RouteMap({ stops, path, dot, highlighted, fitKey, ...events }: Props): ReactNode {
  const [{ api }, { map }, theme, art] = [useAccount(), useServerConfig(), useTheme(), usePinArt()];
  const { choices } = useLiveMap();
  const ref = useRef<MapHandle>(null);
  const [markers] = useState(() => createStore<Marker[]>(() => []));
  const [initial] = useState<Camera>(() => ({
    ...(choices.getState().viewport ?? map.home),
    ...stops[0],
  }));
  const [ready, setReady] = useState(false);
  const height = useWindowDimensions().height * SHARE_OF_WINDOW;

  useEffect(() => {
    const numbered = stops.map(({ lat, lng }, index) => ({
      id: String(index),
      lat,
      lng,
      drawing: art.stop(index + 1, index === highlighted),
    }));
    // Reversed, so that the start of a loop lies over its end.
    markers.setState(
      [...numbered.reverse(), ...(dot ? [{ id: 'dot', ...dot, drawing: art.me(false) }] : [])],
      true,
    );
  }, [markers, art, stops, dot, highlighted]);

  const fit = useEffectEvent(() => {
    const start = stops[0] ?? (path?.coordinates[0] && fromPosition(path.coordinates[0]));
    if (!start) return;
    const [west, south, east, north] = boxAround(start, SMALLEST_VIEW_M);
    const corners = [[west, south], [east, north], ...(path?.coordinates ?? [])].map(fromPosition);
    ref.current?.fit(boundsOf([...stops, ...corners]));
  });
  useEffect(() => void (ready && fit()), [ready, fitKey]);

  return (
    <View style={{ height, overflow: 'hidden' }}>
      <MapView
        ref={ref}
        styleUrl={api.url(map.styles[theme.name])}
        initialCamera={initial}
        markers={markers}
        path={path ?? undefined}
        insetBottom={4}
        onViewportChange={(viewport) => {
          setReady(true);
          events.onViewportChange?.(viewport);
        }}
        onMarkerPress={(id) => id !== 'dot' && events.onStopPress?.(Number(id))}
        onMapPress={events.onMapPress}
      />
    </View>
  );
}
