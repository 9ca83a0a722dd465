import { raiseCorrection } from '../../support/corrections.js';

const BOTH = ['operator', 'officer'];

export default [
  {
    route: 'GET /api/premises/:id/corrections',
    allow: BOTH,
    scope: 'premises',
    async prepare(g) {
      await raiseCorrection(g);
      return { url: `/api/premises/${g.premises.id}/corrections?state=current&limit=10` };
    },
  },
  {
    route: 'GET /api/corrections/:id/history',
    allow: BOTH,
    scope: 'premises',
    async prepare(g) {
      return { url: `/api/corrections/${(await raiseCorrection(g)).correction.id}/history` };
    },
  },
  {
    route: 'POST /api/corrections/:id/status',
    allow: BOTH,
    scope: 'premises',
    async prepare(g, actor) {
      const { id, revision } = (await raiseCorrection(g)).correction;
      const status = actor.user.role === 'operator' ? 'fixed' : 'verified';
      const body = { status, note: 'Renewed', photoIds: [], correctBy: '2099-01-01', revision };
      return { url: `/api/corrections/${id}/status`, body };
    },
  },
];
