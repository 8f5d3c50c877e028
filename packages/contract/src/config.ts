import { boolean, number, object, string, type InferType } from 'yup';
import { endpoint } from './endpoint.ts';
import { coordinates } from './fields.ts';

const serverConfig = object({
  /** The base of share links and QR codes, with no trailing slash. */
  public_url: string().defined(),
  /** Whether this server runs simulated drivers. */
  demo: boolean().defined(),
  /** Whether sign-in codes are printed in the server's terminal instead of being mailed. */
  local_inbox: boolean().defined(),
  /** The operator's own pages, where they have named them. */
  terms_url: string().nullable().defined(),
  privacy_url: string().nullable().defined(),
  /** Where the app reports its errors. Null turns reporting off. */
  sentry_dsn: string().nullable().defined(),
  map: object({
    /** Each style is a full URL, or a path on this server. */
    styles: object({ dark: string().defined(), light: string().defined() }),
    /** Where the map opens before it knows where the driver is. */
    home: object({ ...coordinates, zoom: number().defined(), name: string().defined() }),
  }),
});
export type ServerConfig = InferType<typeof serverConfig>;

export const getConfig = endpoint({
  method: 'GET',
  path: '/config',
  summary: 'What the app needs to know about this server',
  access: 'public',
  reply: serverConfig,
});

export const getHealth = endpoint({
  method: 'GET',
  path: '/healthz',
  summary: '200 once the server is ready and its database answers',
  access: 'public',
  reply: object({ ok: boolean().defined() }),
});
