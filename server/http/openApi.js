import { createRequire } from 'node:module';
import fastifySwagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { errorReply } from './replies.js';

const { version } = createRequire(import.meta.url)('../../package.json');

function describeRoute(document) {
  const { config = {} } = document.route;
  const { response, reply, current, ...input } = document.schema;
  const schema = {
    ...jsonSchemaTransform({ ...document, schema: input }).schema,
    tags: [document.url.match(/^\/(?:api\/)?([\w-]+)/)[1]],
    security: config.public ? [] : [{ bearer: [] }],
    description: config.role && `Role: ${config.role}`,
    response: { ...response, '4xx': errorReply },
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
  const schema = { reply: { description: 'This document' } };
  app.get('/api/openapi.json', { config: { public: true }, schema }, async () => app.swagger());
}
