import { PATH_PARAM, type Endpoint } from '@car-meet-map/contract/endpoint';
import { id } from '@car-meet-map/contract/fields';
import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyInstance, FastifySchema } from 'fastify';
import { object, type AnySchema } from 'yup';

const BYTES = { type: 'string', format: 'binary' };

const ERROR = {
  description: 'A refusal. `fields` maps the name of each faulty field to its message.',
  type: 'object',
  properties: {
    error: {
      type: 'object',
      required: ['code', 'message'],
      properties: {
        code: { type: 'string' },
        message: { type: 'string' },
        fields: { type: 'object', additionalProperties: { type: 'string' } },
      },
    },
  },
};

export async function serveOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Car Meet Map', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
}

export function paramsSchema({ params, path }: Endpoint): AnySchema {
  const names = Array.from(path.matchAll(PATH_PARAM), ([, name]) => name as string);
  return params ?? object(Object.fromEntries(names.map((name) => [name, id])));
}

/** Documents an endpoint, and gives Fastify the serializer that drops undeclared fields. */
export function routeSchema(endpoint: Endpoint): FastifySchema {
  const { summary, access, query, body, upload } = endpoint;
  return {
    summary,
    security: access === 'public' ? [] : [{ token: [] }],
    params: convertSchema(paramsSchema(endpoint)),
    ...(query && { querystring: convertSchema(query) }),
    ...(body && { body: convertSchema(body) }),
    ...(upload && { body: BYTES, consumes: ['application/octet-stream'] }),
    response: { ...successSchema(endpoint), '4xx': ERROR, '5xx': ERROR },
  };
}

function successSchema({ reply, download }: Endpoint): object {
  if (reply) return { 200: convertSchema(reply) };
  if (download) return { 200: { content: { [download]: { schema: BYTES } } } };
  return { 204: { description: 'Done.', type: 'null' } };
}
