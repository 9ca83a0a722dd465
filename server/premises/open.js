// The one way to leave closed premises out.
import { conflict } from '../http/errors.js';

/** A filter for a query that has `premises`: `.where(isOpen)`. */
export const isOpen = (eb) => eb('premises.closedOn', 'is', null);

export const isClosed = (eb) => eb('premises.closedOn', 'is not', null);

const closedIds = (eb, user) =>
  eb
    .selectFrom('premises')
    .select('premises.id')
    .where('premises.localGovId', '=', user.localGovId)
    .where(isClosed);

/** A filter for any table with `premisesId`: `.where(atOpenPremises(user, 'reports'))`. */
export const atOpenPremises = (user, table) => (eb) =>
  eb(`${table}.premisesId`, 'not in', closedIds(eb, user));

export const atClosedPremises = (user, table) => (eb) =>
  eb(`${table}.premisesId`, 'in', closedIds(eb, user));

/** For acts that look ahead. Work that may have waited on a device is still accepted. */
export function refuseClosed(premises) {
  if (premises.closedOn) throw conflict('premisesClosed', 'This premises has closed.');
}

/** The open premises, other than this one, that has that `bizRegNo` or `licenceNo`. */
export const holderOf = (db, premises, field, value) =>
  db
    .selectFrom('premises')
    .select(['id', 'name'])
    .where('localGovId', '=', premises.localGovId)
    .where(field, '=', value)
    .where(isOpen)
    .where('id', '!=', premises.id)
    .executeTakeFirst();
