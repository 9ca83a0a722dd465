import { randomUUID } from 'node:crypto';
import { recordSession, sessionBody, sessionUrl } from '../../support/consulting.js';
import { makeReport } from '../../support/reports.js';
import { REASON, voidRecord } from '../../support/voids.js';

const body = { reason: REASON };

const reportBy = (g, by) => makeReport(g, { by, type: 'consulting' });

const sessionBy = async (g, by) =>
  (await by.put(sessionUrl(randomUUID()), sessionBody(g.premises))).body;

function row(route, make, { allow = ['officer', 'consultant'], voided, call } = {}) {
  async function prepare(g, actor) {
    const record = await make(g, actor);
    if (voided) await voidRecord(g.lead, record);
    return { url: route.split(' ')[1].replace(':id', record.id), ...(await call?.(g, actor)) };
  }
  return { route, allow, scope: 'premises', prepare };
}

const withReason = () => ({ body });
const toAnother = async (g, actor) => {
  const { premises } = await g.addPremises();
  await g.enrol([premises], actor);
  return { body: { id: randomUUID(), premisesId: premises.id } };
};

export default [
  row('POST /api/reports/:id/void', reportBy, { allow: ['admin'], call: withReason }),
  row('DELETE /api/reports/:id/void', reportBy, { allow: ['admin'], voided: true }),
  row('GET /api/reports/:id/void-preview', reportBy),
  row('POST /api/reports/:id/void-request', reportBy, { call: withReason }),
  row('DELETE /api/reports/:id/void-request', reportBy),
  row('POST /api/reports/:id/copy', reportBy, { voided: true, call: toAnother }),
  row('POST /api/consulting-sessions/:id/void', sessionBy, { call: withReason }),
  row('DELETE /api/consulting-sessions/:id/void', sessionBy, { voided: true }),
  row('GET /api/consulting-sessions/:id/void-preview', sessionBy),
  {
    route: 'GET /api/voids',
    allow: ['operator', 'officer', 'consultant'],
    scope: 'list',
    async prepare(g) {
      await voidRecord(g.lead, await recordSession(g));
      return { url: '/api/voids' };
    },
  },
];
