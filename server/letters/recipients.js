import { workingSince } from '../../rules/accounts/temporaryPasswords.js';
import { inScope } from '../access.js';
import { isUnused } from '../accounts/users.js';
import { fetchPage } from '../http/paging.js';
import { isOpen } from '../premises/open.js';

const sinceFor = (user) => workingSince(Date.now(), user.government.timeZone);

/** A filter for the accounts that hold no temporary password that still works. */
export const lacksLetter = (user) => (eb) =>
  eb('passwordIssuedAt', 'is', null).or('passwordIssuedAt', '<', sinceFor(user));

/** A select of the user's premises that may be sent a letter, with no columns chosen yet. */
export const recipientsOf = (db, user) =>
  db
    .selectFrom('premises')
    .innerJoin('users', 'users.premisesId', 'premises.id')
    .where(inScope(user, 'premises'))
    .where(isOpen)
    .where(isUnused);

/**
 * A page of those that have never signed in, by name. Those whose last letter still works are left
 * out, unless `replace` is set. `total` counts those listed, and `holders` those with such a letter.
 */
export async function listRecipients(db, user, { neighbourhood, replace, ...page }) {
  let all = recipientsOf(db, user);
  if (neighbourhood) all = all.where('premises.neighbourhood', '=', neighbourhood);
  const { count, holders } = await all
    .select(({ fn }) => [
      fn.countAll().as('count'),
      fn.countAll().filterWhere('passwordIssuedAt', '>=', sinceFor(user)).as('holders'),
    ])
    .executeTakeFirstOrThrow();
  const listed = replace ? all : all.where(lacksLetter(user));
  const by = ['premises.searchKey', 'premises.id'];
  const rows = listed.select([...by, 'premises.name', 'premises.address']);
  const total = replace ? count : count - holders;
  return { ...(await fetchPage(rows, { ...page, by })), total, holders };
}
