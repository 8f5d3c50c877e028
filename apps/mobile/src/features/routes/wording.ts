import type { ImportedGpx, RouteSummary } from '@car-meet-map/contract/routes';
import { formatDistance, joinFacts, type Units } from '../../ui/format';

export function byline({ author, visibility }: RouteSummary): string {
  return joinFacts(
    `by ${author.username}`,
    author.simulated && 'Simulated',
    visibility === 'public' ? 'Public' : 'Friends only',
  );
}

export function formatRating({ average }: RouteSummary['rating']): string {
  return average === null ? 'Not rated' : `${average.toFixed(1)} ★`;
}

/** Where an imported route leaves the recording that it came from, if it does. */
export function describeFit(
  { share, differences }: NonNullable<ImportedGpx['fit']>,
  units: Units,
): string {
  const stretches = differences
    .slice(0, 3)
    .map(
      ({ from_m, to_m }) =>
        `for ${formatDistance(to_m - from_m, units)} after ${formatDistance(from_m, units)}`,
    );
  const followed = `The route follows ${Math.floor(share * 100)}% of the recording.`;
  return stretches.length > 0 ? `${followed} It differs ${stretches.join(', ')}.` : followed;
}
