import { setImmediate as yieldToSockets } from 'node:timers/promises';
import { invalid } from '@car-meet-map/contract/errors';
import { fromPosition } from '@car-meet-map/contract/paths';
import type { Route, Stop } from '@car-meet-map/contract/routes';
import { cleanLine } from '@car-meet-map/contract/text';
import { decodeBuffer } from 'encoding-sniffer';
import sax from 'sax';
import { markup, type Markup } from '../markup.ts';

const CHUNK_CHARACTERS = 32 * 1024;
const MAX_DEPTH = 32;

/** The file's name for itself, and its points by element. Several tracks run on as one. */
export interface Gpx {
  name?: string;
  trkpt: Stop[];
  rtept: Stop[];
  wpt: Stop[];
}

const isPoint = (tag?: string): tag is 'trkpt' | 'rtept' | 'wpt' =>
  ['trkpt', 'rtept', 'wpt'].includes(tag ?? '');

export async function parseGpx(bytes: Buffer): Promise<Gpx> {
  const gpx: Gpx = { trkpt: [], rtept: [], wpt: [] };
  const parser = sax.parser(true);
  const open: string[] = [];
  let name = '';
  let complete = false;

  parser.onerror = (error): never => {
    const reason = error.message.split('\n')[0];
    throw invalid(
      open.length > 0 ? `The GPX file is damaged at line ${parser.line + 1}: ${reason}` : NOT_GPX,
    );
  };
  parser.onopentag = ({ name: qualified, attributes }): void => {
    const tag = qualified.replace(/.*:/, '');
    if (open.length === 0 && tag !== 'gpx') throw invalid(NOT_GPX);
    if (open.push(tag) > MAX_DEPTH) throw invalid('The GPX file is nested too deeply.');
    if (isPoint(tag)) gpx[tag].push(pointOf(attributes as Record<string, string>, parser.line + 1));
    name = '';
  };
  parser.ontext = parser.oncdata = (text): void =>
    void (name += open.at(-1) === 'name' ? text : '');
  parser.onclosetag = (): void => {
    const [tag, parent] = [open.pop(), open.at(-1)];
    complete ||= open.length === 0;
    if (tag !== 'name' || !cleanLine(name)) return;
    if (isPoint(parent)) Object.assign(gpx[parent].at(-1) ?? {}, { label: cleanLine(name) });
    else if (['gpx', 'metadata', 'trk', 'rte'].includes(parent ?? '')) gpx.name ??= cleanLine(name);
  };

  const text = decodeBuffer(bytes, { defaultEncoding: 'utf-8' }).trimStart();
  for (let at = 0; at < text.length; at += CHUNK_CHARACTERS) {
    parser.write(text.slice(at, at + CHUNK_CHARACTERS));
    await yieldToSockets();
  }
  if (!complete)
    throw invalid(open.length > 0 ? 'The GPX file is cut short. Export it again.' : NOT_GPX);
  return gpx;
}

const NOT_GPX = 'That is not a GPX file. Export the route as GPX, rather than KML, FIT or a zip.';

function pointOf(attributes: Record<string, string>, line: number): Stop {
  const degrees = (key: string, limit: number): number => {
    // Some planners write a decimal comma, which in a coordinate can mean nothing else.
    const value = Number(attributes[key]?.trim().replace(',', '.') || NaN);
    if (!(Math.abs(value) <= limit))
      throw invalid(`The point on line ${line} has no valid "${key}".`);
    return value;
  };
  return { lat: degrees('lat', 90), lng: degrees('lon', 180) };
}

export function writeGpx({ title, stops, path }: Pick<Route, 'title' | 'stops' | 'path'>): string {
  const point = (tag: string, { lat, lng, label }: Stop): Markup =>
    markup`\n    <${tag} lat="${lat.toFixed(6)}" lon="${lng.toFixed(6)}">${label && markup`<name>${label}</name>`}</${tag}>`;
  const track = path?.coordinates.map((position) => point('trkpt', fromPosition(position)));
  return markup`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Car Meet Map" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>${title}</name><copyright author="OpenStreetMap contributors"/></metadata>
  <rte><name>${title}</name>${stops.map((stop) => point('rtept', stop))}
  </rte>${track && markup`\n  <trk><name>${title}</name><trkseg>${track}\n  </trkseg></trk>`}
</gpx>
`.text;
}
