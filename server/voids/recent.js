import { inScope } from '../access.js';
import { unionOf } from '../db/unionOf.js';
import { each, listOf, object, text } from '../http/replies.js';
import { REPORTS, SESSIONS } from './kinds.js';

// Far more than a district voids in a year.
const RECENT_LIMIT = 500;

export const recentReply = object({ items: listOf(object(each(text, 'id', 'voidedAt'))) });

/** The records voided last among those that the user may see, so that a device can drop its copies. */
export async function recentlyVoided(db, user) {
  const newest = (select) => select.orderBy('voidedAt', 'desc').limit(RECENT_LIMIT);
  const parts = [REPORTS, SESSIONS].map(({ table }) =>
    newest(db.selectFrom(table).select(['id', 'voidedAt']))
      .where(inScope(user, table))
      .where('voidedAt', 'is not', null),
  );
  return {
    items: await newest(db.selectFrom(unionOf(db, parts).as('voided')).selectAll()).execute(),
  };
}
