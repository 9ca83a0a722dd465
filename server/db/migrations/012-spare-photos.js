export async function up(db, type) {
  await db.schema.alterTable('photos').addColumn('spareSince', type.text).execute();
}
