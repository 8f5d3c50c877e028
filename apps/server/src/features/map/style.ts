import { getGlyphs, getTerrainTile, getVectorTile } from '@car-meet-map/contract/map';
import type { RoadClass } from '../../geo/roads.ts';
import {
  MAX_STREET_ZOOM,
  MAX_TERRAIN_ZOOM,
  MAX_WORLD_ZOOM,
  MIN_REGION_ZOOM,
  TERRAIN_TILE_PIXELS,
} from '../../geo/tiles.ts';

type Palette = Record<
  RoadClass | 'land' | 'park' | 'building' | 'water' | 'border' | 'label' | 'shade' | 'sun',
  string
>;

/** Quiet on purpose: the pins are the only colour on the map. */
const PALETTES: Record<'dark' | 'light', Palette> = {
  dark: {
    land: '#11161E',
    park: '#111B1C',
    building: '#171D27',
    water: '#0B1D31',
    border: '#3A4759',
    label: '#8C99AB',
    shade: '#06080C',
    sun: '#27313F',
    highway: '#4D5E7A',
    major: '#39465B',
    street: '#283241',
    service: '#1F2733',
    path: '#1B222C',
  },
  light: {
    land: '#E6E9EE',
    park: '#D8E6DA',
    building: '#DADEE5',
    water: '#B9D3EA',
    border: '#9AA6B6',
    label: '#525E6E',
    shade: '#B4BCC7',
    sun: '#F7F8FA',
    highway: '#9DAABD',
    major: '#B3BDCC',
    street: '#FFFFFF',
    service: '#FAFBFC',
    path: '#D8DDE4',
  },
};

/** Pixels at zoom 10 and at zoom 18, from the bottom layer to the top. */
const ROAD_WIDTHS: Record<RoadClass, [number, number]> = {
  path: [0.2, 2],
  service: [0.2, 5],
  street: [0.4, 11],
  major: [0.7, 14],
  highway: [1.1, 16],
};

const LABEL_MIN_ZOOM: Partial<Record<RoadClass, number>> = { street: 14.5, major: 13, highway: 12 };

const from = (source: string, layer: string): object => ({ source, 'source-layer': layer });

/** Uses only what MapLibre and Mapbox have in common. Mapbox needs every URL in full. */
export function mapStyle(theme: 'dark' | 'light', origin: string, version: string): object {
  const colors = PALETTES[theme];
  const tiles = (source: string): string[] => [
    `${origin}${getVectorTile.path.replace('{source}', source)}?v=${version}`,
  ];
  return {
    version: 8,
    name: `Car Meet Map ${theme}`,
    glyphs: origin + getGlyphs.path.replace('{font}', '{fontstack}'),
    sources: {
      world: { type: 'vector', tiles: tiles('world'), maxzoom: MAX_WORLD_ZOOM },
      streets: {
        minzoom: MIN_REGION_ZOOM,
        type: 'vector',
        tiles: tiles('streets'),
        maxzoom: MAX_STREET_ZOOM,
        attribution: '© OpenStreetMap contributors',
      },
      terrain: {
        minzoom: MIN_REGION_ZOOM,
        type: 'raster-dem',
        encoding: 'terrarium',
        tiles: [`${origin}${getTerrainTile.path}?v=${version}`],
        tileSize: TERRAIN_TILE_PIXELS,
        maxzoom: MAX_TERRAIN_ZOOM,
      },
    },
    layers: [...groundLayers(colors), ...roadLayers(colors), ...labelLayers(colors)],
  };
}

function groundLayers(colors: Palette): object[] {
  const fill = (source: string, layer: string, color: string): object => ({
    id: layer,
    type: 'fill',
    ...from(source, layer),
    paint: { 'fill-color': color },
  });
  return [
    { id: 'ocean', type: 'background', paint: { 'background-color': colors.water } },
    fill('world', 'land', colors.land),
    fill('streets', 'sea', colors.water),
    fill('streets', 'ground', colors.land),
    fill('streets', 'park', colors.park),
    {
      id: 'hills',
      type: 'hillshade',
      source: 'terrain',
      paint: {
        // Close up, the heights' own grid would show.
        'hillshade-exaggeration': ['interpolate', ['linear'], ['zoom'], 13, 0.3, 15.5, 0],
        'hillshade-shadow-color': colors.shade,
        'hillshade-accent-color': colors.shade,
        'hillshade-highlight-color': colors.sun,
      },
    },
    fill('streets', 'water', colors.water),
    fill('streets', 'building', colors.building),
    {
      id: 'borders',
      type: 'line',
      ...from('world', 'borders'),
      paint: { 'line-color': colors.border, 'line-width': 0.8 },
    },
  ];
}

function roadLayers(colors: Palette): object[] {
  return Object.entries(ROAD_WIDTHS).map(([roadClass, [far, near]]) => ({
    id: roadClass,
    type: 'line',
    ...from('streets', roadClass),
    layout: { 'line-cap': 'round', 'line-join': 'round' },
    paint: {
      'line-color': colors[roadClass as RoadClass],
      'line-opacity': ['case', ['get', 'tunnel'], 0.4, 1],
      'line-width': ['interpolate', ['exponential', 1.5], ['zoom'], 10, far, 18, near],
    },
  }));
}

function labelLayers(colors: Palette): object[] {
  const text = { 'text-field': ['get', 'name'], 'text-font': ['Barlow'] };
  const paint = {
    'text-color': colors.label,
    'text-halo-color': colors.land,
    'text-halo-width': 1.4,
  };
  return [
    ...Object.entries(LABEL_MIN_ZOOM).map(([roadClass, minzoom]) => ({
      id: `${roadClass}-names`,
      type: 'symbol',
      ...from('streets', roadClass),
      minzoom,
      layout: { ...text, 'symbol-placement': 'line', 'text-size': 12, 'text-padding': 12 },
      paint,
    })),
    {
      id: 'towns',
      type: 'symbol',
      ...from('streets', 'town'),
      maxzoom: 14,
      layout: { ...text, 'text-size': 13, 'text-padding': 16 },
      paint,
    },
    {
      id: 'places',
      type: 'symbol',
      ...from('world', 'places'),
      maxzoom: 10,
      layout: { ...text, 'text-size': 14, 'text-offset': [0, 2.4] },
      paint,
    },
  ];
}
