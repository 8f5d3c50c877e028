import type { Context } from '../../features/context.ts';
import type { Feature } from '../../features/feature.ts';
import type { Settings } from '../settings.ts';

export function wireSafety(_context: Context, _settings: Settings): Feature[] {
  return [];
}
