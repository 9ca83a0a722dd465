import { PostgresIntrospector, sql } from 'kysely';

export const isPostgres = (db) => db.introspection instanceof PostgresIntrospector;

/** Column types that hold and sort the same values on both engines. */
export function columnTypes(db) {
  return isPostgres(db)
    ? { text: sql`text collate "C"`, integer: 'integer', real: 'double precision', blob: 'bytea' }
    : { text: 'text', integer: 'integer', real: 'real', blob: 'blob' };
}

/** `addDays` for a column of days. */
export const daysAfter = (db, column, count) =>
  isPostgres(db)
    ? sql`to_char(${sql.ref(column)}::date + ${sql.lit(count)}, 'YYYY-MM-DD')`
    : sql`date(${sql.ref(column)}, ${`${count} days`})`;

const UNIQUE_VIOLATIONS = ['23505', 'SQLITE_CONSTRAINT_UNIQUE', 'SQLITE_CONSTRAINT_PRIMARYKEY'];

export const isUniqueViolation = (error) => UNIQUE_VIOLATIONS.includes(error.code);

// Lost connections, lack of room, shutdowns, deadlocks and busy files: all worth another try.
const PASSING_CODES =
  /^(08|53|57P0|58|40P01|40001|SQLITE_(BUSY|FULL|IOERR|CANTOPEN)|E(CONN|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|HOSTUNREACH))/;
const PASSING_MESSAGES = /^(Connection terminated|Client has encountered a conn|timeout exceeded)/;

// A quota or a limit on a file's size shows in SQLite as a failed write.
export const isOutOfRoom = (error) => /^(53100|SQLITE_(FULL|IOERR_(WRITE|SHM)))/.test(error.code);

/** For `.catch` on bookkeeping that must not stop a read or a backup. */
export function skipIfOutOfRoom(error) {
  if (!isOutOfRoom(error)) throw error;
}

export const isDatabaseUnavailable = (error) =>
  PASSING_CODES.test(error.code) || PASSING_MESSAGES.test(error.message);

/** Makes other transactions that name the same key wait until this one ends. */
export async function lockKey(trx, key) {
  if (isPostgres(trx)) await sql`select pg_advisory_xact_lock(hashtext(${key}))`.execute(trx);
}

/**
 * A filter for text that holds these parts exactly, in this order. Both engines match a pattern
 * faster than they find a position, but SQLite's `like` ignores case.
 */
export function contains(db, column, ...parts) {
  const [operator, anything, quote] = isPostgres(db)
    ? ['like', '%', (part) => part.replace(/[%_\\]/g, '\\$&')]
    : ['glob', '*', (part) => part.replace(/[*?[]/g, '[$&]')];
  const pattern = ['', ...parts.map(quote), ''].join(anything);
  return sql`${sql.ref(column)} ${sql.raw(operator)} ${pattern}`;
}

/**
 * Runs a `read(db)` that scans a whole index. PostgreSQL prices that as if on a spinning disk, and
 * would sooner read the table, whose wide rows take half as long again.
 */
export function byIndex(db, read) {
  if (!isPostgres(db)) return read(db);
  return db.transaction().execute(async (trx) => {
    await sql`set local random_page_cost = 1`.execute(trx);
    return read(trx);
  });
}
