import { z } from 'zod';
import { PHOTO_MEGABYTE_LIMIT } from '../../rules/limits.js';
import { choice, recordId } from '../../rules/fields.js';
import { findPremises } from '../access.js';
import { idParams } from '../http/validation.js';
import { readPhoto, storePhoto, withdrawPhoto } from './store.js';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const uploadRoute = {
  bodyLimit: PHOTO_MEGABYTE_LIMIT * 1024 * 1024,
  schema: {
    params: idParams,
    querystring: z.object({ premisesId: recordId, spare: choice(['true', 'false']).optional() }),
  },
};

const downloadRoute = {
  schema: {
    params: idParams,
    querystring: z.object({ size: choice(['full', 'thumbnail']).default('full') }),
  },
};

export default async function photoRoutes(app) {
  app.addContentTypeParser(PHOTO_TYPES, { parseAs: 'buffer' }, async (request, bytes) => bytes);

  app.put('/api/photos/:id', uploadRoute, async ({ user, params: { id }, query, body: upload }) => {
    // Before decoding, which is the costly part.
    const { id: premisesId, localGovId } = await findPremises(app.db, user, query.premisesId);
    // Loaded on first use: the image library is the server's largest.
    const { encodePhoto } = await import('./encode.js');
    const encoded = await encodePhoto(upload);
    const spare = query.spare === 'true';
    const awaited = await app.db
      .transaction()
      .execute((trx) => storePhoto(trx, { id, user, premisesId, spare, upload, ...encoded }));
    if (awaited) app.announce('photos', { localGovId, premisesId });
    return { id };
  });

  app.get('/api/photos/:id', downloadRoute, async ({ user, params, query }, reply) => {
    const column = query.size === 'thumbnail' ? 'thumbnail' : 'image';
    const bytes = await readPhoto(app.db, user, params.id, column);
    // A browser's cache would outlast signing out.
    return reply.type('image/jpeg').header('cache-control', 'no-store').send(bytes);
  });

  app.delete('/api/photos/:id', { schema: { params: idParams } }, async ({ user, params }) => {
    await withdrawPhoto(app.db, user, params.id);
    return { id: params.id };
  });
}
