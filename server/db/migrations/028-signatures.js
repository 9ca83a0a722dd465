// rules/assessments/signatures.js describes the JSON.
export async function up(db, type) {
  for (const table of ['drafts', 'reports']) {
    for (const column of ['operatorSignature', 'officerSignature']) {
      await db.schema.alterTable(table).addColumn(column, type.text).execute();
    }
  }
}
