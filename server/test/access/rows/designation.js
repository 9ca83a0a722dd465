import { applyForDesignation, endingDesignation } from '../../support/designation.js';

const ending = (step, allow, body) => ({
  route: `POST /api/designation-requests/:id/${step}`,
  allow,
  scope: 'premises',
  async prepare(g) {
    await endingDesignation(g);
    const { id } = await applyForDesignation(g);
    return { url: `/api/designation-requests/${id}/${step}`, body };
  },
});

export default [
  {
    route: 'POST /api/premises/:id/certificate',
    allow: ['operator', 'officer'],
    scope: 'premises',
    prepare: async (g) => ({ url: `/api/premises/${g.premises.id}/certificate` }),
  },
  {
    route: 'POST /api/premises/:id/designation-requests',
    allow: ['operator'],
    scope: 'premises',
    async prepare(g) {
      await endingDesignation(g);
      return { url: `/api/premises/${g.premises.id}/designation-requests`, body: { note: 'Hi' } };
    },
  },
  {
    route: 'GET /api/designation-requests',
    allow: ['officer'],
    scope: 'list',
    async prepare(g) {
      await endingDesignation(g);
      await applyForDesignation(g);
      return { url: '/api/designation-requests' };
    },
  },
  ending('withdraw', ['operator']),
  ending('decline', ['officer'], { reason: 'The hood is still greasy.' }),
];
