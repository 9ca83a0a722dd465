// Carries out a plan, in the caller's transaction.
import { setImmediate as letOthersRun } from 'node:timers/promises';
import { insertOperators, renameOperators } from '../accounts/users.js';
import { logAction } from '../admin/auditLog.js';
import { nextRevisions } from '../db/revisions.js';
import { updateEach } from '../db/updateEach.js';
import { closePremises } from '../premises/closing.js';
import { officersByNeighbourhood } from '../premises/inCharge.js';
import { newPremisesRow, profileColumns } from '../premises/profile.js';
import { storeStandings } from '../standing/store.js';
import { openParcel } from './parcels.js';

async function designate(trx, user, entries) {
  if (entries.length === 0) return;
  const decidedAt = new Date().toISOString();
  const decisions = entries.map(({ premises, term }) => ({
    ...{ act: 'register', designation: 'designated', ...term, reason: '', decidedAt },
    ...{ premisesId: premises.id, number: (premises.decisionCount ?? 0) + 1 },
    ...{ officerId: user.id, officerName: user.displayName },
  }));
  await trx.insertInto('designationActs').values(decisions).execute();
  const ids = decisions.map(({ premisesId }) => premisesId);
  await storeStandings(trx, ids);
}

const designating = (entries) => entries.filter(({ term }) => term);

async function create({ trx, user, officers }, entries) {
  const stored = entries.map(({ premises, term }) => {
    const officerId = officers.get(premises.neighbourhood);
    return { premises: newPremisesRow(user, { ...premises, officerId }), term };
  });
  const rows = stored.map(({ premises }) => premises);
  await trx.insertInto('premises').values(rows).execute();
  await insertOperators(trx, rows);
  await designate(trx, user, designating(stored));
}

/** One that was in its neighbourhood's officer's charge, or in no one's, follows a move. */
function officerAfter(officers, { before, premises }) {
  const moved = premises.neighbourhood !== before.neighbourhood;
  const follows = [null, officers.get(before.neighbourhood)].includes(before.officerId);
  return (moved && follows && officers.get(premises.neighbourhood)) || before.officerId;
}

async function update({ trx, user, officers }, entries) {
  const rows = entries.map((entry) => ({
    id: entry.premises.id,
    ...profileColumns({ ...entry.premises, officerId: officerAfter(officers, entry) }),
  }));
  const revised = nextRevisions(user);
  await updateEach(trx, 'premises', rows, { ...revised, changedAt: revised.revisedAt });
  for (const { premises, fields } of entries) {
    if (fields.includes('name')) await renameOperators(trx, premises);
  }
  const numbered = entries.filter(({ fields }) => fields.includes('bizRegNo'));
  const settled = numbered.map(({ premises }) => ({ id: premises.id, claimedBizRegNo: null }));
  await updateEach(trx, 'premises', settled);
  await designate(trx, user, designating(entries));
}

async function close({ trx, user, pausedUserIds }, entries) {
  const closings = entries.map(({ premises, closedOn }) => ({ id: premises.id, closedOn }));
  pausedUserIds.push(...(await closePremises(trx, user, closings)));
  for (const { premises } of entries) await logAction(trx, user, 'closedByImport', premises.name);
}

/** Tells `onProgress(done, total)`, in premises. Returns the ids of the accounts that it paused. */
export async function storeChanges(trx, user, plan, onProgress) {
  const officers = await officersByNeighbourhood(trx, user);
  const context = { trx, user, officers, pausedUserIds: [] };
  // Closings come first, since they free registration numbers.
  const steps = [
    [close, plan.closed],
    [update, plan.updated],
    [create, plan.created],
  ];
  const total = plan.counts.reduce((sum, count) => sum + count);
  let done = 0;
  for (const [step, parcels] of steps) {
    for (const parcel of parcels) {
      onProgress(done, total);
      // SQLite's calls never leave the event loop by themselves.
      await letOthersRun();
      const batch = openParcel(parcel);
      await step(context, batch);
      done += batch.length;
    }
  }
  if (total > 0) await logAction(trx, user, 'premisesImported', plan.counts.join(' / '));
  return context.pausedUserIds;
}
