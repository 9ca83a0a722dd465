import { primaryKey, references, required } from '../columns.js';

export async function up(db, type) {
  // A backup holds its own row, from which a restore learns when it was taken.
  await db.schema.createTable('backups').addColumn('takenAt', type.text, primaryKey).execute();
  await db.schema
    .createTable('restores')
    .addColumn('id', type.text, primaryKey)
    .addColumn('restoredAt', type.text, required)
    .addColumn('backupTakenAt', type.text, required)
    .execute();
  await db.schema
    .createTable('dailyWrites')
    .addColumn('userId', type.text, (column) => references('users')(primaryKey(column)))
    .addColumn('day', type.text, required)
    .addColumn('kilobytes', type.integer, required)
    .execute();
  // Without the government in it, SQLite walks the government's records to find one premises'.
  await db.schema.dropIndex('consultingByPremises').execute();
  await db.schema
    .createIndex('consultingByPremises')
    .on('consultingSessions')
    .columns(['premisesId', 'localGovId', 'occurredAt', 'id'])
    .execute();
}
