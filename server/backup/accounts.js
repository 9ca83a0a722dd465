// Records go back with a restore. Who may sign in, with what password and as what, does not.
import { pauseAccounts } from '../premises/closing.js';
import { isClosed } from '../premises/open.js';

const ACCESS_COLUMNS = [
  'active',
  'pausedByClosing',
  'isAdmin',
  'isConsultant',
  'passwordHash',
  'mustChangePassword',
  'passwordIssuedAt',
  'hasSignedIn',
  'lastSignInAt',
];

const rowsOf = (db, table) => db.selectFrom(table).selectAll().execute();
const idsOf = (rows) => new Set(rows.map(({ id }) => id));
const isActiveLead = (user) => user.isAdmin === 1 && user.active === 1;

export const readAccounts = async (db) => ({
  users: await rowsOf(db, 'users'),
  signIns: await rowsOf(db, 'signIns'),
});

async function keepDisablingAndPasswords(trx, laterUsers) {
  const laterById = new Map(laterUsers.map((user) => [user.id, user]));
  for (const user of await rowsOf(trx, 'users')) {
    const later = laterById.get(user.id) ?? user;
    const changes = ACCESS_COLUMNS.filter((column) => later[column] !== user[column]);
    if (changes.length === 0) continue;
    const update = trx
      .updateTable('users')
      .set(Object.fromEntries(changes.map((column) => [column, later[column]])));
    await update.where('id', '=', user.id).execute();
  }
}

/** Where the backup's lead officers have all been disabled since, their successors stay. */
async function keepALead(trx, laterUsers) {
  const leads = (await rowsOf(trx, 'users')).filter(isActiveLead);
  const governmentIds = (await rowsOf(trx, 'governments')).map(({ id }) => id);
  const unled = governmentIds.filter((id) => !leads.some((lead) => lead.localGovId === id));
  for (const lead of laterUsers.filter(isActiveLead)) {
    if (!unled.includes(lead.localGovId)) continue;
    const insert = trx.insertInto('users').values(lead);
    await insert.onConflict((clash) => clash.column('id').doUpdateSet(lead)).execute();
  }
}

/**
 * Brings freshly restored accounts up to date. `later` is what `readAccounts` gave for the database
 * that was replaced, unless that was older than the backup.
 */
export async function settleAccounts(trx, { later = { users: [], signIns: [] }, keepSignIns }) {
  await keepDisablingAndPasswords(trx, later.users);
  await keepALead(trx, later.users);
  // A premises that was reopened since the backup is closed again.
  await pauseAccounts(trx, trx.selectFrom('premises').select('id').where(isClosed));

  const { users, signIns } = await readAccounts(trx);
  const knownLater = idsOf(later.users);
  // A disabled account's sign-ins open nothing. They stay so that its devices are told why.
  const keeping = idsOf(users.filter(({ active }) => keepSignIns || !active));
  const standing = [...signIns.filter(({ userId }) => !knownLater.has(userId)), ...later.signIns];
  await trx.deleteFrom('signIns').execute();
  for (const signIn of standing.filter(({ userId }) => keeping.has(userId))) {
    await trx.insertInto('signIns').values(signIn).execute();
  }
}
