import Mapbox from '@rnmapbox/maps';
import type { MapStyle } from './types';

/** Mapbox wants a token even to draw our own server's map. */
export const MAPBOX_TOKEN: string | undefined = process.env.EXPO_PUBLIC_MAPBOX_TOKEN;
const USE_WORLD_MAP = process.env.EXPO_PUBLIC_MAPBOX_WORLD_MAP === 'true';

if (MAPBOX_TOKEN) void Mapbox.setAccessToken(MAPBOX_TOKEN);

/** The server's style, unless this build draws Mapbox's world map. */
export function drawnStyle({ url, theme }: MapStyle): string {
  if (!USE_WORLD_MAP) return url;
  return theme === 'light' ? Mapbox.StyleURL.Light : Mapbox.StyleURL.Dark;
}
