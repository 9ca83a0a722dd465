import { searchFor } from '../../rules/premises/search.js';
import { foldUnhyphenated } from '../../rules/text.js';
import { inScope } from '../access.js';
import { isUnused, presentUser, USER_COLUMNS } from '../accounts/users.js';
import { byIndex, contains } from '../db/engine.js';
import { unionOf } from '../db/unionOf.js';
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

/** A select of the IDs of accounts found by their ID or name, or by all that finds their premises. */
function matching(db, actor, q, narrowed) {
  const byOwn = db
    .selectFrom('users')
    .where('users.localGovId', '=', actor.localGovId)
    .where(contains(db, 'users.searchKey', foldUnhyphenated(q)));
  const byPremises = db
    .selectFrom('premises')
    .innerJoin('users', 'users.premisesId', 'premises.id')
    .where(inScope(actor, 'premises'))
    .where(meets(db, searchFor(q).conditions));
  // Joined by `or`, the two could not be read from their indexes alone.
  const parts = [byOwn, byPremises].map((part) => narrowed(part.select('users.loginId')));
  return db.selectFrom(unionOf(db, parts).as('found')).select('found.loginId');
}

export async function listAccounts(db, actor, { q = '', role, premisesId, unused, ...page }) {
  const filtered = (select) =>
    select
      .$if(Boolean(role), (all) => all.where('users.role', '=', role))
      .$if(Boolean(premisesId), (all) => all.where('users.premisesId', '=', premisesId))
      .$if(Boolean(unused), (all) => all.where(isUnused));
  const read = (reader) => {
    const accounts = accountsOf(reader, actor);
    const found = (paged) =>
      accounts.where(
        'users.loginId',
        'in',
        matching(reader, actor, q, (part) => paged(filtered(part))),
      );
    return fetchPage(searchFor(q) ? found : filtered(accounts), { ...page, by: ['users.loginId'] });
  };
  const { items, nextCursor } = await byIndex(db, read);
  return { items: items.map(present), nextCursor };
}
