import type { MapStyle } from '../platform/map/types';
import { useTheme } from '../ui/theme';
import { useAccount } from './account';
import { useServerConfig } from './queries';

export function useMapStyle(): MapStyle {
  const [{ api }, { map }, { name }] = [useAccount(), useServerConfig(), useTheme()];
  return { url: api.url(map.styles[name]), theme: name };
}
