import { existsSync } from 'node:fs';
import { extname } from 'node:path';
import { fileURLToPath } from 'node:url';
import fastifyStatic from '@fastify/static';
import { notFound } from './errors.js';

export const WEB_BUILD = fileURLToPath(new URL('../../dist', import.meta.url));

const API_PATH = /^\/(api|auth)(\/|$)/;
const NAMED_BY_CONTENT = /[.-][0-9a-f]{16,}(@\dx)?\.\w+(\.br|\.gz)?$/;

function setHeaders(reply, file) {
  const lasting = NAMED_BY_CONTENT.test(file);
  reply.header('cache-control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
}

/** Serves the web build. Each of the app's own URLs gets its page; a missing file is a 404. */
export default async function webApp(app, { root }) {
  const isBuilt = existsSync(root);
  if (isBuilt) {
    const options = { root, preCompressed: true, cacheControl: false, dotfiles: 'ignore' };
    await app.register(fastifyStatic, { ...options, setHeaders });
  }

  // Or a stranger could have a body read for an address that does not exist.
  app.removeAllContentTypeParsers();
  app.setNotFoundHandler((request, reply) => {
    const [path] = request.url.split('?');
    const isPage = ['GET', 'HEAD'].includes(request.method) && !API_PATH.test(path);
    if (!isBuilt || !isPage || extname(path)) throw notFound('address');
    return reply.sendFile('index.html');
  });
}
