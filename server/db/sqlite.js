import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';

const BUSY_TIMEOUT_MS = 10_000;

function openFile(file) {
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  database.pragma('journal_mode = WAL');
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  return database;
}

class WriteLockingDriver extends SqliteDriver {
  #isInTransaction;

  constructor(config, isInTransaction) {
    super(config);
    this.#isInTransaction = isInTransaction;
  }

  // A transaction that takes the write lock late fails, without waiting, if another process wrote.
  async beginTransaction(connection, { accessMode }) {
    const begin = accessMode === 'read only' ? 'begin' : 'begin immediate';
    await connection.executeQuery(CompiledQuery.raw(begin));
  }

  // SQLite rolls back by itself when the disk is full; a second rollback would hide that cause.
  async rollbackTransaction(connection) {
    if (this.#isInTransaction()) await super.rollbackTransaction(connection);
  }
}

// A transaction here holds the whole database, so `forUpdate()` and its kin have nothing to add.
class LocklessCompiler extends SqliteQueryCompiler {
  visitSelectModifier(node) {
    if (!node.modifier?.startsWith('For')) super.visitSelectModifier(node);
  }
}

export function sqliteDialect(file) {
  const database = openFile(file);
  const statements = new LRUCache({ max: 500, memoMethod: (text) => database.prepare(text) });
  const config = {
    database: { prepare: (text) => statements.memo(text), close: () => database.close() },
  };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () => new WriteLockingDriver(config, () => database.inTransaction),
    createQueryCompiler: () => new LocklessCompiler(),
  });
}
