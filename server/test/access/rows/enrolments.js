import { recordSession } from '../../support/consulting.js';
import { apply, daysAgo, enrol } from '../../support/enrolments.js';

const EVERYONE = ['operator', 'officer', 'consultant'];

const listing = (path, allow) => ({
  route: `GET ${path}`,
  allow,
  scope: 'list',
  async prepare(g) {
    await enrol(g);
    return { url: path };
  },
});

export default [
  listing('/api/enrolments', EVERYONE),
  listing('/api/enrolment-tasks', ['officer', 'consultant']),
  listing('/api/enrolment-figures', ['officer']),
  {
    route: 'GET /api/enrolments/:id',
    allow: EVERYONE,
    scope: 'premises',
    prepare: async (g) => ({ url: `/api/enrolments/${(await enrol(g)).id}` }),
  },
  {
    route: 'GET /api/enrolments/:id/closing-report',
    allow: EVERYONE,
    scope: 'premises',
    async prepare(g) {
      const { enrolmentId } = await recordSession(g, { date: daysAgo(g, 0), final: true });
      return { url: `/api/enrolments/${enrolmentId}/closing-report` };
    },
  },
  {
    route: 'POST /api/enrolments',
    allow: ['officer'],
    scope: 'premises',
    prepare: (g) => ({
      url: '/api/enrolments',
      body: { premisesIds: [g.premises.id], programme: 'cleaning', year: 2026 },
    }),
  },
  {
    route: 'POST /api/premises/:id/applications',
    allow: ['operator'],
    scope: 'premises',
    prepare: (g) => ({
      url: `/api/premises/${g.premises.id}/applications`,
      body: { programme: 'designation', note: 'Our hood needs help.' },
    }),
  },
  {
    route: 'PATCH /api/enrolments/:id',
    allow: ['officer'],
    scope: 'premises',
    prepare: async (g) => ({
      url: `/api/enrolments/${(await enrol(g)).id}`,
      body: { officerId: g.lead.user.id, year: 2026 },
    }),
  },
  {
    route: 'POST /api/enrolments/:id/status',
    allow: ['operator', 'officer'],
    scope: 'premises',
    prepare: async (g, { user }) => ({
      url: `/api/enrolments/${(await apply(g, { programme: 'designation' })).id}/status`,
      body: {
        status: user.role === 'operator' ? 'cancelled' : 'declined',
        reason: 'No places left',
      },
    }),
  },
];
