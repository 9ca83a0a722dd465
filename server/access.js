// The one place that decides which premises, and so which records, a user may touch.
import { notFound } from './http/errors.js';

/** The one premises that a user is confined to, or null for all those of their government. */
const confinedTo = (user) => (user.role === 'officer' ? null : user.premisesId);

/**
 * A filter for `premises`, or any table with `localGovId` and `premisesId`:
 * `.where(inScope(user, 'reports'))`.
 */
export function inScope(user, table) {
  const premisesColumn = table === 'premises' ? 'premises.id' : `${table}.premisesId`;
  const premisesId = confinedTo(user);
  return (eb) => {
    const inGovernment = eb(`${table}.localGovId`, '=', user.localGovId);
    return premisesId ? inGovernment.and(premisesColumn, '=', premisesId) : inGovernment;
  };
}

/** The same rule for a record in hand. One with no `premisesId` is the whole government's. */
export function maySee(user, { localGovId, premisesId }) {
  if (localGovId !== user.localGovId) return false;
  return !premisesId || !confinedTo(user) || premisesId === confinedTo(user);
}

const selectPremises = (db, user, id) =>
  db.selectFrom('premises').selectAll().where('id', '=', id).where(inScope(user, 'premises'));

const noSuchPremises = () => notFound('premises');

export const findPremises = (db, user, id) =>
  selectPremises(db, user, id).executeTakeFirstOrThrow(noSuchPremises);

/** As `findPremises`, and other writes about this premises wait until the transaction ends. */
export const lockPremises = (trx, user, id) =>
  selectPremises(trx, user, id).forNoKeyUpdate().executeTakeFirstOrThrow(noSuchPremises);
