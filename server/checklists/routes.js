import { z } from 'zod';
import { CHECKLIST_TEXT_LIMIT, publishSchema } from '../../rules/checklists/schemas.js';
import { templateVersion } from '../../rules/fields.js';
import { MEGABYTE } from '../http/bodies.js';
import { notFound } from '../http/errors.js';
import { helpOnOffer } from './helpOffer.js';
import { publishTemplate } from './publish.js';
import { helpOfferReply, templateReply as reply } from './replies.js';
import { loadCurrentTemplate, loadTemplate } from './templates.js';

// The longest checklist at four bytes a character, and its field names.
const BODY_LIMIT = 4 * CHECKLIST_TEXT_LIMIT + MEGABYTE;

const params = z.object({ version: z.coerce.number('invalidVersion').pipe(templateVersion) });

export default async function checklistRoutes(app) {
  app.get('/api/templates/current', { schema: { reply } }, ({ user }) =>
    loadCurrentTemplate(app.db, user.localGovId),
  );

  app.get('/api/templates/:version', { schema: { params, reply } }, async (request) => {
    const template = await loadTemplate(app.db, request.user.localGovId, request.params.version);
    if (!template) throw notFound('checklist version');
    return template;
  });

  app.get(
    '/api/admin/templates/help-offer',
    { config: { role: 'admin' }, schema: { reply: helpOfferReply } },
    async ({ user }) => ({
      items: helpOnOffer(await loadCurrentTemplate(app.db, user.localGovId)),
    }),
  );

  app.post(
    '/api/admin/templates',
    { config: { role: 'admin' }, bodyLimit: BODY_LIMIT, schema: { body: publishSchema, reply } },
    async ({ user, body }) => {
      const template = await app.db
        .transaction()
        .execute((trx) => publishTemplate(trx, user, body));
      app.announce('templates', { localGovId: user.localGovId });
      return template;
    },
  );
}
