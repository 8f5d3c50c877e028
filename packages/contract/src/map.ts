import { number, object, string } from 'yup';
import { endpoint } from './endpoint.ts';

const index = number().integer().min(0).required();
const tileAddress = object({ z: index.max(22), x: index, y: index }).test(
  'inside-the-world',
  ({ z, x, y }) => Math.max(x, y) < 2 ** z,
);

export const getMapStyle = endpoint({
  method: 'GET',
  path: '/map/styles/{theme}.json',
  summary: 'A map style that both MapLibre and Mapbox can draw',
  access: 'public',
  params: object({
    theme: string()
      .oneOf(['dark', 'light'] as const)
      .required(),
  }),
  download: 'application/json',
});

export const getVectorTile = endpoint({
  method: 'GET',
  path: '/map/tiles/{source}/{z}/{x}/{y}.pbf',
  summary: "A vector tile of the world's coasts, or of a region's streets",
  access: 'public',
  params: tileAddress.shape({
    source: string()
      .oneOf(['world', 'streets'] as const)
      .required(),
  }),
  download: 'application/x-protobuf',
});

export const getTerrainTile = endpoint({
  method: 'GET',
  path: '/map/terrain/{z}/{x}/{y}.png',
  summary: 'A height map in the Terrarium encoding',
  access: 'public',
  params: tileAddress,
  download: 'image/png',
});

export const getGlyphs = endpoint({
  method: 'GET',
  path: '/map/fonts/{font}/{range}.pbf',
  summary: 'Letters for labels, such as the range 0-255; every font name gives Barlow',
  access: 'public',
  params: object({
    font: string().required(),
    range: string()
      .matches(/^\d{1,5}-\d{1,5}$/)
      .required(),
  }),
  download: 'application/x-protobuf',
});
