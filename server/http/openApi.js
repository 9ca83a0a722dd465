import { createRequire } from 'node:module';
import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';

const { version } = createRequire(import.meta.url)('../../package.json');

const ERROR = {
  type: 'object',
  required: ['error', 'message'],
  properties: {
    error: { type: 'string', description: 'A code' },
    message: { type: 'string' },
    fields: { type: 'object', additionalProperties: { type: 'string' } },
  },
};

function describeRoute(document) {
  const { config = {} } = document.route;
  const schema = {
    ...jsonSchemaTransform(document).schema,
    tags: [document.url.match(/^\/(?:api\/)?([\w-]+)/)[1]],
    security: config.public ? [] : [{ bearer: [] }],
    description: config.role && `Role: ${config.role}`,
    response: { 200: { description: 'Done' }, '4xx': { description: 'Refused', ...ERROR } },
  };
  return { url: document.url, schema };
}

/** Describes every route added after this, from its schemas, at /api/openapi.json. */
export async function describeApi(app) {
  await app.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Food Hygiene API', version },
      components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
    },
    transform: describeRoute,
  });
  app.get('/api/openapi.json', { config: { public: true } }, async () => app.swagger());
}
