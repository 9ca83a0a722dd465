import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { inDays, makeAppointment } from '../support/appointments.js';
import { recordSession, sessionBody, sessionUrl } from '../support/consulting.js';
import { onEachEngine } from '../support/engines.js';

onEachEngine('amending and linking consulting records', (server) => {
  test('a lead amends the record of an officer who has left, under their own name', async () => {
    const g = await server.government();
    const colleague = await g.addOfficer();
    const { id } = await recordSession(g);
    const amend = (actor) =>
      actor.put(sessionUrl(id), sessionBody(g.premises, { findings: 'Mended', revision: 1 }));
    assert.equal((await amend(g.lead)).status, 403);

    await g.lead.patch(`/api/admin/users/${g.officer.user.id}`, { active: false });
    assert.equal((await amend(colleague)).status, 403);
    const { body } = await amend(g.lead);
    assert.deepEqual(
      [body.officerName, body.revisedBy, body.versions[0].revisedBy, body.authorHasLeft],
      ['Field Officer', 'Lead Officer', 'Field Officer', true],
    );
    const [entry] = (await g.lead.get('/api/admin/log')).body.items;
    assert.deepEqual([entry.act, entry.subject], ['recordAmended', g.premises.name]);
  });

  test('an amendment of the current revision is taken, whatever its clock says', async () => {
    const g = await server.government();
    const { id, revision } = await recordSession(g);
    const amended = await recordSession(g, {
      id,
      revision,
      step: 'recheck',
      updatedAt: inDays(-9),
    });
    assert.equal(amended.revision, 2);
  });

  test('a record and its appointment are of one programme', async () => {
    const g = await server.government();
    const { id: appointmentId } = await makeAppointment(g, { programme: 'cleaning' });
    const url = sessionUrl(randomUUID());
    const save = (programme) =>
      g.officer.put(url, sessionBody(g.premises, { programme, appointmentId }));
    const refusal = { appointmentId: 'ofAnotherProgramme' };
    assert.deepEqual((await save('organising')).body.fields, refusal);
    assert.equal((await save('cleaning')).status, 200);
    assert.deepEqual((await save('organising')).body.fields, refusal);
  });

  test('a proposed visit that has been recorded stays proposed, but is no longer to come', async () => {
    const g = await server.government();
    const { id } = await makeAppointment(g);
    const session = await recordSession(g, { appointmentId: id });
    const listed = async (which) =>
      (await g.operator.get(`/api/appointments?${which}=true`)).body.items.map(
        ({ status, recorded }) => [status, recorded],
      );
    assert.deepEqual([await listed('upcoming'), await listed('past')], [[], [['proposed', true]]]);
    const premises = await g.operator.get(`/api/premises/${g.premises.id}`);
    assert.equal(premises.body.nextAppointment, null);
    const moved = await g.officer.patch(`/api/appointments/${id}`, { startsAt: inDays(9) });
    assert.equal(moved.body.error, 'appointmentClosed');

    await recordSession(g, { id: session.id, appointmentId: null });
    assert.deepEqual([await listed('upcoming'), await listed('past')], [[['proposed', false]], []]);
  });
});
