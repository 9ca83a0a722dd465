import { makeReport } from './reports.js';

export async function correctionsOf(g, state) {
  const query = state ? `?state=${state}` : '';
  return (await g.officer.get(`/api/premises/${g.premises.id}/corrections${query}`)).body.items;
}

export const moveCorrection = (actor, { id }, status, more) =>
  actor.post(`/api/corrections/${id}/status`, { status, note: 'Seen to', ...more });

/** A follow-up that finds B01 non-compliant. Gives its report and the correction. */
export async function raiseCorrection(g, { answer, ...options } = {}) {
  const report = await makeReport(g, {
    type: 'followUp',
    basic: { B01: 'noncompliant' },
    extras: { B01: { note: 'Two health checks have lapsed', ...answer } },
    ...options,
  });
  const [correction] = await correctionsOf(g);
  return { report, correction };
}
