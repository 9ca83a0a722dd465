export async function up(db, type) {
  // The time that the operator's note answered.
  await db.schema.alterTable('appointments').addColumn('operatorNoteAbout', type.text).execute();
  await db
    .updateTable('appointments')
    .set((eb) => ({ operatorNoteAbout: eb.ref('startsAt') }))
    .where('operatorNote', 'is not', null)
    .where('status', '!=', 'proposed')
    .execute();
  await db.schema
    .createIndex('consultingByAppointment')
    .on('consultingSessions')
    .column('appointmentId')
    .execute();
}
