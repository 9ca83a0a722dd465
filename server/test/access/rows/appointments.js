import { appointmentBody, inDays, makeAppointment } from '../../support/appointments.js';

export default [
  {
    route: 'GET /api/appointments',
    allow: ['operator', 'officer', 'consultant'],
    scope: 'list',
    async prepare(g) {
      await makeAppointment(g, { startsAt: '2099-03-10T01:00:00Z' });
      return { url: '/api/appointments?month=2099-03&upcoming=true' };
    },
  },
  {
    route: 'GET /api/appointments/:id',
    allow: ['operator', 'officer', 'consultant'],
    scope: 'premises',
    prepare: async (g) => ({ url: `/api/appointments/${(await makeAppointment(g)).id}` }),
  },
  {
    route: 'GET /api/appointments/:id/calendar.ics',
    allow: ['operator', 'officer', 'consultant'],
    scope: 'premises',
    prepare: async (g) => ({
      url: `/api/appointments/${(await makeAppointment(g)).id}/calendar.ics`,
    }),
  },
  {
    route: 'POST /api/appointments',
    allow: ['officer', 'consultant'],
    scope: 'premises',
    prepare: async (g) => ({ url: '/api/appointments', body: appointmentBody(g) }),
  },
  {
    route: 'PATCH /api/appointments/:id',
    allow: ['officer', 'consultant'],
    scope: 'premises',
    prepare: async (g) => ({
      url: `/api/appointments/${(await makeAppointment(g)).id}`,
      body: appointmentBody(g, { startsAt: inDays(5) }),
    }),
  },
  {
    route: 'POST /api/appointments/:id/status',
    allow: ['operator', 'officer', 'consultant'],
    scope: 'premises',
    async prepare(g) {
      const { id, startsAt } = await makeAppointment(g);
      const body = { status: 'confirmed', operatorNote: 'See you then.', startsAt };
      return { url: `/api/appointments/${id}/status`, body };
    },
  },
];
