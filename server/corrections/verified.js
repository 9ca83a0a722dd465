import { byPremises } from '../consulting/progress.js';

/** What `isRepeat` takes: when each item was first verified, as a Map by premises id. */
export async function verifiedItems(db, premisesIds) {
  if (premisesIds.length === 0) return new Map();
  const rows = await db
    .selectFrom('corrections')
    .select(({ fn }) => ['premisesId', 'itemCode', fn.min('closedAt').as('verifiedAt')])
    .where('premisesId', 'in', premisesIds)
    .where('status', '=', 'verified')
    .groupBy(['premisesId', 'itemCode'])
    .execute();
  return byPremises(premisesIds, rows);
}
