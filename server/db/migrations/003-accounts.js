import { belongsTo, primaryKey, references, required } from '../columns.js';

export async function up(db, type) {
  const index = (name, table, columns) =>
    db.schema.createIndex(name).on(table).columns(columns).execute();

  await db.schema
    .createTable('users')
    .addColumn('id', type.text, primaryKey)
    .addColumn('loginId', type.text, (column) => column.notNull().unique())
    .addColumn('role', type.text, required)
    .addColumn('isAdmin', type.integer, required)
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('premisesId', type.text, references('premises'))
    .addColumn('displayName', type.text, required)
    .addColumn('searchKey', type.text, required)
    .addColumn('active', type.integer, required)
    .addColumn('mustChangePassword', type.integer, required)
    .addColumn('passwordHash', type.text, required)
    .addColumn('createdAt', type.text, required)
    .execute();
  await index('usersByLoginId', 'users', ['localGovId', 'loginId', 'searchKey']);
  await index('usersByRole', 'users', ['localGovId', 'role', 'loginId']);
  await index('usersByPremises', 'users', ['premisesId']);

  await db.schema
    .createTable('signIns')
    .addColumn('id', type.text, primaryKey)
    .addColumn('userId', type.text, belongsTo('users'))
    .addColumn('refreshedAt', type.text, required)
    .execute();
  await index('signInsByUser', 'signIns', ['userId']);

  await db.schema
    .createTable('passwordAttempts')
    .addColumn('key', type.text, primaryKey)
    .addColumn('count', type.integer, required)
    .addColumn('lastAt', type.text, required)
    .execute();
  await index('passwordAttemptsByTime', 'passwordAttempts', ['lastAt']);

  await db.schema
    .createTable('secrets')
    .addColumn('name', type.text, primaryKey)
    .addColumn('value', type.text, required)
    .execute();

  await db.schema
    .createTable('adminActs')
    .addColumn('id', type.text, primaryKey)
    .addColumn('localGovId', type.text, belongsTo('governments'))
    .addColumn('actorId', type.text, references('users'))
    .addColumn('actorName', type.text)
    .addColumn('act', type.text, required)
    .addColumn('subject', type.text, required)
    .addColumn('createdAt', type.text, required)
    .execute();
  await index('adminActsByTime', 'adminActs', ['localGovId', 'createdAt', 'id']);
}
