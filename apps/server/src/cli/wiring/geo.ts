import type { ServerConfig } from '@car-meet-map/contract/config';
import type { Context } from '../../features/context.ts';
import type { Feature } from '../../features/feature.ts';
import type { Regions } from '../../geo/region.ts';
import type { Settings } from '../settings.ts';

export interface Geo {
  regions: Regions;
  features: Feature[];
  mapConfig(): ServerConfig['map'];
}

export async function wireGeo(_context: Context, _settings: Settings): Promise<Geo> {
  return {
    regions: { list: () => [] },
    features: [],
    mapConfig: () => ({
      styles: { dark: '/map/styles/dark.json', light: '/map/styles/light.json' },
      home: { name: 'Gothenburg', lat: 57.7045, lng: 11.955, zoom: 12.5 },
    }),
  };
}
