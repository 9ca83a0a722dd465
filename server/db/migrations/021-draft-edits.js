// rules/assessments/merge.js describes the JSON. A draft that has ended keeps only what was seen.
export async function up(db, type) {
  await db.schema.alterTable('drafts').addColumn('edits', type.text).execute();
}
