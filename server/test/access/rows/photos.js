import { randomUUID } from 'node:crypto';
import { plainPicture, uploadPhoto } from '../../support/pictures.js';

const allow = ['operator', 'officer', 'consultant'];

async function ownPhoto(g, actor) {
  const id = randomUUID();
  await uploadPhoto(actor, { id, premisesId: g.premises.id });
  return { url: `/api/photos/${id}?size=thumbnail` };
}

export default [
  {
    route: 'PUT /api/photos/:id',
    allow,
    scope: 'premises',
    prepare: async (g) => ({
      url: `/api/photos/${randomUUID()}?premisesId=${g.premises.id}`,
      body: await plainPicture(8, 8).jpeg().toBuffer(),
      headers: { 'content-type': 'image/jpeg' },
    }),
  },
  { route: 'GET /api/photos/:id', allow, scope: 'author', prepare: ownPhoto },
  { route: 'DELETE /api/photos/:id', allow, scope: 'author', prepare: ownPhoto },
];
