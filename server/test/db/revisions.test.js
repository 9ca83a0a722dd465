import assert from 'node:assert/strict';
import { test } from 'node:test';
import { inDays, makeAppointment } from '../support/appointments.js';
import { recordSession, sessionBody, sessionUrl } from '../support/consulting.js';
import { moveCorrection, raiseCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';

const premisesOf = async (g) => (await g.lead.get(`/api/premises/${g.premises.id}`)).body;

// Each gives the record as both saw it, a way to edit it, and two edits that disagree.
const RECORDS = {
  'the government': async (g) => ({
    seen: (await g.lead.get('/api/admin/government')).body,
    edit: (body) => g.lead.patch('/api/admin/government', body),
    edits: [{ name: 'Hill District' }, { name: g.name, timeZone: 'Asia/Tokyo' }],
  }),
  'a profile': async (g) => ({
    seen: await premisesOf(g),
    edit: (body) => g.lead.patch(`/api/admin/premises/${g.premises.id}`, body),
    edits: [{ name: 'Hill Diner' }, { name: g.premises.name, phone: '02-123-4567' }],
  }),
  'a designation': async (g) => ({
    seen: await premisesOf(g),
    edit: (body) => g.lead.put(`/api/premises/${g.premises.id}/designation`, body),
    edits: [
      { designation: 'revoked', reason: 'Pests' },
      { designation: 'designated', reason: 'One more chance' },
    ],
  }),
  async 'an appointment'(g) {
    const seen = await makeAppointment(g);
    return {
      seen,
      edit: (body) => g.lead.patch(`/api/appointments/${seen.id}`, body),
      edits: [{ startsAt: inDays(9) }, { startsAt: seen.startsAt, note: 'Use the back door' }],
    };
  },
  async 'a consulting record'(g) {
    const seen = await recordSession({ ...g, officer: g.lead });
    return {
      seen,
      edit: (body) => g.lead.put(sessionUrl(seen.id), sessionBody(g.premises, body)),
      edits: [{ findings: 'The hood is clean now' }, { recommendations: 'Soak them daily' }],
    };
  },
  async 'a correction'(g) {
    const { correction: seen } = await raiseCorrection(g);
    return {
      seen,
      edit: ({ status, ...more }) => moveCorrection(g.lead, seen, status, more),
      edits: [{ status: 'verified' }, { status: 'open' }],
    };
  },
};

onEachEngine('revisions', (server) => {
  for (const [name, prepare] of Object.entries(RECORDS)) {
    test(`a stale edit of ${name} is refused with the current one; a repeated edit is not`, async () => {
      const { seen, edit, edits } = await prepare(await server.government());
      const [first, second] = edits.map((body) => ({ ...body, revision: seen.revision }));
      const saved = await edit(first);
      assert.deepEqual([saved.status, saved.body.revision], [200, seen.revision + 1]);
      assert.deepEqual((await edit(first)).body, saved.body);

      const { status, body } = await edit(second);
      assert.deepEqual([status, body.current], [409, saved.body]);
      assert.equal(body.current.revisedBy, 'Lead Officer');
      assert.ok(body.current.revisedAt <= new Date().toISOString());
      assert.equal((await edit({ ...second, revision: body.current.revision })).status, 200);
    });
  }

  test('of edits made at once from one revision, one is taken', async () => {
    const { seen, edit } = await RECORDS['a profile'](await server.government());
    const names = ['One', 'Two', 'Three', 'Four'];
    const replies = await Promise.all(names.map((name) => edit({ name, revision: seen.revision })));
    assert.deepEqual(replies.map(({ status }) => status).sort(), [200, 409, 409, 409]);
  });

  test('an operator cannot confirm a programme that has changed since they saw it', async () => {
    const g = await server.government();
    const { id, revision, startsAt } = await makeAppointment(g);
    await g.officer.patch(`/api/appointments/${id}`, { programme: 'organising' });
    const confirmation = { status: 'confirmed', revision, startsAt };
    const { status, body } = await g.operator.post(`/api/appointments/${id}/status`, confirmation);
    assert.deepEqual([status, body.current.programme], [409, 'organising']);
  });
});
