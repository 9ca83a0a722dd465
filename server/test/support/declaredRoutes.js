import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { buildApp } from '../../app.js';

/** Every route of the server but the web build's files, as 'GET /api/reports/:id'. */
export async function declaredRoutes(db) {
  const routes = [];
  const watch = ({ fastify }) =>
    fastify.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));
  subscribe('fastify.initialization', watch);
  const app = await buildApp({ db, webRoot: 'no web build' });
  unsubscribe('fastify.initialization', watch);
  await app.close();
  return routes.filter((route) => !route.startsWith('HEAD '));
}
