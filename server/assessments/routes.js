import { z } from 'zod';
import { draftSchema, seenSchema } from '../../rules/assessments/schemas.js';
import { loadTemplate } from '../checklists/templates.js';
import { fetchPage, shortPageQuery } from '../http/paging.js';
import { object, pageOf, text } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { ASSESSMENT_BODY_LIMIT } from './accept.js';
import { discardDraft, readAssessment, storeDraft } from './drafts.js';
import { assessmentReply as reply } from './replies.js';
import { presentAssessment, selectOpenDrafts } from './stored.js';

const list = { querystring: shortPageQuery(10), reply: pageOf(reply) };

const seenQuery = z.object({
  // As `writer:count,writer:count`.
  seen: z
    .string()
    .transform((pairs) => [...pairs.matchAll(/([^:,]+):(\d+)/g)])
    .transform((pairs) => Object.fromEntries(pairs.map(([, by, count]) => [by, Number(count)])))
    .pipe(seenSchema)
    .optional(),
});

const discarding = {
  params: idParams,
  querystring: seenQuery,
  reply: object({ id: text, status: text }),
  current: reply,
};

export default async function assessmentsRoutes(app) {
  app.get('/api/assessments', { schema: list }, async ({ user, query }) => {
    const page = await fetchPage(selectOpenDrafts(app.db, user), { by: ['drafts.id'], ...query });
    const withTemplateId = async (row) => ({
      ...presentAssessment(row),
      templateId: (await loadTemplate(app.db, user.localGovId, row.templateVersion)).id,
    });
    return { ...page, items: await Promise.all(page.items.map(withTemplateId)) };
  });

  app.get('/api/assessments/:id', { schema: { params: idParams, reply } }, ({ user, params }) =>
    readAssessment(app.db, user, params.id),
  );

  app.put(
    '/api/assessments/:id',
    { bodyLimit: ASSESSMENT_BODY_LIMIT, schema: { params: idParams, body: draftSchema, reply } },
    ({ user, params: { id }, body }) =>
      app.db.transaction().execute((trx) => storeDraft(trx, { user, id, input: body })),
  );

  app.delete('/api/assessments/:id', { schema: discarding }, ({ user, params: { id }, query }) =>
    app.db.transaction().execute((trx) => discardDraft(trx, { user, id, ...query })),
  );
}
