import type { BBox, LatLng } from '@car-meet-map/contract/geometry';
import type { LineString } from 'geojson';
import type { Ref } from 'react';
import type { StoreApi } from 'zustand';

/** Each is placed by its centre, in points from the centre of the drawing. */
export type Shape = { x?: number; y?: number } & (
  | { kind: 'pill'; width: number; height: number; fill: string; opacity?: number }
  | { kind: 'text'; text: string; size: number; font: string; fill: string }
  /** Cut to a circle. Until it has loaded, the shapes beneath it show. */
  | { kind: 'photo'; url: string; size: number }
);

/** A marker's picture, described once and painted by each platform. */
export interface Drawing {
  /** Drawings with the same key look the same. */
  key: string;
  size: number;
  /** With a height of its own, it stands on its place instead of being centred on it. */
  height?: number;
  shapes: Shape[];
}

export interface Marker extends LatLng {
  id: string;
  drawing: Drawing;
}

export interface Camera extends LatLng {
  zoom: number;
}

export interface Viewport extends Camera {
  box: BBox;
}

export interface MapHandle {
  /** Puts the place in the middle of what `coveredBelow` points of sheet leave free. */
  flyTo(camera: Camera, coveredBelow?: number): void;
  /** Glides at an even pace, turning `bearing` to the top and keeping `ahead` more points above the place. */
  follow(camera: Camera & { bearing: number }, ahead: number, durationMs: number): void;
  fit(box: BBox): void;
}

export interface MapViewProps {
  ref?: Ref<MapHandle>;
  styleUrl: string;
  initialCamera: Camera;
  /** A store rather than a list, so that a moving marker redraws one layer and no screen. Later markers are on top. */
  markers: StoreApi<Marker[]>;
  /** Drawn under the markers. */
  path?: LineString;
  /** The way back to the path, in another colour. */
  detour?: LineString;
  /** Points of the bottom edge that controls cover; the map's credit stays above them. */
  insetBottom: number;
  onViewportChange(viewport: Viewport): void;
  /** The driver is moving the map by hand. */
  onGesture?(): void;
  onMarkerPress?(id: string): void;
  onMapPress?(place: LatLng): void;
}

export interface MapStyle {
  url: string;
  theme: 'dark' | 'light';
}
