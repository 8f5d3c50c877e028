import { invalid } from '@car-meet-map/contract/errors';
import {
  MAX_STOP_LABEL,
  MAX_STOPS,
  MAX_TITLE,
  MIN_STOPS,
  type ImportedGpx,
  type Stop,
} from '@car-meet-map/contract/routes';
import { truncate } from '@car-meet-map/contract/text';
import type { Planner } from '../../geo/routing/planner.ts';
import { followRecording, Recording } from './follow-track.ts';
import { parseGpx } from './gpx.ts';

/** A file's own route points are kept if their path follows its track at least this well. */
const OWN_STOPS_FIT = 0.95;

const fitsAsStops = (points: Stop[]): boolean =>
  points.length >= MIN_STOPS && points.length <= MAX_STOPS;

export async function stopsFromGpx(planner: Planner, bytes: Buffer): Promise<ImportedGpx> {
  const { name, trkpt, rtept, wpt } = await parseGpx(bytes);
  const title = name ? truncate(name, MAX_TITLE) : null;
  const points = [trkpt, rtept, wpt].find((each) => each.length >= MIN_STOPS);
  if (!points)
    throw invalid('The GPX file has fewer than two points of a track, a route or waypoints.');
  if (points === wpt && !fitsAsStops(wpt)) {
    throw invalid(
      `The GPX file has ${wpt.length} waypoints and no track. A route takes at most ${MAX_STOPS}.`,
    );
  }

  const labelled = (stops: Stop[]): Stop[] =>
    stops.map((stop) =>
      stop.label ? { ...stop, label: truncate(stop.label, MAX_STOP_LABEL) } : stop,
    );
  if (points !== trkpt && fitsAsStops(points)) return { title, stops: labelled(points), fit: null };

  const recording = new Recording(points);
  if (fitsAsStops(rtept)) {
    const legs = await planner.legsIfRoutable({ stops: rtept });
    const fit = recording.fitOf(await recording.missedBy(legs.flatMap((leg) => leg.points)));
    if (fit.share >= OWN_STOPS_FIT) return { title, stops: labelled(rtept), fit };
  }
  return { title, ...(await followRecording(planner, recording)) };
}
