import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { addDays, dayInZone } from '../../../rules/calendar.js';
import { makeAppointment } from '../support/appointments.js';
import { recordSession, sessionBody, sessionUrl } from '../support/consulting.js';
import { onEachEngine } from '../support/engines.js';
import { listenAs } from '../support/liveSocket.js';
import { uploadPhoto } from '../support/pictures.js';
import { makeReport } from '../support/reports.js';

const listed = async (actor, query = '') =>
  (await actor.get(`/api/consulting-sessions${query}`)).body.items;

const put = (g, id, more) => g.officer.put(sessionUrl(id), sessionBody(g.premises, more));

onEachEngine('consulting records', (server) => {
  const announcedIn = (g) =>
    server.announced.filter(({ localGovId }) => localGovId === g.id).map(({ changed }) => changed);

  test('a saved record is the operator’s to read at once, as it was typed', async () => {
    const g = await server.government();
    const findings = '  후드에 기름때 <b>{{count}}</b>\n둘째 줄 ';
    const saved = await recordSession(g, { findings, step: '직원 교육' });
    const [seen] = await listed(g.operator, `?premisesId=${g.premises.id}`);
    assert.deepEqual(
      [seen.id, seen.findings, seen.step, seen.date, seen.officerId, seen.edited],
      [saved.id, findings, '직원 교육', '2026-03-01', g.officer.user.id, false],
    );
    assert.deepEqual(announcedIn(g), ['consulting-sessions']);
  });

  test('only those who may see the premises hear of its consulting record', async (t) => {
    const url = await server.app.listen({ host: '127.0.0.1', port: 0 });
    const g = await server.government();
    const nextDoor = await g.addPremises();
    const listeners = [await listenAs(url, g.operator), await listenAs(url, nextDoor.operator)];
    t.after(() => listeners.forEach(({ socket }) => socket.terminate()));
    await recordSession(g);
    await recordSession(g, { premises: nextDoor.premises });
    assert.deepEqual(
      await Promise.all(listeners.map((listener) => listener.next())),
      [g, nextDoor].map(({ premises }) => ({
        changed: 'consulting-sessions',
        premisesId: premises.id,
      })),
    );
  });

  test('ten identical saves at once yield one record and one signal', async () => {
    const g = await server.government();
    const id = randomUUID();
    const replies = await Promise.all(Array.from({ length: 10 }, () => put(g, id)));
    for (const { status, body } of replies) assert.deepEqual([status, body.revision], [200, 1]);
    assert.equal((await listed(g.officer)).length, 1);
    assert.equal(announcedIn(g).length, 1);
  });

  test('an amendment is marked as edited, and the earlier text is kept', async () => {
    const g = await server.government();
    const { id } = await recordSession(g, { findings: 'First' });
    await recordSession(g, { id, findings: 'Second' });
    await recordSession(g, { id, findings: 'Third' });
    const { body } = await g.operator.get(sessionUrl(id));
    assert.deepEqual([body.findings, body.edited], ['Third', true]);
    assert.deepEqual(
      body.versions.map(({ findings }) => findings),
      ['Second', 'First'],
    );
  });

  const STAMPS = {
    'in order': ['2026-03-01T01:00:00Z', '2026-03-01T02:00:00Z'],
    'left out': [undefined, undefined],
    'from a clock that runs ahead': ['2085-01-01T00:00:00Z', '2085-01-01T00:01:00Z'],
  };
  for (const [kind, [earlier, later]] of Object.entries(STAMPS)) {
    test(`a late retry never undoes an amendment, with stamps ${kind}`, async () => {
      const g = await server.government();
      const first = { findings: 'First', updatedAt: earlier };
      const { id } = await recordSession(g, first);
      const amended = await recordSession(g, { id, findings: 'Amended', updatedAt: later });
      const retry = await put(g, id, first);
      assert.deepEqual([retry.status, retry.body.error], [409, 'staleRecord']);
      assert.deepEqual(retry.body.current, amended);
      assert.deepEqual((await g.operator.get(sessionUrl(id))).body, amended);
      assert.ok(amended.updatedAt <= new Date().toISOString());
    });
  }

  test('an older edit is refused, while the author may go back to earlier words', async () => {
    const g = await server.government();
    const at = (hour) => `2026-03-01T0${hour}:00:00Z`;
    const { id } = await recordSession(g, { findings: 'First', updatedAt: at(1) });
    await recordSession(g, { id, findings: 'Second', updatedAt: at(3) });
    assert.equal((await put(g, id, { findings: 'Other', updatedAt: at(2) })).status, 409);
    assert.equal((await put(g, id, { findings: 'First', updatedAt: at(4) })).body.revision, 3);
  });

  test('only the author amends, and a record never moves to another premises', async () => {
    const [g, other] = [await server.government(), await server.government()];
    const saved = await recordSession(g);
    const amend = async (actor, premises) =>
      (await actor.put(sessionUrl(saved.id), sessionBody(premises, { findings: 'Other' }))).status;
    assert.equal(await amend(g.lead, g.premises), 403);
    assert.equal(await amend(g.officer, (await g.addPremises()).premises), 404);
    assert.equal(await amend(other.officer, other.premises), 404);
    assert.deepEqual((await g.officer.get(sessionUrl(saved.id))).body, saved);
  });

  test('a future date, empty findings or over-long text is a field error', async () => {
    const g = await server.government({ timeZone: 'Pacific/Kiritimati' });
    const today = dayInZone(Date.now(), g.timeZone);
    const refusals = [
      ['date', addDays(today, 2), 'dateInFuture'],
      ['date', '2026-02-30', 'invalidDate'],
      ['findings', ' \n', 'required'],
      ['findings', '가'.repeat(4001), 'textTooLong'],
      ['recommendations', 'a'.repeat(4001), 'textTooLong'],
      ['step', '', 'required'],
      ['programme', 'painting', 'invalidChoice'],
    ];
    for (const [name, value, code] of refusals) {
      const { status, body } = await put(g, randomUUID(), { [name]: value });
      assert.deepEqual([status, body.fields], [400, { [name]: code }]);
    }
    assert.deepEqual(await listed(g.officer), []);
    await recordSession(g, { date: today, findings: '🧽'.repeat(4000) });
  });

  test('the appointment that a record fulfils becomes done if it was confirmed', async () => {
    const g = await server.government();
    for (const [status, after] of Object.entries({ confirmed: 'done', proposed: 'proposed' })) {
      const { id } = await makeAppointment(g, { status });
      await recordSession(g, { appointmentId: id });
      assert.equal((await g.officer.get(`/api/appointments/${id}`)).body.status, after);
    }
  });

  test('a record may point to an assessment that arrives after it', async () => {
    const g = await server.government();
    const assessmentId = randomUUID();
    const { id, report } = await recordSession(g, { assessmentId });
    assert.equal(report, null);
    await makeReport(g, { id: assessmentId, type: 'consulting' });
    const { body } = await g.operator.get(sessionUrl(id));
    assert.deepEqual(body.report, { id: assessmentId, total: 100, verdict: 'eligible' });
  });

  test('a record never points to what belongs to another premises', async () => {
    const g = await server.government();
    const { premises } = await g.addPremises();
    const nextDoor = { type: 'consulting', premisesId: premises.id };
    const links = {
      assessmentId: (await makeReport(g, nextDoor)).id,
      appointmentId: (await makeAppointment(g, { premisesId: premises.id })).id,
    };
    for (const [name, id] of Object.entries(links)) {
      const { body } = await put(g, randomUUID(), { [name]: id });
      assert.deepEqual(body.fields, { [name]: 'notOfThisPremises' });
    }
    assert.deepEqual(await listed(g.officer), []);

    const { id, assessmentId } = await recordSession(g, { assessmentId: randomUUID() });
    await makeReport(g, { ...nextDoor, id: assessmentId });
    assert.equal((await g.operator.get(sessionUrl(id))).body.report, null);
  });

  test('saving opens the record’s photos to the operator', async () => {
    const g = await server.government();
    const photoId = randomUUID();
    const url = `/api/photos/${photoId}`;
    await uploadPhoto(g.officer, { id: photoId, premisesId: g.premises.id });
    assert.equal((await g.operator.get(url)).status, 404);
    await recordSession(g, { photoIds: [photoId] });
    assert.equal((await g.operator.get(url)).status, 200);
  });

  test('the officer sees that a record was read, and an amended one is new again', async () => {
    const g = await server.government();
    const { id } = await recordSession(g);
    const read = (revision) => g.operator.post(`${sessionUrl(id)}/read`, { revision });
    const isRead = async () => (await g.officer.get(sessionUrl(id))).body.readAt !== null;
    assert.equal(await isRead(), false);
    await read(1);
    await read(1);
    assert.equal(await isRead(), true);
    assert.equal(announcedIn(g).length, 2);

    await recordSession(g, { id, findings: 'Amended' });
    await read(1);
    assert.equal(await isRead(), false);
    await read(2);
    assert.equal(await isRead(), true);
  });
});
