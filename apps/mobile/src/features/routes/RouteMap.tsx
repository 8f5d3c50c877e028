import { boxAround, type BBox, type LatLng } from '@car-meet-map/contract/geometry';
import { boundsOf, fromPosition } from '@car-meet-map/contract/paths';
import type { LineString } from 'geojson';
import { useMemo, type ReactNode } from 'react';
import type { Viewport } from '../../platform/map/types';
import { InsetMap } from '../map/InsetMap';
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

export function RouteMap({
  stops,
  path,
  dot,
  highlighted,
  onStopPress,
  ...rest
}: Props): ReactNode {
  const art = usePinArt();
  const markers = useMemo(() => {
    const numbered = stops.map(({ lat, lng }, index) => ({
      id: String(index),
      lat,
      lng,
      drawing: art.stop(index + 1, index === highlighted),
    }));
    // Reversed, so that the start of a loop lies over its end.
    return [...numbered.reverse(), ...(dot ? [{ id: 'dot', ...dot, drawing: art.me(false) }] : [])];
  }, [art, stops, dot, highlighted]);

  function bounds(): BBox | undefined {
    const points = [...stops, ...(path?.coordinates ?? []).map(fromPosition)];
    if (stops[0]) {
      const [west, south, east, north] = boxAround(stops[0], SMALLEST_VIEW_M);
      points.push({ lat: south, lng: west }, { lat: north, lng: east });
    }
    return points.length > 0 ? boundsOf(points) : undefined;
  }

  return (
    <InsetMap
      shareOfWindow={SHARE_OF_WINDOW}
      markers={markers}
      path={path ?? undefined}
      start={stops[0]}
      bounds={bounds}
      onMarkerPress={(id) => id !== 'dot' && onStopPress?.(Number(id))}
      {...rest}
    />
  );
}
