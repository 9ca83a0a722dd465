// The one writer of what is derived from a premises' records. Whoever changes a record holds the
// premises' lock, and calls this in the same transaction.
import { followsOn, standingAfterReport, standingOf } from '../../rules/premises/standing.js';
import { unclosedCorrections } from '../corrections/rows.js';
import { inBatches } from '../db/batches.js';
import { extendCorrections, knownCorrections, replaceCorrections } from './corrections.js';
import { updateEnrolments } from './enrolments.js';
import { loadFacts } from './facts.js';

const PREMISES_PER_BATCH = 200;

const asStored = (value) => (typeof value === 'boolean' ? Number(value) : value);

const toColumns = ({ corrections, enrolments, ...standing }) =>
  Object.fromEntries(Object.entries(standing).map(([name, value]) => [name, asStored(value)]));

const update = (trx, ids, columns) =>
  trx.updateTable('premises').set(columns).where('id', 'in', ids).execute();

/** Gives `{row, changed, correctionsChanged}` for each premises. */
async function replayBatch(trx, premisesIds, stamp) {
  const select = trx.selectFrom('premises').selectAll().where('id', 'in', premisesIds);
  const rows = await select.orderBy('id').forNoKeyUpdate().execute();
  const facts = await loadFacts(trx, premisesIds);
  const known = await knownCorrections(trx, premisesIds);
  const outcomes = [];
  // An import changes thousands alike, and those share a statement.
  const idsByChanges = new Map();
  for (const row of rows) {
    const standing = standingOf(facts.get(row.id));
    const { corrections } = standing;
    const correctionsChanged = await replaceCorrections(trx, row, corrections, known.get(row.id));
    const enrolmentsChanged = await updateEnrolments(
      trx,
      facts.get(row.id).enrolments,
      standing.enrolments,
    );
    const differing = Object.entries(toColumns(standing)).filter(([name, to]) => row[name] !== to);
    const changed = correctionsChanged || enrolmentsChanged || differing.length > 0;
    const changes = changed ? { ...Object.fromEntries(differing), ...stamp(row) } : {};
    const key = JSON.stringify(changes);
    if (changed) idsByChanges.set(key, [...(idsByChanges.get(key) ?? []), row.id]);
    outcomes.push({ row: { ...row, ...changes }, changed, correctionsChanged });
  }
  for (const [changes, ids] of idsByChanges) await update(trx, ids, JSON.parse(changes));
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
  await update(trx, [premises.id], { ...toColumns(standing), ...received });
  return extendCorrections(trx, premises, standing.corrections);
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
