import { thingKey, thingsOf } from '../../rules/consulting/thingsToDo.js';
import { ticksAt } from '../toDo/ticks.js';
import { notVoided } from '../voids/visibility.js';

// Each visit carries on what is still open, so older lists add nothing.
const RECENT_LISTS = 50;

/** A premises' latest consulting records that stand, newest first, with no columns chosen yet. */
export const latestRecords = (db, premisesId, limit) =>
  db
    .selectFrom('consultingSessions')
    .where('consultingSessions.premisesId', '=', premisesId)
    .where(notVoided('consultingSessions'))
    .orderBy('occurredAt', 'desc')
    .orderBy('recordedAt', 'desc')
    .limit(limit);

async function recentLists(db, premisesId) {
  const rows = await latestRecords(db, premisesId, RECENT_LISTS)
    .leftJoin('enrolments', 'enrolments.id', 'enrolmentId')
    .select(['consultingSessions.id', 'consultingSessions.programme', 'date', 'thingsToDo'])
    .select('enrolments.status as enrolmentStatus')
    .where('thingsToDo', '!=', '[]')
    .execute();
  return rows.reverse();
}

/**
 * The things to do at a premises, each as it now stands. Those of the records `including` (rows,
 * oldest first) are among them even if they are old or voided.
 */
export async function thingsAt(db, premisesId, including = []) {
  const recent = await recentLists(db, premisesId);
  const older = including.filter(({ id }) => !recent.some((row) => row.id === id));
  const records = [...older, ...recent].map((row) => ({
    ...row,
    thingsToDo: JSON.parse(row.thingsToDo),
    withdrawn: row.enrolmentStatus === 'withdrawn',
  }));
  const keys = records.flatMap(({ thingsToDo }) => thingsToDo.map(({ id }) => thingKey(id)));
  return thingsOf(records, await ticksAt(db, premisesId, [...new Set(keys)]));
}

/** What has become of the things that these records name. */
export async function outcomesOf(db, rows) {
  const ids = new Set(rows.flatMap((row) => JSON.parse(row.thingsToDo).map(({ id }) => id)));
  if (ids.size === 0) return [];
  return (await thingsAt(db, rows[0].premisesId, rows)).filter(({ id }) => ids.has(id));
}
