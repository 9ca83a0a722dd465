import { randomUUID } from 'node:crypto';
import { foldUnhyphenated } from '../../rules/text.js';
import { conflict } from '../http/errors.js';

export const USER_COLUMNS = [
  'users.id',
  'users.loginId',
  'users.role',
  'users.isAdmin',
  'users.localGovId',
  'users.premisesId',
  'users.displayName',
  'users.active',
  'users.mustChangePassword',
];

export const presentUser = (row) => ({
  id: row.id,
  loginId: row.loginId,
  role: row.role,
  isAdmin: Boolean(row.isAdmin),
  localGovId: row.localGovId,
  premisesId: row.premisesId,
  displayName: row.displayName,
  active: Boolean(row.active),
  mustChangePassword: Boolean(row.mustChangePassword),
});

export const userSearchKey = ({ loginId, displayName }) =>
  `${foldUnhyphenated(loginId)} ${foldUnhyphenated(displayName)}`;

/** An operator if it names a premises, and otherwise an officer. Its password is temporary. */
export async function insertUser(trx, account) {
  const { localGovId, premisesId = null, loginId, displayName, isAdmin, passwordHash } = account;
  const row = await trx
    .insertInto('users')
    .values({
      id: randomUUID(),
      loginId,
      role: premisesId ? 'operator' : 'officer',
      isAdmin: isAdmin ? 1 : 0,
      localGovId,
      premisesId,
      displayName,
      searchKey: userSearchKey(account),
      active: 1,
      mustChangePassword: 1,
      passwordHash,
      createdAt: new Date().toISOString(),
    })
    .onConflict((clash) => clash.column('loginId').doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(() =>
      conflict('duplicateLoginId', `The ID ${loginId} is already in use.`, {
        fields: { loginId: 'duplicateLoginId' },
      }),
    );
  return presentUser(row);
}
