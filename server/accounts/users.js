import { randomUUID } from 'node:crypto';
import { foldUnhyphenated } from '../../rules/text.js';
import { inBatches } from '../db/batches.js';
import { conflict } from '../http/errors.js';
import { readableCode } from './passwords.js';

export const USER_COLUMNS = [
  'users.id',
  'users.loginId',
  'users.role',
  'users.isAdmin',
  'users.isConsultant',
  'users.localGovId',
  'users.premisesId',
  'users.displayName',
  'users.active',
  'users.mustChangePassword',
  'users.passwordIssuedAt',
];

export const presentUser = (row) => ({
  id: row.id,
  loginId: row.loginId,
  role: row.role,
  isAdmin: Boolean(row.isAdmin),
  isConsultant: Boolean(row.isConsultant),
  localGovId: row.localGovId,
  premisesId: row.premisesId,
  displayName: row.displayName,
  active: Boolean(row.active),
  mustChangePassword: Boolean(row.mustChangePassword),
  passwordIssuedAt: row.passwordIssuedAt,
});

/** A filter for the accounts that await their first sign-in. Letters go to no others. */
export const isUnused = (eb) => eb.and({ 'users.hasSignedIn': 0, 'users.active': 1 });

export const nameColumns = ({ loginId, displayName }) => ({
  displayName,
  searchKey: `${foldUnhyphenated(loginId)} ${foldUnhyphenated(displayName)}`,
});

/** With no hash, the account has no password yet, and nothing opens it. */
export const temporaryPasswordColumns = (passwordHash = '') => ({
  passwordHash,
  mustChangePassword: 1,
  passwordIssuedAt: passwordHash ? new Date().toISOString() : null,
});

function newUserRow({ id = randomUUID(), loginId = `shop-${readableCode(8)}`, ...account }) {
  const { localGovId, premisesId = null, displayName, isAdmin, passwordHash } = account;
  return {
    id,
    loginId,
    localGovId,
    premisesId,
    role: premisesId ? 'operator' : 'officer',
    isAdmin: isAdmin ? 1 : 0,
    isConsultant: account.isConsultant ? 1 : 0,
    active: 1,
    ...nameColumns({ loginId, displayName }),
    ...temporaryPasswordColumns(passwordHash),
    createdAt: new Date().toISOString(),
  };
}

const insertUnlessTaken = (trx, rows) =>
  trx
    .insertInto('users')
    .values(rows)
    .onConflict((clash) => clash.column('loginId').doNothing());

/**
 * An operator if it names a premises, and otherwise an officer. Its password is temporary, and an
 * omitted `loginId` is generated.
 */
export async function insertUser(trx, account) {
  const row = await insertUnlessTaken(trx, newUserRow(account)).returningAll().executeTakeFirst();
  if (row) return presentUser(row);
  if (!account.loginId) return insertUser(trx, account);
  throw conflict('duplicateLoginId', `The ID ${account.loginId} is already in use.`, {
    fields: { loginId: 'duplicateLoginId' },
  });
}

/** An account for each of these premises, with a generated ID and no password until its letter. */
export async function insertOperators(trx, premisesRows) {
  for (const batch of inBatches(premisesRows)) {
    const rows = batch.map(({ id, localGovId, name }) =>
      newUserRow({ localGovId, premisesId: id, displayName: name }),
    );
    const inserted = await insertUnlessTaken(trx, rows).returning('premisesId').execute();
    const served = new Set(inserted.map(({ premisesId }) => premisesId));
    const drewTakenId = batch.filter(({ id }) => !served.has(id));
    await insertOperators(trx, drewTakenId);
  }
}

/** An operator's account bears the name of its premises. */
export async function renameOperators(trx, { id, name }) {
  const accounts = trx.selectFrom('users').select('loginId').where('premisesId', '=', id);
  for (const { loginId } of await accounts.execute()) {
    await trx
      .updateTable('users')
      .set(nameColumns({ loginId, displayName: name }))
      .where('loginId', '=', loginId)
      .execute();
  }
}
