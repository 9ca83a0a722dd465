import assert from 'node:assert/strict';
import { test } from 'node:test';
import { clashesWith } from '../../../rules/appointments/clashes.js';
import { appointmentBody, makeAppointment } from '../support/appointments.js';
import { onEachEngine } from '../support/engines.js';
import { planVisit } from '../support/visits.js';

const at = (time) => `2099-03-10T${time}:00.000Z`;

onEachEngine("an appointment's details", (server) => {
  test('its calendar entry keeps its id through a change, and typed text stays text', async () => {
    const g = await server.government({ premises: { address: '12, 강변로; 1층' } });
    await g.lead.patch('/api/admin/government', { phone: '02-120' });
    const note = 'Logs\r\nEND:VEVENT\rX';
    const { id } = await makeAppointment(g, { startsAt: at('01:00'), note });
    const linesOf = async () => {
      const { body } = await g.operator.get(
        `/api/appointments/${id}/calendar.ics?purpose=Cleaning`,
      );
      return String(body).replaceAll('\r\n\t', '').split(/\r\n?/);
    };
    const before = await linesOf();
    await g.officer.patch(`/api/appointments/${id}`, { startsAt: at('05:30') });
    const after = await linesOf();
    const kept = [
      `UID:${id}@food-hygiene`,
      'SUMMARY:Cleaning · Riverside District',
      String.raw`LOCATION:12\, 강변로\; 1층`,
      String.raw`DESCRIPTION:Field Officer\nRiverside District 02-120\nLogs\nEND:VEVENT\nX`,
    ];
    const missing = (lines, wanted) => [...kept, ...wanted].filter((line) => !lines.includes(line));
    assert.deepEqual(missing(before, ['DTSTART:20990310T010000Z', 'SEQUENCE:1']), []);
    assert.deepEqual(missing(after, ['DTSTART:20990310T053000Z', 'SEQUENCE:2']), []);
  });

  test('it goes only to a colleague who can open the premises', async () => {
    const g = await server.government();
    const [own, other] = [await g.addConsultant(g.premises), await g.addConsultant()];
    const propose = (by, { user }) =>
      by.post('/api/appointments', appointmentBody(g, { officerId: user.id }));
    const { body } = await propose(g.officer, own);
    assert.equal(body.officerName, 'Hired Consultant');
    assert.deepEqual((await propose(g.officer, other)).body.fields, {
      officerId: 'notTheirPremises',
    });
    assert.equal((await propose(own, g.officer)).status, 403);
    assert.equal((await propose(g.officer, (await server.government()).officer)).status, 404);
    const { premises } = await g.addPremises();
    const moved = await g.officer.patch(`/api/appointments/${body.id}`, {
      premisesId: premises.id,
    });
    assert.equal(moved.status, 400);
  });

  test("an officer's day shows a clash only to those who may see both visits", async () => {
    const g = await server.government();
    const consultant = await g.addConsultant(g.premises);
    const premisesId = (await g.addPremises()).premises.id;
    const visit = await makeAppointment(g, { startsAt: at('01:00') });
    const clash = await makeAppointment(g, { startsAt: at('01:59'), premisesId });
    await makeAppointment(g, { startsAt: at('02:00'), premisesId });
    await makeAppointment(g, { startsAt: at('01:00'), premisesId, status: 'cancelled' });
    await makeAppointment(g, { startsAt: at('01:00'), premisesId, officerId: g.lead.user.id });
    await planVisit(g, { date: '2099-03-10' });
    const dayOf = async (actor) =>
      (await actor.get(`/api/appointments?day=2099-03-10&officerId=${visit.officerId}`)).body.items;
    assert.deepEqual(clashesWith(visit, await dayOf(g.lead)), [clash]);
    for (const actor of [g.operator, consultant]) assert.deepEqual(await dayOf(actor), [visit]);
  });
});
