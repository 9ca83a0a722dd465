import { addDays, dayInZone } from '../../../rules/calendar.js';

export const PLANS = '/api/planned-visits';

export const dayFromToday = (g, count = 0) => addDays(dayInZone(Date.now(), g.timeZone), count);

/** Plans a visit for today to the government's first premises, unless told otherwise. Gives the first. */
export async function planVisit(g, { by = g.officer, ...fields } = {}) {
  const plan = { premisesIds: [g.premises.id], date: dayFromToday(g), ...fields };
  const { status, body } = await by.post(PLANS, plan);
  if (status !== 200) throw new Error(`Planning answered ${status}: ${JSON.stringify(body)}`);
  return body.items[0];
}
