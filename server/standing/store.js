// The one writer of what is derived from a premises' records. Whoever changes a record holds the
// premises' lock, and calls this in the same transaction.
import { enrolmentStandings } from '../../rules/enrolments/standing.js';
import { followsOn, standingAfterReport, standingOf } from '../../rules/premises/standing.js';
import { changesAnything } from '../../rules/revisions.js';
import { byPremises, visitsAt } from '../consulting/progress.js';
import { unclosedCorrections } from '../corrections/rows.js';
import { inBatches } from '../db/batches.js';
import { updateAlike } from '../db/updateAlike.js';
import { enrolmentsAt } from '../enrolments/rows.js';
import { extendCorrections, knownCorrections, replaceCorrections } from './corrections.js';
import { loadFacts } from './facts.js';
import { storePlanEnds, storeUnread } from './lookups.js';

const PREMISES_PER_BATCH = 200;

const asStored = (value) => (typeof value === 'boolean' ? Number(value) : value);

const earlier = (...times) => times.filter(Boolean).sort()[0] ?? null;

const toColumns = ({ corrections, enrolments, ...standing }) =>
  Object.fromEntries(Object.entries(standing).map(([name, value]) => [name, asStored(value)]));

const update = (trx, ids, columns) =>
  trx.updateTable('premises').set(columns).where('id', 'in', ids).execute();

const changedEnrolments = (stored, replayed) =>
  replayed.filter((standing, index) => changesAnything(stored[index], standing));

/** Gives `{row, changed, correctionsChanged}` for each premises. */
async function replayBatch(trx, premisesIds, stamp) {
  const select = trx.selectFrom('premises').selectAll().where('id', 'in', premisesIds);
  const rows = await select.orderBy('id').forNoKeyUpdate().execute();
  const facts = await loadFacts(trx, premisesIds);
  const known = await knownCorrections(trx, premisesIds);
  const outcomes = [];
  const updates = { premises: [], enrolments: [] };
  for (const row of rows) {
    const standing = standingOf(facts.get(row.id));
    const { corrections } = standing;
    const correctionsChanged = await replaceCorrections(trx, row, corrections, known.get(row.id));
    const enrolments = changedEnrolments(facts.get(row.id).enrolments, standing.enrolments);
    const differing = Object.entries(toColumns(standing)).filter(([name, to]) => row[name] !== to);
    const changed = correctionsChanged || enrolments.length > 0 || differing.length > 0;
    const changes = changed ? { ...Object.fromEntries(differing), ...stamp(row) } : {};
    if (changed) updates.premises.push({ id: row.id, ...changes });
    updates.enrolments.push(...enrolments);
    outcomes.push({ row: { ...row, ...changes }, changed, correctionsChanged });
  }
  for (const [table, changes] of Object.entries(updates)) await updateAlike(trx, table, changes);
  await storeUnread(trx, premisesIds);
  await storePlanEnds(trx, premisesIds);
  return outcomes;
}

function changedNow() {
  const changedAt = new Date().toISOString();
  return () => ({ changedAt });
}

/** Returns the premises' row as it now is. */
export async function storeStanding(trx, premisesId) {
  const [{ row }] = await replayBatch(trx, [premisesId], changedNow());
  return row;
}

/** For any number of premises. Returns how many of them changed. */
export async function storeStandings(trx, premisesIds, stamp = changedNow()) {
  let count = 0;
  for (const batch of inBatches(premisesIds, PREMISES_PER_BATCH)) {
    count += (await replayBatch(trx, batch, stamp)).filter(({ changed }) => changed).length;
  }
  return count;
}

/**
 * As `storeStanding`, for a report just stored, given with its `items` and `answers`. Unless it
 * arrived late, no earlier record is read. Returns whether any correction changed.
 */
export async function storeStandingAfterReport(trx, premises, report) {
  const received = { reportsReceived: report.arrival, changedAt: report.createdAt };
  if (!followsOn(premises, report)) {
    const [{ correctionsChanged }] = await replayBatch(trx, [premises.id], () => received);
    return correctionsChanged;
  }
  const standing = standingAfterReport(premises, await unclosedCorrections(trx, premises), report);
  const isOwn = report.type === 'self';
  const unreadSince = earlier(premises.unreadSince, isOwn ? null : report.submittedAt);
  await update(trx, [premises.id], { ...toColumns(standing), ...received, unreadSince });
  if (!isOwn) await storePlanEnds(trx, [premises.id]);
  return extendCorrections(trx, premises, standing.corrections);
}

/** As `storeStandings`, for premises just enrolled. That changes nothing but their enrolments. */
export async function storeStandingsAfterEnrolling(trx, premisesIds) {
  const stamp = changedNow();
  for (const ids of inBatches(premisesIds, PREMISES_PER_BATCH)) {
    const stored = byPremises(ids, await enrolmentsAt(trx, ids));
    const visits = byPremises(ids, await visitsAt(trx, ids));
    const changes = [...stored].flatMap(([id, own]) =>
      changedEnrolments(own, enrolmentStandings(own, visits.get(id))),
    );
    await updateAlike(trx, 'enrolments', changes);
    await update(trx, ids, stamp());
  }
}

const everyPremisesId = async (db) =>
  (await db.selectFrom('premises').select('id').orderBy('id').execute()).map(({ id }) => id);

/** Replays every premises, a few to a transaction, so that a server may run beside it. */
export async function rebuildStandings(db, onProgress) {
  const ids = await everyPremisesId(db);
  let [done, changed] = [0, 0];
  for (const batch of inBatches(ids, PREMISES_PER_BATCH)) {
    changed += await db.transaction().execute((trx) => storeStandings(trx, batch));
    done += batch.length;
    onProgress?.({ table: 'premises', done, total: ids.length });
  }
  return { premises: ids.length, changed };
}

/** An upgrade is no change to a premises, and devices fetch their copies afresh after one. */
export const upgradeStandings = async (trx) =>
  storeStandings(trx, await everyPremisesId(trx), ({ changedAt }) => ({ changedAt }));
