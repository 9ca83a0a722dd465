import { searchFor } from '../../rules/premises/search.js';
import { foldUnhyphenated } from '../../rules/text.js';
import { inScope } from '../access.js';
import { isUnused, presentUser, USER_COLUMNS } from '../accounts/users.js';
import { byIndex, contains } from '../db/engine.js';
import { notFound } from '../http/errors.js';
import { fetchPage } from '../http/paging.js';
import { meets } from '../premises/searchSql.js';

const MORE_COLUMNS = [
  ...['users.lastSignInAt', 'users.revision', 'users.revisedBy', 'users.revisedAt'],
  ...['premises.name as premisesName', 'premises.address', 'premises.closedOn'],
];

const accountsOf = (db, actor) =>
  db
    .selectFrom('users')
    .leftJoin('premises', 'premises.id', 'users.premisesId')
    .select([...USER_COLUMNS, 'users.hasSignedIn', ...MORE_COLUMNS])
    .where('users.localGovId', '=', actor.localGovId);

const present = (row) => ({ ...row, ...presentUser(row), hasSignedIn: Boolean(row.hasSignedIn) });

export const findAccount = async (db, actor, id) =>
  present(
    await accountsOf(db, actor)
      .where('users.id', '=', id)
      .executeTakeFirstOrThrow(() => notFound('account')),
  );

/** A filter for accounts by their ID or name, or by all that finds their premises. */
function matches(db, actor, q) {
  const premises = db
    .selectFrom('premises')
    .select('premises.id')
    .where(inScope(actor, 'premises'))
    .where(meets(db, searchFor(q).conditions));
  return (eb) =>
    eb.or([
      contains(db, 'users.searchKey', foldUnhyphenated(q)),
      eb('users.premisesId', 'in', premises),
    ]);
}

export async function listAccounts(db, actor, { q = '', role, premisesId, unused, ...page }) {
  // The page's IDs are found first, which an index can do alone.
  let ids = db.selectFrom('users').select('loginId').where('localGovId', '=', actor.localGovId);
  if (searchFor(q)) ids = ids.where(matches(db, actor, q));
  if (role) ids = ids.where('role', '=', role);
  if (premisesId) ids = ids.where('premisesId', '=', premisesId);
  if (unused) ids = ids.where(isUnused);
  const { items, nextCursor } = await byIndex(db, (reader) => {
    const rows = (paged) => accountsOf(reader, actor).where('loginId', 'in', paged(ids));
    return fetchPage(rows, { ...page, by: ['loginId'] });
  });
  return { items: items.map(present), nextCursor };
}
