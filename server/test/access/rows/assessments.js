import { randomUUID } from 'node:crypto';
import { completeAnswers } from '../../../../rules/test/support/completeAnswers.js';

async function storedDraft(g, actor) {
  const now = new Date().toISOString();
  const url = `/api/assessments/${randomUUID()}`;
  const body = {
    premisesId: g.premises.id,
    templateVersion: g.template.version,
    type: actor.user.role === 'operator' ? 'self' : 'followUp',
    answers: completeAnswers(g.template.items),
    attendees: 'The owner',
    startedAt: now,
    updatedAt: now,
  };
  await actor.put(url, body);
  return { url, body };
}

const urlOfDraft = async (g, actor) => ({ url: (await storedDraft(g, actor)).url });
const allow = ['operator', 'officer'];

export default [
  {
    route: 'GET /api/assessments',
    allow,
    scope: 'list',
    async prepare(g, actor) {
      await storedDraft(g, actor);
      return { url: '/api/assessments?limit=10' };
    },
  },
  { route: 'GET /api/assessments/:id', allow, scope: 'author', prepare: urlOfDraft },
  { route: 'PUT /api/assessments/:id', allow, scope: 'author', prepare: storedDraft },
  { route: 'DELETE /api/assessments/:id', allow, scope: 'author', prepare: urlOfDraft },
];
