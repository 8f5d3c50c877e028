import type { FastifyInstance } from 'fastify';
import helmet from 'helmet';

/** The settings that make the web app contact another host. */
export interface OutsideHosts {
  mapStyleUrls?: (string | undefined)[];
  sentryDsn?: string;
}

const SELF = "'self'";
const NONE = "'none'";

/** An endpoint that sets one of these headers itself replaces it. */
export function addSecurityHeaders(
  app: FastifyInstance,
  publicUrl: string,
  hosts: OutsideHosts,
): void {
  const setHeaders = helmet({
    contentSecurityPolicy: { useDefaults: false, directives: contentPolicy(publicUrl, hosts) },
    // A club's other subdomains are not ours to decide for.
    strictTransportSecurity: publicUrl.startsWith('https:') && { includeSubDomains: false },
    // Link previews show our images, and no reply depends on a cookie.
    crossOriginResourcePolicy: { policy: 'cross-origin' },
    // Map providers check the origin, and need not learn the page.
    referrerPolicy: { policy: 'strict-origin' },
    xFrameOptions: { action: 'deny' },
  });
  app.addHook('onRequest', (request, reply, done) => {
    reply.raw.setHeader('permissions-policy', 'geolocation=(self), camera=(self), microphone=()');
    setHeaders(request.raw, reply.raw, () => done());
  });
}

function contentPolicy(
  publicUrl: string,
  { mapStyleUrls = [], sentryDsn }: OutsideHosts,
): Record<string, string[]> {
  const styleHosts = originsOf(mapStyleUrls);
  // Another provider's style names further hosts for its tiles, fonts and sprites.
  const mapHosts = styleHosts.length > 0 ? [...styleHosts, 'https:'] : [];
  // Picked photos and the pins' pictures are made in the page.
  const local = [SELF, 'blob:', 'data:'];
  // Safari before 15.4 does not count a WebSocket as 'self'.
  const socket = publicUrl.replace(/^http/, 'ws');
  return {
    'default-src': [SELF],
    'script-src': [SELF],
    'worker-src': [SELF, 'blob:'],
    // react-native-web writes its styles into the page.
    'style-src': [SELF, "'unsafe-inline'"],
    'img-src': [...local, ...mapHosts],
    'connect-src': [...local, socket, ...mapHosts, ...originsOf([sentryDsn])],
    'object-src': [NONE],
    'base-uri': [NONE],
    'form-action': [SELF],
    'frame-ancestors': [NONE],
  };
}

function originsOf(urls: (string | undefined)[]): string[] {
  return [...new Set(urls.flatMap((url) => (url ? [new URL(url).origin] : [])))];
}
