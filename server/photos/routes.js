import { z } from 'zod';
import { PHOTO_MEGABYTE_LIMIT } from '../../rules/limits.js';
import { choice, recordId } from '../../rules/fields.js';
import { findPremises } from '../access.js';
import { MEGABYTE, oneAtATime } from '../http/bodies.js';
import { bytes, idReply } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { readPhoto, storePhoto, removePhoto } from './store.js';

const PHOTO_TYPES = ['image/jpeg', 'image/png', 'image/webp'];

const uploadRoute = {
  bodyLimit: PHOTO_MEGABYTE_LIMIT * MEGABYTE,
  schema: {
    params: idParams,
    querystring: z.object({ premisesId: recordId, spare: choice(['true', 'false']).optional() }),
    reply: idReply,
  },
};

const downloadRoute = {
  schema: {
    params: idParams,
    querystring: z.object({ size: choice(['full', 'thumbnail']).default('full') }),
    reply: bytes,
  },
};

const removal = { params: idParams, reply: idReply };

export default async function photoRoutes(app) {
  app.addContentTypeParser(PHOTO_TYPES, { parseAs: 'buffer' }, async (request, body) => body);

  app.put('/api/photos/:id', uploadRoute, async (request) => {
    const {
      user,
      params: { id },
      query,
      body: upload,
    } = request;
    // Before decoding, which is the costly part.
    const { id: premisesId, localGovId } = await findPremises(app.db, user, query.premisesId);
    // Loaded on first use: the image library is the server's largest.
    const { encodePhoto } = await import('./encode.js');
    const encoded = await oneAtATime(() => encodePhoto(upload));
    request.storedBytes = encoded.image.length + encoded.thumbnail.length;
    const removed = query.spare === 'true';
    const awaited = await app.db
      .transaction()
      .execute((trx) => storePhoto(trx, { id, user, premisesId, removed, upload, ...encoded }));
    if (awaited) app.announce('photos', { localGovId, premisesId });
    return { id };
  });

  app.get('/api/photos/:id', downloadRoute, async ({ user, params, query }, reply) => {
    const column = query.size === 'thumbnail' ? 'thumbnail' : 'image';
    const jpeg = await readPhoto(app.db, user, params.id, column);
    // A browser's cache would outlast signing out.
    return reply.type('image/jpeg').header('cache-control', 'no-store').send(jpeg);
  });

  app.delete('/api/photos/:id', { schema: removal }, async ({ user, params }) => {
    await removePhoto(app.db, user, params.id);
    return { id: params.id };
  });
}
