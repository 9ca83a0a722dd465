import { OPEN_STATUSES } from '../../rules/enrolments/standing.js';
import { nextRevisions } from '../db/revisions.js';
import { storeStandings } from '../standing/store.js';
import { stopColumns } from './rows.js';

/** Withdraws the applications and enrolments that are open at premises which are closing. */
export async function withdrawEnrolments(trx, user, premisesIds) {
  const withdrawn = await trx
    .updateTable('enrolments')
    .set({ ...stopColumns(user, 'closed'), ...nextRevisions(user) })
    .where('premisesId', 'in', premisesIds)
    .where('status', 'in', OPEN_STATUSES)
    .returning('premisesId')
    .execute();
  await storeStandings(trx, [...new Set(withdrawn.map(({ premisesId }) => premisesId))]);
}
