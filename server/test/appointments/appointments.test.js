import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { APPOINTMENT_MOVES } from '../../../rules/test/support/appointmentMoves.js';
import { nextAppointments } from '../../appointments/next.js';
import { appointmentBody, inDays, makeAppointment } from '../support/appointments.js';
import { onEachEngine } from '../support/engines.js';

const LIST = '/api/appointments';
const urlOf = ({ id }) => `${LIST}/${id}`;
const move = (actor, appointment, body) => actor.post(`${urlOf(appointment)}/status`, body);
const idsOf = (appointments) => appointments.map(({ id }) => id);
const listed = async (actor, query = '') => idsOf((await actor.get(`${LIST}?${query}`)).body.items);

onEachEngine('appointments', (server) => {
  test('every pair of statuses, by role, through the API', async () => {
    const g = await server.government();
    const statusCodes = { officerOnly: 403, invalidTransition: 409 };
    for (const { role, from, to, problem } of APPOINTMENT_MOVES) {
      const appointment = await makeAppointment(g, { status: from });
      const reply = await move(g[role], appointment, { status: to });
      const stored = await g.operator.get(urlOf(appointment));
      assert.deepEqual(
        [reply.status, stored.body.status],
        problem ? [statusCodes[problem], from] : [200, to],
        `${role}: ${from} → ${to}`,
      );
    }
  });

  test('an edit returns an open appointment to proposed, and is refused for a closed one', async () => {
    const g = await server.government();
    const startsAt = inDays(9);
    for (const status of ['proposed', 'confirmed', 'rescheduleRequested']) {
      const before = await makeAppointment(g, { status });
      const { body } = await g.officer.patch(urlOf(before), { startsAt });
      assert.deepEqual(
        [body.status, body.startsAt, body.note],
        ['proposed', startsAt, before.note],
      );
    }
    for (const status of ['done', 'cancelled']) {
      const closed = await makeAppointment(g, { status });
      const reply = await g.officer.patch(urlOf(closed), { startsAt });
      assert.deepEqual([reply.status, reply.body.error], [409, 'appointmentClosed']);
      assert.deepEqual((await g.officer.get(urlOf(closed))).body, closed);
    }
  });

  test('confirming a time that has since changed is refused, and shows the new one', async () => {
    const g = await server.government();
    const seen = await makeAppointment(g);
    const startsAt = inDays(6);
    await g.officer.patch(urlOf(seen), { startsAt });
    const { status, body } = await move(g.operator, seen, { ...seen, status: 'confirmed' });
    assert.deepEqual([status, body.error], [409, 'timeChanged']);
    assert.deepEqual([body.current.startsAt, body.current.status], [startsAt, 'proposed']);
  });

  test("the operator's note lasts until their next answer, and never reaches another premises", async () => {
    const g = await server.government();
    const asked = { status: 'rescheduleRequested', operatorNote: 'After 3 pm, please.' };
    const appointment = await makeAppointment(g);
    const edit = async (changes) => (await g.officer.patch(urlOf(appointment), changes)).body;
    await move(g.operator, appointment, asked);
    assert.equal((await edit({ startsAt: inDays(4) })).operatorNote, asked.operatorNote);
    const confirmed = await move(g.operator, appointment, { status: 'confirmed' });
    assert.equal(confirmed.body.operatorNote, null);

    await move(g.operator, appointment, asked);
    const { premises } = await g.addPremises();
    assert.equal((await edit({ premisesId: premises.id })).operatorNote, null);
    assert.equal((await g.operator.get(urlOf(appointment))).status, 404);
    const told = server.announced.slice(-2).map(({ premisesId }) => premisesId);
    assert.deepEqual(told, [g.premises.id, premises.id].sort());
  });

  test('a create that is sent ten times at once, or again later, makes one', async () => {
    const g = await server.government();
    const body = appointmentBody(g, { id: randomUUID() });
    const replies = await Promise.all(Array.from({ length: 10 }, () => g.officer.post(LIST, body)));
    assert.deepEqual(new Set(replies.map((reply) => reply.body.id)), new Set([body.id]));
    await move(g.operator, body, { status: 'rescheduleRequested' });
    assert.equal((await g.officer.post(LIST, body)).body.status, 'rescheduleRequested');
    assert.equal((await g.officer.post(LIST, { ...body, note: 'Mended' })).body.note, 'Mended');
    assert.deepEqual(await listed(g.officer), [body.id]);
  });

  test("another government's appointment or premises cannot be taken over", async () => {
    const [g, other] = [await server.government(), await server.government()];
    const theirs = await makeAppointment(other);
    assert.equal((await g.officer.post(LIST, appointmentBody(g, { id: theirs.id }))).status, 404);
    const ours = await makeAppointment(g);
    const moved = await g.officer.patch(urlOf(ours), { premisesId: other.premises.id });
    assert.equal(moved.status, 404);
    assert.deepEqual((await other.officer.get(LIST)).body.items, [theirs]);
  });

  test("a month is the government's month, in order and paged", async () => {
    const g = await server.government({ timeZone: 'Asia/Seoul' });
    const at = (startsAt) => makeAppointment(g, { startsAt });
    const last = await at('2030-03-31T14:59:00Z');
    const first = await at('2030-02-28T15:00:00Z');
    await at('2030-02-28T14:59:00Z');
    await at('2030-03-31T15:00:00Z');
    assert.deepEqual(await listed(g.operator, 'month=2030-03'), [first.id, last.id]);
    const { nextCursor } = (await g.officer.get(`${LIST}?month=2030-03&limit=1`)).body;
    assert.deepEqual(await listed(g.officer, `month=2030-03&cursor=${nextCursor}`), [last.id]);
    const refused = await g.officer.get(`${LIST}?month=2030-13`);
    assert.deepEqual(refused.body.fields, { month: 'invalidMonth' });
  });

  test('upcoming leaves out the past and the closed, but not a visit under way', async () => {
    const g = await server.government();
    const later = await makeAppointment(g, { startsAt: inDays(2) });
    const underWay = await makeAppointment(g, { startsAt: inDays(-0.01), status: 'confirmed' });
    await makeAppointment(g, { startsAt: inDays(-1) });
    await makeAppointment(g, { startsAt: inDays(-0.02), status: 'done' });
    await makeAppointment(g, { startsAt: inDays(1), status: 'cancelled' });
    assert.deepEqual(await listed(g.operator, 'upcoming=true'), idsOf([underWay, later]));

    const { premises: idle } = await g.addPremises();
    const { id, startsAt, programme, status } = underWay;
    assert.deepEqual(
      await nextAppointments(server.db, [g.premises.id, idle.id]),
      new Map([[g.premises.id, { id, startsAt, programme, status }]]),
    );
  });

  test('bad input names its field and stores nothing', async () => {
    const g = await server.government();
    const bad = { programme: 'painting', startsAt: '2030-02-30T10:00', note: '가'.repeat(501) };
    const { status, body } = await g.officer.post(LIST, appointmentBody(g, bad));
    assert.equal(status, 400);
    assert.deepEqual(body.fields, {
      programme: 'invalidChoice',
      startsAt: 'invalidTime',
      note: 'textTooLong',
    });
    assert.deepEqual(await listed(g.officer), []);
  });
});
