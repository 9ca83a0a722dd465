import { sql } from 'kysely';
import { isPostgres } from '../engine.js';

export async function up(db) {
  if (isPostgres(db)) {
    const isSound = sql`role = 'officer' or "premisesId" is not null`;
    return db.schema
      .alterTable('users')
      .addCheckConstraint('operatorHasPremises', isSound)
      .execute();
  }
  // SQLite cannot add a constraint to a table that exists.
  for (const change of ['insert', 'update']) {
    await sql`create trigger ${sql.id(`operatorHasPremises_${change}`)}
      before ${sql.raw(change)} on users when new.role != 'officer' and new."premisesId" is null
      begin select raise(abort, 'operatorHasPremises'); end`.execute(db);
  }
}
