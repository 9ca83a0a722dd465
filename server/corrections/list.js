import * as field from '../../rules/fields.js';
import { inScope } from '../access.js';
import { fetchPage } from '../http/paging.js';

export const correctionFilters = { state: field.choice(['current', 'closed']).optional() };

const BY_ITEM = { by: ['corrections.itemCode', 'corrections.id'] };
const NEWEST_FIRST = { by: ['corrections.openedAt', 'corrections.id'], direction: 'desc' };

export function matchingCorrections(db, user, { premisesId, state }) {
  let select = db.selectFrom('corrections').where(inScope(user, 'corrections'));
  if (premisesId) select = select.where('premisesId', '=', premisesId);
  if (state) select = select.where('closedAt', state === 'closed' ? 'is not' : 'is', null);
  return select;
}

/** A page of rows: one premises' current ones by item, and any others newest first. */
export function correctionPage(corrections, { cursor, limit, ...filters }) {
  const order = filters.premisesId && filters.state === 'current' ? BY_ITEM : NEWEST_FIRST;
  return fetchPage(corrections.selectAll(), { ...order, cursor, limit });
}
