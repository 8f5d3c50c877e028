import { boxAround, type LatLng } from '@car-meet-map/contract/geometry';
import { useMemo, type ReactNode } from 'react';
import { InsetMap } from '../map/InsetMap';
import { usePinArt } from '../map/pin-art';

const SURROUNDINGS_M = 120;

interface Props {
  spot: LatLng;
  label: string;
  live?: boolean;
  shareOfWindow?: number;
  /** The map goes back to the spot each time this changes. */
  fitKey: unknown;
  onMapPress?(place: LatLng): void;
}

export function SpotMap({
  spot: { lat, lng },
  label,
  live,
  shareOfWindow = 0.27,
  ...rest
}: Props): ReactNode {
  const art = usePinArt();
  const markers = useMemo(
    () => [{ id: 'spot', lat, lng, drawing: art.flag(label, live) }],
    [art, lat, lng, label, live],
  );
  return (
    <InsetMap
      shareOfWindow={shareOfWindow}
      markers={markers}
      start={{ lat, lng }}
      bounds={() => boxAround({ lat, lng }, SURROUNDINGS_M)}
      {...rest}
    />
  );
}
