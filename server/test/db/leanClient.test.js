// Another program's view of the API: only the required fields, and none of the app's extras.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { asActor } from '../support/actor.cjs';
import { onEachEngine } from '../support/engines.js';
import { PASSWORD, sendTo } from '../support/government.js';
import { uploadPhoto } from '../support/pictures.js';

const texts = { title: 'T', criterion: 'C', standard: 'S', improvementText: 'I' };
const ITEMS = [
  { code: 'b', area: 'basic', maxScore: 0, ...texts },
  { code: 'g', area: 'general', maxScore: 100, ...texts },
  { code: 'c', area: 'common', maxScore: 6, ...texts },
];

async function ok(call) {
  const { status, body } = await call;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

function assertHas(record, fields) {
  const missing = fields.split(' ').filter((name) => !(name in record));
  assert.deepEqual(missing, []);
}

onEachEngine('a client that sends only what is required', (server) => {
  const actorOf = (signIn) => asActor(signIn, sendTo(server.app));

  async function firstSignIn({ user: { loginId }, temporaryPassword: password }) {
    const first = await ok(server.anonymous.post('/auth/login', { loginId, password }));
    const change = { currentPassword: password, newPassword: PASSWORD };
    return actorOf(await ok(actorOf(first).post('/auth/password', change)));
  }

  async function setUp() {
    const { lead } = await server.government();
    const profile = { name: 'Lean Kitchen', bizRegNo: '1234567890', category: 'Cafe' };
    const issued = await ok(lead.post('/api/admin/premises', profile));
    const account = { loginId: `o-${randomUUID().slice(0, 8)}`, displayName: 'Officer' };
    const officer = await firstSignIn(await ok(lead.post('/api/admin/officers', account)));
    return { lead, officer, operator: await firstSignIn(issued), premisesId: issued.premises.id };
  }

  test('signs in, refreshes, signs out and is disabled', async () => {
    const { lead, officer, operator } = await setUp();
    const send = (path, { refreshToken }) => server.anonymous.post(path, { refreshToken });
    const { user } = await ok(send('/auth/refresh', operator));
    assertHas(user, 'id loginId role isAdmin localGovId premisesId displayName active');
    await ok(lead.patch(`/api/admin/users/${user.id}`, { active: false }));
    assert.equal((await send('/auth/refresh', operator)).body.error, 'disabled');
    await ok(send('/auth/logout', officer));
    assert.equal((await send('/auth/refresh', officer)).status, 401);
  });

  test('publishes a checklist, submits on it and reads the result everywhere', async () => {
    const { lead, officer, operator, premisesId } = await setUp();
    const { version } = await ok(lead.post('/api/admin/templates', { items: ITEMS }));
    assertHas(await ok(operator.get(`/api/templates/${version}`)), 'id version publishedAt items');
    const now = new Date().toISOString();
    const answers = [
      { itemCode: 'b', verdict: 'noncompliant', note: '' },
      { itemCode: 'g', score: 76, note: '' },
      { itemCode: 'c', bonusApplied: true, note: '' },
    ];
    const body = { premisesId, templateVersion: version, answers, startedAt: now, updatedAt: now };
    const path = `/api/assessments/${randomUUID()}`;
    await ok(operator.put(path, { ...body, type: 'self', answers: [] }));
    assertHas(await ok(operator.get(path)), 'id authorId status submittedAt answers updatedAt');
    const report = await ok(operator.post(`${path}/submit`, { ...body, type: 'self' }));
    assertHas(report, 'assessmentId basicFailures basicCorrections reasons createdAt');
    assert.deepEqual([report.total, report.verdict], [82, 'ineligible']);

    const designation = { designation: 'designated', reason: 'On paper' };
    await ok(officer.put(`/api/premises/${premisesId}/designation`, designation));
    const followUp = { ...body, type: 'followUp' };
    const second = await ok(officer.post(`/api/assessments/${randomUUID()}/submit`, followUp));
    assert.equal((await ok(operator.get(`/api/reports/${second.id}`))).items.length, 3);
    assert.equal((await ok(officer.get('/api/reports'))).items.length, 2);
    const [found] = (await ok(officer.get('/api/premises?q=123-45-67890'))).items;
    assert.deepEqual([found.lastTotal, found.lastEligible], [82, false]);
    const { ineligible } = await ok(officer.get('/api/dashboard'));
    assert.deepEqual(
      ineligible.map(({ ineligibility, ...premises }) => premises),
      [found],
    );
  });

  test('records a session, arranges a visit and keeps a photo', async () => {
    const { officer, operator, premisesId } = await setUp();
    const about = { premisesId, programme: 'cleaning' };
    const session = { ...about, date: '2026-03-01', step: 'First', recommendations: 'R' };
    const path = `/api/consulting-sessions/${randomUUID()}`;
    for (const findings of ['F', 'Amended']) await ok(officer.put(path, { ...session, findings }));
    const { items } = await ok(operator.get(`/api/consulting-sessions?premisesId=${premisesId}`));
    assert.deepEqual([items[0].findings, items[0].officerId], ['Amended', officer.user.id]);

    const visit = { ...about, startsAt: '2099-01-01T10:00:00+09:00', note: '' };
    const { id } = await ok(officer.post('/api/appointments', visit));
    await ok(operator.post(`/api/appointments/${id}/status`, { status: 'confirmed' }));
    await ok(officer.patch(`/api/appointments/${id}`, { note: 'Back door' }));
    assert.equal((await ok(operator.get('/api/appointments'))).items[0].status, 'proposed');

    const photo = await ok(uploadPhoto(operator, { id: randomUUID(), premisesId }));
    await ok(operator.get(`/api/photos/${photo.id}`));
  });
});
