import { draftSchema } from '../../rules/assessments/schemas.js';
import { fetchPage, pageQuery } from '../http/paging.js';
import { idParams } from '../http/validation.js';
import { discardDraft, readAssessment, storeDraft } from './drafts.js';
import { presentAssessment, selectOpenDrafts } from './stored.js';

export default async function assessmentsRoutes(app) {
  app.get('/api/assessments', { schema: { querystring: pageQuery } }, async ({ user, query }) => {
    const page = await fetchPage(selectOpenDrafts(app.db, user), { by: ['drafts.id'], ...query });
    return { ...page, items: page.items.map(presentAssessment) };
  });

  app.get('/api/assessments/:id', { schema: { params: idParams } }, ({ user, params }) =>
    readAssessment(app.db, user, params.id),
  );

  app.put(
    '/api/assessments/:id',
    { schema: { params: idParams, body: draftSchema } },
    ({ user, params: { id }, body }) =>
      app.db.transaction().execute((trx) => storeDraft(trx, { user, id, input: body })),
  );

  app.delete('/api/assessments/:id', { schema: { params: idParams } }, ({ user, params: { id } }) =>
    app.db.transaction().execute((trx) => discardDraft(trx, { user, id })),
  );
}
