import { isClosed } from '../../rules/corrections/moves.js';

export const fromRow = (row) => ({
  ...row,
  byOfficer: row.byOfficer === 1,
  answer: JSON.parse(row.answer),
});

const toRow = (correction) => ({
  ...correction,
  byOfficer: Number(correction.byOfficer),
  answer: JSON.stringify(correction.answer),
});

const eventRow = ({ correction, event: { note = '', photoIds = [], ...event } }) => ({
  ...event,
  correctionId: correction.id,
  revision: correction.revision,
  note,
  photoIds: JSON.stringify(photoIds),
});

/** The premises' corrections that are not closed, and those closed after `closedAfter`. */
export async function currentCorrections(trx, premisesId, closedAfter) {
  const rows = await trx
    .selectFrom('corrections')
    .selectAll()
    .where('premisesId', '=', premisesId)
    .where((eb) => eb.or([eb('closedAt', 'is', null), eb('closedAt', '>', closedAfter)]))
    .execute();
  return rows.map(fromRow);
}

// Kept on the premises so that lists need no join, and a clean submission no query.
async function updateCounts(trx, premises, corrections) {
  const unclosed = corrections.filter(({ status }) => !isClosed(status));
  const open = unclosed.filter(({ status }) => status === 'open');
  const dates = open.map(({ correctBy }) => correctBy).filter(Boolean);
  const counts = {
    openCorrections: open.length,
    correctionsToVerify: unclosed.length - open.length,
    earliestCorrectionDue: dates.sort()[0] ?? null,
  };
  if (Object.entries(counts).every(([name, value]) => premises[name] === value)) return;
  await trx
    .updateTable('premises')
    .set({ ...counts, changedAt: new Date().toISOString() })
    .where('id', '=', premises.id)
    .execute();
}

const latestById = (corrections) => [...new Map(corrections.map((one) => [one.id, one])).values()];

/**
 * Stores `changes`, each `{correction, event}`, in order. `current` is what `currentCorrections`
 * gave, under the lock on the premises.
 */
export async function storeChanges(trx, { premises, current, changes }) {
  const changed = latestById(changes.map(({ correction }) => correction));
  const rows = changed.map(toRow);
  const columns = Object.keys(rows[0]).filter((column) => column !== 'id');
  const newValues = (eb) => columns.map((column) => [column, eb.ref(`excluded.${column}`)]);
  await trx
    .insertInto('corrections')
    .values(rows)
    .onConflict((row) => row.column('id').doUpdateSet((eb) => Object.fromEntries(newValues(eb))))
    .execute();
  await trx.insertInto('correctionEvents').values(changes.map(eventRow)).execute();
  await updateCounts(trx, premises, latestById([...current, ...changed]));
}
