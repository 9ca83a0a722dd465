import { TEMPORARY_PASSWORD_DAYS } from '../../rules/accounts/temporaryPasswords.js';
import { DEFAULT_TIME_ZONE } from '../../rules/calendar.js';
import { newGovernmentSchema } from '../../rules/admin/schemas.js';
import { foldKey } from '../../rules/text.js';
import { FIRST_GOVERNMENT_NAME } from '../../rules/vocabulary.js';
import { newTemporaryPassword, readableCode } from '../accounts/passwords.js';
import { resetPassword } from '../admin/accounts.js';
import { lockKey } from '../db/engine.js';
import { createGovernment } from '../governments/create.js';
import { parseInput } from '../http/validation.js';
import { hasData, withDatabase, withExistingDatabase } from './database.js';

function printSignIn(heading, { loginId, temporaryPassword }, { json } = {}) {
  const lines = [
    heading,
    `  ID: ${loginId}`,
    `  Temporary password: ${temporaryPassword}`,
    `The password is shown only this once. Sign in within ${TEMPORARY_PASSWORD_DAYS} days, and change it.`,
  ];
  console.log(json ? JSON.stringify({ loginId, temporaryPassword }) : lines.join('\n'));
}

async function createWithLead(trx, { login: loginId, displayName = loginId, ...government }) {
  const { temporaryPassword, passwordHash } = await newTemporaryPassword();
  const lead = { loginId, displayName, passwordHash };
  await createGovernment(trx, { ...government, lead });
  return { loginId, temporaryPassword };
}

export async function addGovernment(settings, options) {
  const government = parseInput(newGovernmentSchema, options);
  const signIn = await withDatabase(settings, (db) =>
    db.transaction().execute((trx) => createWithLead(trx, government)),
  );
  printSignIn(`Created ${government.name}. Its lead officer signs in with:`, signIn, options);
}

/** On an empty database only, and in only one of the processes that start together. */
export async function addFirstGovernment(db) {
  const signIn = await db.transaction().execute(async (trx) => {
    await lockKey(trx, 'first government');
    if (await hasData(trx)) return null;
    const government = {
      name: FIRST_GOVERNMENT_NAME,
      level: 'district',
      timeZone: DEFAULT_TIME_ZONE,
    };
    return createWithLead(trx, {
      ...government,
      login: `lead-${readableCode(4)}`,
      displayName: 'Lead officer',
    });
  });
  if (signIn)
    printSignIn('Created a first local government. Its lead officer signs in with:', signIn);
}

export async function listLeadOfficers(settings) {
  const leads = await withExistingDatabase(settings, (db) =>
    db
      .selectFrom('users')
      .innerJoin('governments', 'governments.id', 'users.localGovId')
      .select(['name', 'loginId', 'displayName', 'active'])
      .where('isAdmin', '=', 1)
      .orderBy('name')
      .orderBy('loginId')
      .execute(),
  );
  for (const { name, loginId, displayName, active } of leads) {
    console.log(`${name}: ${loginId} (${displayName}${active ? '' : ', disabled'})`);
  }
}

export async function resetAccountPassword(settings, typedId, options) {
  const { temporaryPassword, passwordHash } = await newTemporaryPassword();
  const { loginId, active } = await withExistingDatabase(settings, async (db) => {
    const { id, localGovId } = await db
      .selectFrom('users')
      .select(['id', 'localGovId'])
      .where('loginId', '=', foldKey(typedId))
      .executeTakeFirstOrThrow(() => new Error(`There is no account with the ID ${typedId}.`));
    return db.transaction().execute((trx) => resetPassword(trx, { localGovId }, id, passwordHash));
  });
  printSignIn('The password was reset. Sign in with:', { loginId, temporaryPassword }, options);
  if (!active) console.error('This account is disabled: a lead officer must enable it in Admin.');
}
