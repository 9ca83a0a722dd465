// A whole government's corrections are exported page by page, in this order.
export async function up(db) {
  await db.schema
    .createIndex('correctionsByTime')
    .on('corrections')
    .columns(['localGovId', 'openedAt', 'id'])
    .execute();
}
