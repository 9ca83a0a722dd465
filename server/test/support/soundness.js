import assert from 'node:assert/strict';
import { sql } from 'kysely';
import { isPostgres } from '../../db/engine.js';

/** Fails if the file is damaged, or a premises' last result is not that of its last report. */
export async function assertSound(db) {
  if (!isPostgres(db)) {
    assert.deepEqual((await sql`pragma integrity_check`.execute(db)).rows, [
      { integrity_check: 'ok' },
    ]);
  }
  for (const premises of await db.selectFrom('premises').selectAll().execute()) {
    const last = await db
      .selectFrom('reports')
      .select(['id', 'total', 'eligible'])
      .where('premisesId', '=', premises.id)
      .orderBy('submittedAt', 'desc')
      .limit(1)
      .executeTakeFirst();
    assert.deepEqual(
      { id: premises.lastReportId, total: premises.lastTotal, eligible: premises.lastEligible },
      last ?? { id: null, total: null, eligible: null },
    );
  }
}

export async function storedTotals(db) {
  const rows = await db.selectFrom('reports').select(['id', 'total']).execute();
  return rows.map(({ id, total }) => `${id} ${total}`).sort();
}
