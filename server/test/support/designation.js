import { addDays, dayInZone } from '../../../rules/calendar.js';

export const dayIn = (count) => addDays(dayInZone(Date.now(), 'Asia/Seoul'), count);

/** An officer's decision on the government's first premises, or on `premises`. */
export const decide = (g, { premises = g.premises, ...decision } = {}) =>
  g.officer.put(`/api/premises/${premises.id}/designation`, {
    ...{ designation: 'designated', reason: 'As decided' },
    ...decision,
  });

/** Lets the first premises' designation end in ten days. */
export const endingDesignation = (g) =>
  decide(g, { act: 'keep', designatedFrom: dayIn(-700), validUntil: dayIn(10) });

/** Gives the request. */
export async function applyForDesignation({ operator, premises }, note) {
  const { body } = await operator.post(`/api/premises/${premises.id}/designation-requests`, {
    note,
  });
  if (!body.designationRequest) throw new Error(`No request: ${body.message}`);
  return body.designationRequest;
}
