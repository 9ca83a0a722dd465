// SQLite passes over a partial index that lacks the column of its condition.
export async function up(db) {
  await db.schema.dropIndex('premisesClosed').execute();
  await db.schema
    .createIndex('premisesClosed')
    .on('premises')
    .columns(['localGovId', 'id', 'closedOn'])
    .where('closedOn', 'is not', null)
    .execute();
}
