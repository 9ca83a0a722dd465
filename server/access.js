// The one place that decides which premises, and so which records, a user may touch.
import { notFound } from './http/errors.js';

const seesWholeGovernment = (user) => user.role === 'officer';

/**
 * A filter for `premises`, or any table with `localGovId` and `premisesId`:
 * `.where(inScope(user, 'reports'))`.
 */
export function inScope(user, table) {
  const premisesColumn = table === 'premises' ? 'premises.id' : `${table}.premisesId`;
  return (eb) => {
    const inGovernment = eb(`${table}.localGovId`, '=', user.localGovId);
    if (seesWholeGovernment(user)) return inGovernment;
    // Null equals nothing, so anyone else without a premises sees no row.
    return inGovernment.and(premisesColumn, '=', user.premisesId ?? null);
  };
}

/** The same rule for a record in hand. One with no `premisesId` is the whole government's. */
export function maySee(user, { localGovId, premisesId }) {
  if (localGovId !== user.localGovId) return false;
  if (seesWholeGovernment(user)) return true;
  return Boolean(user.premisesId) && (!premisesId || premisesId === user.premisesId);
}

const selectPremises = (db, user, id) =>
  db.selectFrom('premises').selectAll().where('id', '=', id).where(inScope(user, 'premises'));

const noSuchPremises = () => notFound('premises');

export const findPremises = (db, user, id) =>
  selectPremises(db, user, id).executeTakeFirstOrThrow(noSuchPremises);

/** As `findPremises`, and other writes about this premises wait until the transaction ends. */
export const lockPremises = (trx, user, id) =>
  selectPremises(trx, user, id).forNoKeyUpdate().executeTakeFirstOrThrow(noSuchPremises);
