import pLimit from 'p-limit';
import { lastDayOf } from '../../rules/accounts/temporaryPasswords.js';
import { maySee } from '../access.js';
import { newTemporaryPassword } from '../accounts/passwords.js';
import { isUnused, temporaryPasswordColumns } from '../accounts/users.js';
import { logAction } from '../admin/auditLog.js';
import { lockGovernment } from '../governments/lock.js';
import { notFound } from '../http/errors.js';
import { lacksLetter, recipientsOf } from './recipients.js';

// Node hashes on four threads. Letters take two of them, and leave the others to sign-ins.
const whileThreadsAreSpare = pLimit(2);

async function findAll(db, actor, ids) {
  const rows = await db.selectFrom('premises').selectAll().where('id', 'in', ids).execute();
  const seen = rows.filter(({ id, localGovId }) => maySee(actor, { localGovId, premisesId: id }));
  if (seen.length < ids.length) throw notFound('premises');
  return new Map(seen.map((row) => [row.id, row]));
}

// Someone may have signed in while the passwords were being hashed, and then keeps theirs.
async function storeIfUnused(trx, actor, { userId, passwordHash, replace }) {
  const stored = await trx
    .updateTable('users')
    .set(temporaryPasswordColumns(passwordHash))
    .where('id', '=', userId)
    .where(isUnused)
    .$if(!replace, (update) => update.where(lacksLetter(actor)))
    .returning('passwordIssuedAt')
    .executeTakeFirst();
  return stored?.passwordIssuedAt;
}

/**
 * New temporary passwords for these premises, in their order, without those in use or closed.
 * Without `replace`, those whose letter still works are left out too.
 */
export async function issueLetters(db, actor, { premisesIds, replace }) {
  const ids = [...new Set(premisesIds)];
  const premises = await findAll(db, actor, ids);
  const accounts = await recipientsOf(db, actor)
    .select(['premisesId', 'users.id as userId', 'loginId'])
    .where('premises.id', 'in', ids)
    .execute();
  const accountOf = new Map(accounts.map((account) => [account.premisesId, account]));
  const drafts = await whileThreadsAreSpare.map(
    ids.flatMap((id) => accountOf.get(id) ?? []),
    async (account) => ({ ...account, ...(await newTemporaryPassword()) }),
  );
  return db.transaction().execute(async (trx) => {
    // Two runs at once would otherwise lock the same accounts in different orders.
    await lockGovernment(trx, actor.localGovId);
    const letters = [];
    for (const { premisesId, loginId, temporaryPassword, ...draft } of drafts) {
      const issuedAt = await storeIfUnused(trx, actor, { ...draft, replace });
      if (!issuedAt) continue;
      const expiresOn = lastDayOf(issuedAt, actor.government.timeZone);
      letters.push({ premises: premises.get(premisesId), loginId, temporaryPassword, expiresOn });
    }
    if (letters.length > 0) await logAction(trx, actor, 'lettersMade', subjectOf(letters));
    return letters;
  });
}

const subjectOf = ([first, ...rest]) =>
  rest.length === 0 ? first.premises.name : `${first.premises.name} +${rest.length}`;
