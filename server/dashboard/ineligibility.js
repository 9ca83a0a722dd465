import { ineligibilityOf } from '../../rules/premises/ineligibility.js';
import { byPremises } from '../consulting/progress.js';
import { notVoided } from '../voids/visibility.js';

/** These ineligible premises, each with why and since when. */
export async function withIneligibility(db, premisesList) {
  const ids = premisesList.map(({ id }) => id);
  if (ids.length === 0) return [];
  const reports = await db
    .selectFrom('reports')
    .select(['id', 'premisesId', 'type', 'total', 'eligible', 'basicFailures', 'submittedAt'])
    .select('byConsultant')
    .where('premisesId', 'in', ids)
    .where(notVoided('reports'))
    .orderBy('submittedAt')
    .orderBy('arrival')
    .execute();
  const histories = byPremises(ids, reports);
  return premisesList.map((premises) => ({
    ...premises,
    ineligibility: ineligibilityOf(premises, histories.get(premises.id)),
  }));
}
