import { randomUUID } from 'node:crypto';
import { logAction } from '../admin/auditLog.js';

// Tables that are only added to, each with the column that says when.
const DATED_BY = {
  adminActs: 'createdAt',
  reports: 'createdAt',
  consultingSessions: 'createdAt',
  restores: 'restoredAt',
};

async function latest(db, table, column) {
  const select = db.selectFrom(table).select((eb) => eb.fn.max(column).as('at'));
  return (await select.executeTakeFirstOrThrow()).at;
}

export const lastBackupAt = (db) => latest(db, 'backups', 'takenAt');

/** When the newest record was stored, or '' for an empty database. */
export async function lastWorkAt(db) {
  const times = Object.entries(DATED_BY).map(([table, column]) => latest(db, table, column));
  return (await Promise.all(times)).filter(Boolean).sort().at(-1) ?? '';
}

export async function lastRestoreOf(db) {
  const newest = db.selectFrom('restores').selectAll().orderBy('restoredAt', 'desc').limit(1);
  return (await newest.executeTakeFirst()) ?? null;
}

/** Leaves the mark from which devices and lead officers learn that later work may be gone. */
export async function markRestore(trx) {
  // A backup by 1.0 or by pg_dump does not say when it was taken, but is no older than its records.
  const backupTakenAt = [(await lastBackupAt(trx)) ?? '', await lastWorkAt(trx)].sort().at(-1);
  const restore = { id: randomUUID(), restoredAt: new Date().toISOString(), backupTakenAt };
  await trx.insertInto('restores').values(restore).execute();
  for (const { id, name } of await trx.selectFrom('governments').select(['id', 'name']).execute()) {
    await logAction(trx, { localGovId: id }, 'databaseRestored', name);
  }
  return restore;
}
