import { titleOf } from '../../../../rules/accounts/roles.js';
import { makeReport, submission, submitPath } from '../../support/reports.js';

const EVERYONE = ['operator', 'officer', 'consultant'];

export default [
  {
    route: 'POST /api/assessments/:id/submit',
    allow: EVERYONE,
    scope: 'premises',
    async prepare(g, actor) {
      const type =
        { operator: 'self', consultant: 'consulting' }[titleOf(actor.user)] ?? 'followUp';
      const extras = { B01: { note: 'One check has run out', correctBy: '2030-01-31' } };
      const body = submission(g, { type, basic: { B01: 'correction' }, extras, attendees: 'Cook' });
      return { url: submitPath(), body };
    },
  },
  {
    route: 'GET /api/reports',
    allow: EVERYONE,
    scope: 'list',
    async prepare(g) {
      await makeReport(g);
      return { url: '/api/reports?type=self&verdict=eligible&from=2020-01-01&to=2999-01-01' };
    },
  },
  {
    route: 'GET /api/reports/:id',
    allow: EVERYONE,
    scope: 'premises',
    prepare: async (g) => ({ url: `/api/reports/${(await makeReport(g)).id}` }),
  },
  {
    route: 'GET /api/dashboard',
    allow: ['officer', 'consultant'],
    scope: 'list',
    async prepare(g) {
      await makeReport(g, { general: 50 });
      return { url: '/api/dashboard' };
    },
  },
];
