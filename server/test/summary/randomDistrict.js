// A district made through the API from a seed, and a plain record of all that was put into it.
import assert from 'node:assert/strict';
import fc from 'fast-check';
import { correctionsOf, moveCorrection } from '../support/corrections.js';
import { makeReport } from '../support/reports.js';
import { voidRecord } from '../support/voids.js';

const PREMISES = 24;
const DAY_MS = 86_400_000;

export const NEIGHBOURHOODS = ['나루동', '물레동', 'Old Town', null];
export const CATEGORIES = ['Korean', 'Bakery'];

function dice(seed) {
  const rolls = fc.sample(fc.noBias(fc.integer({ min: 0, max: 999_999 })), {
    seed,
    numRuns: 30_000,
  });
  const below = (count) => rolls.pop() % count;
  return { below, oneIn: (count) => below(count) === 0, pick: (list) => list[below(list.length)] };
}

const item = (code, area, maxScore = 0) => ({
  ...{ code, area, maxScore, title: `Item ${code}`, criterion: 'Looked at', standard: 'Clean' },
  ...{ improvementText: 'Clean it', ...(area === 'basic' && { actionGuidance: 'A warning' }) },
});

// The second version moves every item, changes two maxima, drops two items and adds two.
const VERSIONS = [
  [
    ...[item('B01', 'basic'), item('B02', 'basic'), item('B03', 'basic')],
    ...[item('G01', 'general', 60), item('G02', 'general', 20), item('G03', 'general', 20)],
    item('C01', 'common', 3),
  ],
  [
    ...[item('B04', 'basic'), item('B01', 'basic'), item('B02', 'basic')],
    ...[item('G04', 'general', 20), item('G01', 'general', 40), item('G02', 'general', 40)],
    item('C01', 'common', 3),
  ],
];

function answerTo({ code: itemCode, area, maxScore }, { oneIn, pick, below }, at) {
  if (area === 'common') return { itemCode, note: '', bonusApplied: oneIn(2) };
  const lost = oneIn(2) ? pick([0.5, maxScore / 10, maxScore / 4, maxScore / 2]) : 0;
  if (area === 'general') return { itemCode, note: '', score: maxScore - lost };
  if (!oneIn(4)) return { itemCode, note: '', verdict: 'compliant' };
  const correctBy = new Date(Date.parse(at) + (2 + below(200)) * DAY_MS).toISOString().slice(0, 10);
  return { itemCode, note: '', verdict: pick(['correction', 'noncompliant']), correctBy };
}

/** The first of a month, so many months ago. */
export function monthsAgo(count) {
  const now = new Date();
  const first = Date.UTC(now.getUTCFullYear(), now.getUTCMonth() - count);
  return new Date(first).toISOString().slice(0, 10);
}

// Half of them lie within hours of a month's beginning, where zones disagree about the month.
function someInstant({ below, oneIn }) {
  const offsetMs = oneIn(2) ? below(26 * 3600) - 13 * 3600 : below(27 * 86_400);
  return new Date(Date.parse(monthsAgo(2 + below(5))) + offsetMs * 1000).toISOString();
}

async function addReports(g, roll, { templates, consultant }) {
  const reports = [];
  for (let left = roll.below(7); left > 0; left -= 1) {
    const template = roll.pick(templates);
    const type = roll.pick(['self', 'self', 'self', 'followUp', 'followUp', 'consulting']);
    const at = someInstant(roll);
    const answers = template.items.map((each) => answerTo(each, roll, at));
    const by = type === 'consulting' && roll.oneIn(2) ? consultant : undefined;
    const report = await makeReport(g, { template, type, at, answers, by });
    if (roll.oneIn(8)) await voidRecord(g.lead, report);
    else {
      const { id, total, verdict } = report;
      const byOfficer = type !== 'self' && !by;
      reports.push({ id, total, verdict, type, at, answers, items: template.items, byOfficer });
    }
  }
  return reports;
}

async function moveSome(g, roll) {
  for (const correction of await correctionsOf(g, 'current')) {
    const [actor, status] = roll.pick([[g.operator, 'fixed'], [g.officer, 'verified'], [], []]);
    if (actor) assert.equal((await moveCorrection(actor, correction, status)).status, 200);
  }
}

async function succeed(call) {
  const { status, body } = await call;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

async function addPremises(server, government, roll, { index, templates }) {
  const profile = { neighbourhood: roll.pick(NEIGHBOURHOODS), category: roll.pick(CATEGORIES) };
  const expired = roll.oneIn(5);
  const term = expired ? { validUntil: monthsAgo(1) } : {};
  // Some share a name, so that paging has ties to break.
  const added = await government.addPremises({ name: `Kitchen ${index % 9}`, ...profile, ...term });
  const g = { ...government, ...added };
  const { id } = g.premises;
  const consultant = await g.addConsultant(g.premises);
  const reports = await addReports(g, roll, { templates, consultant });
  await moveSome(g, roll);
  const corrections = await correctionsOf(g);
  const [revoked, closed, signedIn] = [roll.oneIn(4), roll.oneIn(8), !roll.oneIn(3)];
  if (revoked) {
    const decision = { designation: 'revoked', reason: 'Failed twice' };
    await succeed(g.officer.put(`/api/premises/${id}/designation`, decision));
  }
  if (closed) await succeed(g.lead.patch(`/api/admin/premises/${id}`, { closedOn: monthsAgo(1) }));
  const account = server.db.updateTable('users').where('premisesId', '=', id);
  await account.set({ hasSignedIn: Number(signedIn) }).execute();
  const standing = expired ? 'expired' : 'designated';
  return {
    id,
    ...profile,
    reports,
    corrections,
    closed,
    signedIn,
    term: revoked ? null : standing,
  };
}

export async function randomDistrict(server, { seed, timeZone }) {
  const roll = dice(seed);
  const g = await server.government({ timeZone, items: VERSIONS[0] });
  await succeed(g.lead.patch(`/api/admin/premises/${g.premises.id}`, { closedOn: monthsAgo(1) }));
  const second = await succeed(g.lead.post('/api/admin/templates', { items: VERSIONS[1] }));
  const templates = [g.template, second];
  const premises = [];
  for (let index = 0; index < PREMISES; index += 1) {
    premises.push(await addPremises(server, g, roll, { index, templates }));
  }
  return { g, timeZone, premises };
}
