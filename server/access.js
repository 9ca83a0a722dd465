// The one place that decides which premises, and so which records, a user may touch.
import { createHash } from 'node:crypto';
import { isOfficial } from '../rules/accounts/roles.js';
import { addDays, dayInZone } from '../rules/calendar.js';
import { ACCEPTED_STATUSES } from '../rules/enrolments/standing.js';
import { CONSULTANT_GRACE_DAYS } from '../rules/limits.js';
import { unindexed } from './db/unindexed.js';
import { notFound } from './http/errors.js';

/** A select of the premises of a consultant's own enrolments, running or lately ended. */
function consultedPremises(db, user) {
  const endedSince = addDays(
    dayInZone(Date.now(), user.government.timeZone),
    -CONSULTANT_GRACE_DAYS,
  );
  return db
    .selectFrom('enrolments as own')
    .select('own.premisesId')
    .where('own.officerId', '=', user.id)
    .where('own.status', 'in', ACCEPTED_STATUSES)
    .where((eb) => eb('own.endedOn', 'is', null).or('own.endedOn', '>=', endedSince));
}

/** The user, with what `maySee` needs. A consultant's `scopeKey` changes whenever their premises do. */
export async function withScope(db, user) {
  if (!user.isConsultant) return user;
  const rows = await consultedPremises(db, user).distinct().orderBy('own.premisesId').execute();
  const ids = rows.map(({ premisesId }) => premisesId);
  const scopeKey = createHash('sha256').update(ids.join()).digest('base64url');
  return { ...user, scopeKey, consultedIds: new Set(ids) };
}

/**
 * Whether a route with this config takes consultants. One for officers does only if it says
 * `consultants: true`, and one for everybody does unless it says `consultants: false`.
 */
export const takesConsultants = ({ role, consultants = !role }) => consultants;

/**
 * A filter for `premises`, or any table with `localGovId` and `premisesId`:
 * `.where(inScope(user, 'reports'))`. Say `named` if the query names its premises by their ids.
 */
export function inScope(user, table, { named = false } = {}) {
  const premisesColumn = table === 'premises' ? 'premises.id' : `${table}.premisesId`;
  const government = `${table}.localGovId`;
  const isFew = named || user.isConsultant;
  return (eb) => {
    const inGovernment = eb(isFew ? unindexed(government) : government, '=', user.localGovId);
    if (isOfficial(user)) return inGovernment;
    if (user.isConsultant)
      return inGovernment.and(premisesColumn, 'in', consultedPremises(eb, user));
    // Null equals nothing, so anyone else without a premises sees no row.
    return inGovernment.and(premisesColumn, '=', user.premisesId ?? null);
  };
}

/**
 * The same rule for a record in hand. One with no `premisesId` is the whole government's, and one
 * that is `officialsOnly` is kept from operators and consultants.
 */
export function maySee(user, { localGovId, premisesId, officialsOnly }) {
  if (localGovId !== user.localGovId) return false;
  if (isOfficial(user)) return true;
  if (officialsOnly) return false;
  if (user.isConsultant) return !premisesId || user.consultedIds.has(premisesId);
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
