import { lazy, Suspense, type ReactNode } from 'react';
import type { MapViewProps } from './types';

// A chunk of its own, so that signing in does not wait for it.
const MapLibreView = lazy(() => import('./MapLibreView'));

export function MapView(props: MapViewProps): ReactNode {
  return (
    <Suspense>
      <MapLibreView {...props} />
    </Suspense>
  );
}
