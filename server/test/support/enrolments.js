import assert from 'node:assert/strict';
import { addDays, dayInZone } from '../../../rules/calendar.js';

export const daysAgo = (g, count) => addDays(dayInZone(Date.now(), g.timeZone), -count);

async function succeeded(call) {
  const { status, body } = await call;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** The first premises' owner applies. Gives the application. */
export const apply = (g, more) =>
  succeeded(
    g.operator.post(`/api/premises/${g.premises.id}/applications`, {
      programme: 'cleaning',
      ...more,
    }),
  );

/** A premises' enrolments, newest first. */
export const enrolmentsOf = async (g, premises = g.premises) =>
  (await succeeded(g.lead.get(`/api/enrolments?premisesId=${premises.id}`))).items;

/** Enrols one premises, in the officer's charge unless `officerId` says otherwise. Gives the enrolment. */
export async function enrol(g, { premises = g.premises, ...more } = {}) {
  const body = { premisesIds: [premises.id], programme: 'cleaning', ...more };
  await succeeded(g.officer.post('/api/enrolments', body));
  return (await enrolmentsOf(g, premises)).find(({ programme }) => programme === body.programme);
}

export const moveEnrolment = (actor, { id }, status, more) =>
  actor.post(`/api/enrolments/${id}/status`, { status, ...more });

export const withdraw = (g, enrolment) =>
  succeeded(moveEnrolment(g.officer, enrolment, 'withdrawn', { reason: 'Refitting the kitchen' }));
