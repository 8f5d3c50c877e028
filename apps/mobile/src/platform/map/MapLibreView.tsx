import 'maplibre-gl/dist/maplibre-gl.css';
import { AttributionControl, Map as MapLibre, setWorkerUrl, type GeoJSONSource } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, type ReactNode } from 'react';
import './maplibre-controls.css';
import { MarkerCanvas } from './marker-canvas';
import { FLIGHT_MS, MAX_ZOOM } from './marker-layer';
import {
  FIT_PADDING,
  MAX_FIT_ZOOM,
  PATH,
  PATH_LAYOUT,
  PATH_PAINT,
  pathCollection,
} from './path-layer';
import type { MapViewProps } from './types';

setWorkerUrl(`${process.env.EXPO_BASE_URL}/maplibre-gl-worker.mjs`);

export default function MapLibreView({ ref, ...props }: MapViewProps): ReactNode {
  const { styleUrl, markers, path, detour, insetBottom } = props;
  const container = useRef<HTMLDivElement>(null);
  const mapRef = useRef<MapLibre>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    const element = container.current as HTMLDivElement;
    const { lat, lng, zoom } = latest().initialCamera;
    const map = new MapLibre({
      container: element,
      center: [lng, lat],
      zoom,
      maxZoom: MAX_ZOOM,
      maxPitch: 0,
      dragRotate: false,
      fadeDuration: 0,
      attributionControl: false,
    });
    map.touchZoomRotate.disableRotation();
    map.addControl(new AttributionControl({ compact: false }), 'bottom-left');
    mapRef.current = map;
    const markerCanvas = new MarkerCanvas(map);
    markerCanvas.show(markers.getState());
    // Lets browser tests ask the map what it draws.
    Object.assign(element, { map, markerCanvas });

    function reportViewport(): void {
      const [[west, south], [east, north]] = map.getBounds().toArray();
      const box = [west, south, east, north] as const;
      latest().onViewportChange({ ...map.getCenter().wrap(), zoom: map.getZoom(), box });
    }
    reportViewport();
    map.on('moveend', reportViewport);
    map.on('movestart', ({ originalEvent }) => originalEvent && latest().onGesture?.());
    map.on('style.load', () => {
      map.addSource(PATH, {
        type: 'geojson',
        data: pathCollection(latest().path, latest().detour),
      });
      map.addLayer({
        id: PATH,
        type: 'line',
        source: PATH,
        layout: PATH_LAYOUT,
        paint: PATH_PAINT,
      });
    });
    map.on('click', ({ point, lngLat }) => {
      const id = markerCanvas.idAt(point);
      if (id) latest().onMarkerPress?.(id);
      else latest().onMapPress?.(lngLat.wrap());
    });
    const unsubscribe = markers.subscribe((shown) => markerCanvas.show(shown));

    return () => {
      unsubscribe();
      map.remove();
    };
  }, [markers]);

  useEffect(() => void mapRef.current?.setStyle(styleUrl, { diff: false }), [styleUrl]);

  useEffect(
    () =>
      void mapRef.current?.getSource<GeoJSONSource>(PATH)?.setData(pathCollection(path, detour)),
    [path, detour],
  );

  useImperativeHandle(ref, () => ({
    fit: (box) =>
      mapRef.current?.fitBounds([...box], {
        padding: FIT_PADDING,
        maxZoom: MAX_FIT_ZOOM,
        animate: false,
      }),
    follow({ lat, lng, zoom, bearing }, ahead, duration) {
      const map = mapRef.current;
      const padding = { top: ahead, right: 0, bottom: 0, left: 0 };
      map?.easeTo({
        center: [lng, lat],
        zoom,
        bearing,
        padding,
        duration,
        easing: (share) => share,
      });
    },
    flyTo({ lat, lng, zoom }, coveredBelow = 0) {
      const offset: [number, number] = [0, -coveredBelow / 2];
      mapRef.current?.flyTo({ center: [lng, lat], zoom, offset, duration: FLIGHT_MS });
    },
  }));

  const style = { position: 'absolute', inset: 0, '--inset-bottom': `${insetBottom}px` } as const;
  return <div ref={container} style={style} data-testid="map" />;
}
