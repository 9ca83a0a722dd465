import { makeAppointment } from '../../support/appointments.js';
import { dayFromToday, PLANS, planVisit } from '../../support/visits.js';

const forOfficers = (route, scope, prepare) => ({ route, allow: ['officer'], scope, prepare });

export default [
  forOfficers(`GET ${PLANS}`, 'list', async (g) => {
    await planVisit(g);
    return { url: `${PLANS}?current=true` };
  }),
  forOfficers(`POST ${PLANS}`, 'premises', async (g) => ({
    url: PLANS,
    body: { premisesIds: [g.premises.id], date: dayFromToday(g, 1) },
  })),
  forOfficers(`PATCH ${PLANS}/:id`, 'premises', async (g) => ({
    url: `${PLANS}/${(await planVisit(g)).id}`,
    body: { date: dayFromToday(g, 2) },
  })),
  forOfficers(`DELETE ${PLANS}/:id`, 'premises', async (g) => ({
    url: `${PLANS}/${(await planVisit(g)).id}`,
  })),
  {
    route: 'GET /api/today',
    allow: ['officer', 'consultant'],
    scope: 'list',
    async prepare(g) {
      await makeAppointment(g);
      return { url: '/api/today' };
    },
  },
  {
    route: 'GET /api/admin/users/:id/workload',
    allow: ['admin'],
    scope: 'premises',
    prepare: async (g) => ({ url: `/api/admin/users/${g.officer.user.id}/workload` }),
  },
];
