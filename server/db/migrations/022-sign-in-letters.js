import { addRevisionColumns, belongsTo, primaryKey, required } from '../columns.js';

const startingAs = (value) => (column) => column.notNull().defaultTo(value);

async function addColumns(db, type) {
  const add = (table, ...column) =>
    db.schema
      .alterTable(table)
      .addColumn(...column)
      .execute();
  await add('governments', 'phone', type.text, startingAs(''));
  await add('governments', 'address', type.text, startingAs(''));
  await add('users', 'passwordIssuedAt', type.text);
  // The flag is kept apart from the time, since the first release noted no time after a sign-out.
  await add('users', 'hasSignedIn', type.integer, startingAs(0));
  await add('users', 'lastSignInAt', type.text);
  await addRevisionColumns(db, type, 'users');
}

async function describeExistingAccounts(db) {
  const users = db.updateTable('users');
  const lastRefresh = (eb) =>
    eb
      .selectFrom('signIns')
      .select((inner) => inner.fn.max('refreshedAt').as('at'))
      .whereRef('signIns.userId', '=', 'users.id');
  await users.set({ lastSignInAt: lastRefresh }).execute();
  const authors = db.selectFrom('reports').select('authorId');
  await users
    .set({ hasSignedIn: 1 })
    .where((eb) =>
      eb.or([
        eb('mustChangePassword', '=', 0),
        eb('lastSignInAt', 'is not', null),
        eb('id', 'in', authors),
      ]),
    )
    .execute();
  // Temporary passwords had no end until now, so their days count from the upgrade.
  const passwordIssuedAt = new Date().toISOString();
  await users.set({ passwordIssuedAt }).where('mustChangePassword', '=', 1).execute();
}

async function createSecurityTables(db, type) {
  await db.schema
    .createTable('knownSources')
    .addColumn('userId', type.text, belongsTo('users'))
    .addColumn('source', type.text, required)
    .addColumn('lastAt', type.text, required)
    .addPrimaryKeyConstraint('knownSourcesByUser', ['userId', 'source'])
    .execute();
  await db.schema
    .createTable('securityEvents')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('userId', type.text, required)
    .addColumn('loginId', type.text, required)
    .addColumn('displayName', type.text, required)
    .addColumn('kind', type.text, required)
    .addColumn('detail', type.text)
    .addColumn('address', type.text, required)
    .addColumn('createdAt', type.text, required)
    .execute();
  const index = (name, ...columns) =>
    db.schema
      .createIndex(name)
      .on('securityEvents')
      .columns([...columns, 'createdAt', 'id'])
      .execute();
  await index('securityEventsByTime', 'localGovId');
  await index('securityEventsByKind', 'localGovId', 'kind');
}

// A search of accounts also asks which premises each belongs to.
async function widenAccountIndex(db) {
  const columns = ['localGovId', 'loginId', 'searchKey', 'premisesId'];
  await db.schema.dropIndex('usersByLoginId').execute();
  await db.schema.createIndex('usersByLoginId').on('users').columns(columns).execute();
}

export async function up(db, type) {
  await addColumns(db, type);
  await widenAccountIndex(db);
  await describeExistingAccounts(db);
  await createSecurityTables(db, type);
}
