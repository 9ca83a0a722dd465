// Stores the corrections that the replay gives.
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { matchCorrections } from '../../rules/corrections/identity.js';
import { findingReportIds } from '../../rules/corrections/history.js';
import { byPremises } from '../consulting/progress.js';
import { fromRow, historyById } from '../corrections/rows.js';
import { inBatches } from '../db/batches.js';

const toRow = ({ history, ...correction }) => ({
  ...correction,
  byOfficer: Number(correction.byOfficer),
  answer: JSON.stringify(correction.answer),
});

// The last entry has the correction's own revision.
const entryRows = ({ id, revision, history }) =>
  history.map((entry, index) => ({
    ...entry,
    correctionId: id,
    revision: revision - history.length + index + 1,
    photoIds: JSON.stringify(entry.photoIds),
  }));

async function insertRows(trx, table, rows, onConflict = (insert) => insert) {
  for (const batch of inBatches(rows))
    await onConflict(trx.insertInto(table).values(batch)).execute();
}

async function deleteRows(trx, table, column, ids) {
  for (const batch of inBatches(ids))
    await trx.deleteFrom(table).where(column, 'in', batch).execute();
}

/** Adds or replaces corrections, and adds the entries that their `history` holds. */
async function write(trx, corrections) {
  const rows = corrections.map(toRow);
  const newValues = (eb) => Object.keys(rows[0]).map((name) => [name, eb.ref(`excluded.${name}`)]);
  await insertRows(trx, 'corrections', rows, (insert) =>
    insert.onConflict((row) =>
      row.column('id').doUpdateSet((eb) => Object.fromEntries(newValues(eb))),
    ),
  );
  await insertRows(trx, 'correctionEvents', corrections.flatMap(entryRows));
}

const identified = (correction, premises, { id = randomUUID(), revision }) => ({
  ...correction,
  id,
  revision,
  localGovId: premises.localGovId,
  premisesId: premises.id,
});

/** Stores what one more report did to the unclosed corrections. Returns whether it did anything. */
export async function extendCorrections(trx, premises, corrections) {
  const changed = corrections
    .filter(({ history }) => history.length > 0)
    .map((one) => identified(one, premises, { id: one.id, revision: (one.revision ?? 0) + 1 }));
  await write(trx, changed);
  return changed.length > 0;
}

/**
 * The stored corrections, those not closed first, and then the former ones: ids that the replay no
 * longer gives, kept for when a voided report is restored. A Map by premises id.
 */
export async function knownCorrections(trx, premisesIds) {
  const from = (table) => trx.selectFrom(table).selectAll().where('premisesId', 'in', premisesIds);
  const rows = await from('corrections')
    .orderBy((eb) => eb('closedAt', 'is not', null))
    .orderBy('openedAt', 'desc')
    .execute();
  const histories = await historyById(trx, rows);
  const stored = rows.map((row) => {
    const history = histories.get(row.id).map(({ revision, ...entry }) => entry);
    const correction = { ...fromRow(row), history };
    return { ...row, reportIds: findingReportIds(correction), stored: correction };
  });
  const former = await from('formerCorrections').orderBy('id').execute();
  const parsed = former.map((row) => ({ ...row, reportIds: JSON.parse(row.reportIds) }));
  return byPremises(premisesIds, [...stored, ...parsed]);
}

/** Makes the stored corrections the replayed ones. Returns whether any differed. */
export async function replaceCorrections(trx, premises, replayed, known) {
  const matches = matchCorrections(replayed, known);
  const changed = replayed.flatMap((correction) => {
    const { id, revision = 0, stored } = matches.get(correction) ?? {};
    if (isDeepStrictEqual(identified(correction, premises, { id, revision }), stored)) return [];
    const next = Math.max(revision + 1, correction.history.length);
    return [identified(correction, premises, { id, revision: next })];
  });
  const kept = new Set(matches.values());
  const gone = known.filter((one) => one.stored && !kept.has(one));
  const back = known.filter((one) => !one.stored && kept.has(one));
  const idsOf = (corrections) => corrections.map(({ id }) => id);
  const formerRow = ({ id, itemCode, revision, reportId, reportIds }) => ({
    ...{ id, premisesId: premises.id, itemCode, revision, reportId },
    reportIds: JSON.stringify(reportIds),
  });

  await deleteRows(trx, 'correctionEvents', 'correctionId', idsOf([...changed, ...gone]));
  await deleteRows(trx, 'corrections', 'id', idsOf(gone));
  await deleteRows(trx, 'formerCorrections', 'id', idsOf(back));
  await insertRows(trx, 'formerCorrections', gone.map(formerRow));
  await write(trx, changed);
  return changed.length + gone.length > 0;
}
