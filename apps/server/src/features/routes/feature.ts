import type { Regions } from '../../geo/region.ts';
import type { Context } from '../context.ts';
import type { Feature } from '../feature.ts';

export function routesFeature(_context: Context, _regions: Regions): Feature {
  return {};
}
