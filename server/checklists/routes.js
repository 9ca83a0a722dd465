import { z } from 'zod';
import { templateVersion } from '../../rules/fields.js';
import { notFound } from '../http/errors.js';
import { loadCurrentTemplate, loadTemplate } from './templates.js';

const params = z.object({ version: z.coerce.number('invalidVersion').pipe(templateVersion) });

export default async function checklistRoutes(app) {
  app.get('/api/templates/current', ({ user }) => loadCurrentTemplate(app.db, user.localGovId));

  app.get('/api/templates/:version', { schema: { params } }, async (request) => {
    const template = await loadTemplate(app.db, request.user.localGovId, request.params.version);
    if (!template) throw notFound('checklist version');
    return template;
  });
}
