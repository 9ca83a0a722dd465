import { makeReport } from '../../support/reports.js';

const BOTH = ['operator', 'officer'];

export default [
  {
    route: 'GET /api/premises',
    allow: BOTH,
    scope: 'list',
    prepare: (g) => ({
      url: `/api/premises?q=${g.premises.bizRegNo}&view=due&designation=designated&consultingStatus=notStarted&limit=10`,
    }),
  },
  {
    route: 'GET /api/premises/:id',
    allow: BOTH,
    scope: 'premises',
    prepare: (g) => ({ url: `/api/premises/${g.premises.id}` }),
  },
  {
    route: 'PUT /api/premises/:id/designation',
    allow: ['officer'],
    scope: 'premises',
    prepare: (g) => ({
      url: `/api/premises/${g.premises.id}/designation`,
      body: {
        designation: 'designated',
        reason: 'Renewed on request',
        designatedFrom: '2020-01-01',
        validUntil: '2099-01-01',
      },
    }),
  },
  {
    route: 'GET /api/premises/:id/findings',
    allow: ['officer'],
    scope: 'premises',
    prepare: (g) => ({ url: `/api/premises/${g.premises.id}/findings` }),
  },
  {
    route: 'GET /api/offline-day/premises',
    allow: ['officer'],
    scope: 'list',
    prepare: () => ({
      url: '/api/offline-day/premises?view=due&changedSince=2020-01-01T00:00:00Z',
    }),
  },
  {
    route: 'POST /api/offline-day/findings',
    allow: ['officer'],
    scope: 'list',
    async prepare(g) {
      await makeReport(g);
      return { url: '/api/offline-day/findings', body: { premisesIds: [g.premises.id] } };
    },
  },
];
