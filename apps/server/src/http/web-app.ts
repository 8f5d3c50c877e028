import { extname, sep } from 'node:path';
import { notFound } from '@car-meet-map/contract/errors';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

/** Serves the exported Expo app under /app. */
export async function serveWebApp(app: FastifyInstance, root: string): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));

  await app.register(
    async (scope) => {
      await scope.register(fastifyStatic, {
        root,
        preCompressed: true,
        cacheControl: false,
        suppressWarning: true,
        setHeaders(reply, path) {
          const hashed = ['_expo', 'assets'].some((name) => path.includes(sep + name + sep));
          reply.header('cache-control', hashed ? 'max-age=31536000, immutable' : 'no-cache');
        },
      });
      // Screens are routed in the browser, so every path that is not a file gets the same page.
      scope.setNotFoundHandler((request, reply) => {
        const [path = ''] = request.url.split('?');
        if (extname(path) || request.method !== 'GET') throw notFound('file');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
