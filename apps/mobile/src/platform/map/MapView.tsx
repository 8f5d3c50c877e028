import Mapbox, { type MapState } from '@rnmapbox/maps';
import { useEffect, useImperativeHandle, useRef, type ComponentRef, type ReactNode } from 'react';
import { StyleSheet, useColorScheme } from 'react-native';
import { MapIcon } from '../../ui/icons';
import { StateMessage } from '../../ui/StateMessage';
import { MarkerImages, MarkerSource, PathSource } from './MapboxLayers';
import { drawnStyle, MAPBOX_TOKEN } from './mapbox-setup';
import { FLIGHT_MS, MAX_ZOOM } from './marker-layer';
import { FIT_PADDING } from './path-layer';
import type { MapViewProps, Viewport } from './types';

const SETTLE_MS = 150;

export function MapView({ ref, initialCamera, insetBottom, ...props }: MapViewProps): ReactNode {
  const camera = useRef<ComponentRef<typeof Mapbox.Camera>>(null);
  const theme = useColorScheme() === 'light' ? 'light' : 'dark';
  const reported = useRef<ReturnType<typeof setTimeout>>(undefined);

  // Mapbox's telemetry reports the phone's position.
  useEffect(() => void (MAPBOX_TOKEN && Mapbox.setTelemetryEnabled(false)), []);

  useImperativeHandle(ref, () => ({
    fit([west, south, east, north]) {
      const { top, right, bottom, left } = FIT_PADDING;
      camera.current?.fitBounds([east, north], [west, south], [top, right, bottom, left], 0);
    },
    follow({ lat, lng, zoom, bearing }, ahead, durationMs) {
      camera.current?.setCamera({
        centerCoordinate: [lng, lat],
        zoomLevel: zoom,
        heading: bearing,
        padding: { paddingTop: ahead, paddingLeft: 0, paddingRight: 0, paddingBottom: 0 },
        animationMode: 'linearTo',
        animationDuration: durationMs,
      });
    },
    flyTo({ lat, lng, zoom }, coveredBelow = 0) {
      camera.current?.setCamera({
        centerCoordinate: [lng, lat],
        zoomLevel: zoom,
        padding: { paddingTop: 0, paddingLeft: 0, paddingRight: 0, paddingBottom: coveredBelow },
        animationDuration: FLIGHT_MS,
      });
    },
  }));

  if (!MAPBOX_TOKEN) {
    const body = 'Set EXPO_PUBLIC_MAPBOX_TOKEN and build the app again.';
    return <StateMessage icon={MapIcon} title="This build has no map" body={body} />;
  }
  return (
    <Mapbox.MapView
      testID="map"
      style={StyleSheet.absoluteFill}
      styleURL={drawnStyle({ url: props.styleUrl, theme })}
      projection="mercator"
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
      logoPosition={{ bottom: insetBottom, left: 16 }}
      attributionPosition={{ bottom: insetBottom, left: 104 }}
      onCameraChanged={(state) => {
        if (state.gestures?.isGestureActive) props.onGesture?.();
        // A map whose pins glide is never idle, so a pause in the camera's changes stands in.
        clearTimeout(reported.current);
        reported.current = setTimeout(() => props.onViewportChange(viewportOf(state)), SETTLE_MS);
      }}
      onMapIdle={(state) => props.onViewportChange(viewportOf(state))}
      onPress={({ geometry }) => {
        const [lng = 0, lat = 0] = geometry.coordinates;
        props.onMapPress?.({ lat, lng });
      }}
    >
      <Mapbox.Camera
        ref={camera}
        maxZoomLevel={MAX_ZOOM}
        defaultSettings={{
          centerCoordinate: [initialCamera.lng, initialCamera.lat],
          zoomLevel: initialCamera.zoom,
        }}
      />
      <PathSource path={props.path} detour={props.detour} />
      <MarkerImages markers={props.markers} />
      <MarkerSource markers={props.markers} onMarkerPress={props.onMarkerPress} />
    </Mapbox.MapView>
  );
}

function viewportOf({ properties: { center, bounds, zoom } }: MapState): Viewport {
  const [lng = 0, lat = 0] = center;
  const [west = 0, south = 0, east = 0, north = 0] = [...bounds.sw, ...bounds.ne];
  return { lat, lng, zoom, box: [west, south, east, north] };
}
