import { bearingBetween, destination } from '@car-meet-map/contract/geometry';
import { fromPosition, lengthOf, metresFromPath, spaceEvenly } from '@car-meet-map/contract/paths';
import { importGpx, planRoute } from '@car-meet-map/contract/routes';
import { seededRandom } from '../../src/services/random.ts';

export const pointsAs = (tag, points) =>
  points
    .map(
      ({ lat, lng, label }) =>
        `<${tag} lat="${lat}" lon="${lng}">${label ? `<name>${label}</name>` : ''}</${tag}>`,
    )
    .join('\n');

export const gpxOf = (inner) =>
  `<?xml version="1.0" encoding="UTF-8"?>\n<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">\n${inner}\n</gpx>\n`;

export const trackOf = (points) =>
  gpxOf(`<trk><trkseg>${pointsAs('trkpt', points)}</trkseg></trk>`);

/** Records a drive through some stops with a wandering GPS error, imports it, and plans the result. */
export async function recordAndImport(user, stops, seed) {
  const random = seededRandom(seed);
  const pathThrough = async (through) =>
    (await user.call(planRoute, { body: { stops: through } })).path.coordinates.map(fromPosition);
  const driven = await pathThrough(stops);
  let drift = 0;
  const recorded = spaceEvenly(driven, Math.ceil(lengthOf(driven) / 15)).map(
    (point, index, all) => {
      drift = 0.9 * drift + (random() - 0.5) * 6;
      return destination(point, bearingBetween(point, all[index + 1] ?? point) + 90, drift);
    },
  );

  const imported = await user.call(importGpx, { body: Buffer.from(trackOf(recorded)) });
  const planned = await pathThrough(imported.stops);
  const share =
    recorded.filter((point) => metresFromPath(point, planned) <= 30).length / recorded.length;
  return { imported, share, lengthRatio: lengthOf(planned) / lengthOf(driven) };
}
