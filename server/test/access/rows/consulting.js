import { randomUUID } from 'node:crypto';
import { recordSession, sessionBody, sessionUrl } from '../../support/consulting.js';
import { makeReport } from '../../support/reports.js';

const reading = (route, scope, urlOf) => ({
  route: `GET ${route}`,
  allow: ['operator', 'officer', 'consultant'],
  scope,
  prepare: async (g) => ({ url: urlOf(await recordSession(g)) }),
});

export default [
  {
    route: 'GET /api/consulting-sessions/:id/versions',
    allow: ['operator', 'officer'],
    scope: 'premises',
    async prepare(g) {
      const { id } = await recordSession(g);
      await recordSession(g, { id, findings: 'Amended' });
      return { url: `${sessionUrl(id)}/versions` };
    },
  },
  {
    route: 'PUT /api/consulting-sessions/:id',
    allow: ['officer', 'consultant'],
    scope: 'premises',
    prepare: async (g) => ({
      url: sessionUrl(randomUUID()),
      body: sessionBody(g.premises, {
        final: false,
        photoIds: [randomUUID()],
        assessmentId: randomUUID(),
        appointmentId: null,
        updatedAt: new Date().toISOString(),
      }),
    }),
  },
  reading('/api/consulting-sessions/:id', 'premises', ({ id }) => sessionUrl(id)),
  reading('/api/consulting-sessions', 'list', () => '/api/consulting-sessions?limit=10'),
  reading('/api/consulting-progress', 'list', () => '/api/consulting-progress?status=inProgress'),
  reading(
    '/api/premises/:id/programmes',
    'premises',
    ({ premisesId }) => `/api/premises/${premisesId}/programmes`,
  ),
  reading(
    '/api/premises/:id/history',
    'premises',
    ({ premisesId }) => `/api/premises/${premisesId}/history?limit=10`,
  ),
  {
    route: 'POST /api/consulting-sessions/:id/read',
    allow: ['operator'],
    scope: 'premises',
    prepare: async (g) => ({
      url: `${sessionUrl((await recordSession(g)).id)}/read`,
      body: { revision: 1 },
    }),
  },
  {
    route: 'POST /api/reports/:id/read',
    allow: ['operator'],
    scope: 'premises',
    prepare: async (g) => ({ url: `/api/reports/${(await makeReport(g)).id}/read` }),
  },
];
