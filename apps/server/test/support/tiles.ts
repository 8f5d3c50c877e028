import { fromPosition } from '@car-meet-map/contract/paths';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';

/** Counts the edges that a ray towards the east crosses. */
export function ringHolds(ring, { lat, lng }) {
  const crossed = ring.slice(1).filter((to, index) => {
    const from = ring[index];
    if (from.lat > lat === to.lat > lat) return false;
    return lng < from.lng + ((lat - from.lat) / (to.lat - from.lat)) * (to.lng - from.lng);
  });
  return crossed.length % 2 === 1;
}

/** Reads a server's map as a renderer would, through its style. */
export async function openMap(server) {
  const style = await (await fetch(`${server.url}/map/styles/dark.json`)).json();

  function tileOf(source, z, lat, lng) {
    const x = ((lng + 180) / 360) * 2 ** z;
    const y = ((1 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / Math.PI) / 2) * 2 ** z;
    const [column, row] = [x, y].map(Math.floor);
    const url = style.sources[source].tiles[0].replace('{z}/{x}/{y}', `${z}/${column}/${row}`);
    const fetching = fetch(url).then((reply) => reply.bytes());
    return { fetching, column, row, across: x % 1, down: y % 1 };
  }

  const layersOf = async ({ fetching }) => new VectorTile(new PbfReader(await fetching)).layers;

  /** Whether a region draws a place as sea or as ground, whatever stands on it. */
  async function surfaceAt(lat, lng) {
    const tile = tileOf('streets', 14, lat, lng);
    const layers = await layersOf(tile);
    const covers = (layer = []) =>
      Array.from({ length: layer.length }, (_, index) => layer.feature(index))
        .map((feature) => feature.toGeoJSON(tile.column, tile.row, 14).geometry)
        .flatMap(({ type, coordinates }) => (type === 'Polygon' ? [coordinates] : coordinates))
        .some(([outer]) => ringHolds(outer.map(fromPosition), { lat, lng }));
    const surfaces = style.layers.filter(({ id }) => id === 'sea' || id === 'ground');
    return surfaces.findLast(({ id }) => covers(layers[id]))?.id;
  }

  return { style, tileOf, surfaceAt, layersAt: (...at) => layersOf(tileOf(...at)) };
}
