import { newBizRegNo } from '../../support/government.js';
import { makeReport } from '../../support/reports.js';

const BOTH = ['operator', 'officer'];
const STAFF = ['officer', 'consultant'];

export default [
  {
    route: 'GET /api/premises',
    allow: ['operator', ...STAFF],
    scope: 'list',
    prepare: (g) => ({
      url: `/api/premises?q=${g.premises.bizRegNo}&view=due&designation=designated&consultingStatus=notStarted&limit=10`,
    }),
  },
  {
    route: 'GET /api/premises/:id',
    allow: ['operator', ...STAFF],
    scope: 'premises',
    prepare: (g) => ({ url: `/api/premises/${g.premises.id}` }),
  },
  {
    route: 'GET /api/premises/:id/designation-history',
    allow: ['operator', 'officer'],
    scope: 'premises',
    prepare: (g) => ({ url: `/api/premises/${g.premises.id}/designation-history` }),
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
    route: 'PUT /api/premises/:id/registration-number',
    allow: BOTH,
    scope: 'premises',
    async prepare(g) {
      const url = `/api/premises/${g.premises.id}`;
      const { bizRegNo } = (await g.officer.get(url)).body;
      return { url: `${url}/registration-number`, body: { bizRegNo } };
    },
  },
  {
    route: 'POST /api/premises/:id/registration-number/leave',
    allow: BOTH,
    scope: 'premises',
    prepare: (g) => ({ url: `/api/premises/${g.premises.id}/registration-number/leave` }),
  },
  ...Object.entries({ '/api/officers': ['officer'], '/api/neighbourhoods': STAFF }).map(
    ([url, allow]) => ({
      route: `GET ${url}`,
      allow,
      scope: 'list',
      prepare: () => ({ url }),
    }),
  ),
  {
    route: 'POST /api/admin/premises/:id/handover',
    allow: ['admin'],
    scope: 'premises',
    prepare: async (g) => ({
      url: `/api/admin/premises/${(await g.addPremises()).premises.id}/handover`,
      body: { bizRegNo: newBizRegNo(), name: 'Under New Owners', handedOverOn: '2026-01-05' },
    }),
  },
  {
    route: 'PUT /api/admin/neighbourhood-officer',
    allow: ['admin'],
    scope: 'list',
    prepare: (g) => ({
      url: '/api/admin/neighbourhood-officer',
      body: { neighbourhood: 'Quayside', officerId: g.officer.user.id },
    }),
  },
  {
    route: 'GET /api/premises/:id/findings',
    allow: ['operator', ...STAFF],
    scope: 'premises',
    prepare: (g) => ({ url: `/api/premises/${g.premises.id}/findings` }),
  },
  {
    route: 'GET /api/offline-day/premises',
    allow: STAFF,
    scope: 'list',
    prepare: () => ({
      url: '/api/offline-day/premises?view=due&changedSince=2020-01-01T00:00:00Z',
    }),
  },
  {
    route: 'POST /api/offline-day/findings',
    allow: STAFF,
    scope: 'list',
    async prepare(g) {
      await makeReport(g);
      return { url: '/api/offline-day/findings', body: { premisesIds: [g.premises.id] } };
    },
  },
];
