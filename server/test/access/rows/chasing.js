import { makeAppointment } from '../../support/appointments.js';

const allow = ['officer', 'consultant'];
const contactUrl = (g) => `/api/premises/${g.premises.id}/contacted-today/unread`;

const listing = (route, url) => ({
  ...{ route, allow, scope: 'list' },
  async prepare(g) {
    await makeAppointment(g);
    return { url };
  },
});

export default [
  listing('GET /api/chase-lists', '/api/chase-lists'),
  listing('GET /api/chase-lists/:list', '/api/chase-lists/unconfirmed'),
  {
    route: 'PUT /api/premises/:id/contacted-today/:list',
    ...{ allow, scope: 'premises' },
    prepare: async (g) => ({ url: contactUrl(g) }),
  },
  {
    route: 'DELETE /api/premises/:id/contacted-today/:list',
    ...{ allow, scope: 'premises' },
    async prepare(g) {
      await g.officer.put(contactUrl(g));
      return { url: contactUrl(g) };
    },
  },
];
