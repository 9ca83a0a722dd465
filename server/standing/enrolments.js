import { changesAnything } from '../../rules/revisions.js';

/** Stores what the replay gives for a premises' enrolments. Returns whether any differed. */
export async function updateEnrolments(trx, stored, replayed) {
  const changed = replayed.filter((standing, index) => changesAnything(stored[index], standing));
  for (const { id, ...columns } of changed) {
    await trx.updateTable('enrolments').set(columns).where('id', '=', id).execute();
  }
  return changed.length > 0;
}
