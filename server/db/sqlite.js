import Database from 'better-sqlite3';
import { CompiledQuery, SqliteDialect, SqliteDriver, SqliteQueryCompiler } from 'kysely';
import { LRUCache } from 'lru-cache';
import { isOutOfRoom } from './engine.js';
import { withSideReads } from './sideReads.js';

const BUSY_TIMEOUT_MS = 10_000;
const SHARE_AGAIN_MS = 5000;

function connect(file, lockingMode) {
  const database = new Database(file, { timeout: BUSY_TIMEOUT_MS });
  try {
    database.pragma(`locking_mode = ${lockingMode}`);
    database.pragma('journal_mode = WAL');
    database.pragma('synchronous = FULL');
    database.pragma('foreign_keys = ON');
  } catch (error) {
    database.close();
    throw error;
  }
  const statements = new LRUCache({ max: 500, memoMethod: (text) => database.prepare(text) });
  return { database, statements };
}

// Sharing the database takes a file beside it. With no room for that, one process can still read.
function openFile(file) {
  try {
    return connect(file, 'normal');
  } catch (error) {
    if (!isOutOfRoom(error)) throw error;
    return { ...connect(file, 'exclusive'), shareAgainAt: Date.now() + SHARE_AGAIN_MS };
  }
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
  let open = openFile(file);
  function prepare(text) {
    if (Date.now() > open.shareAgainAt && !open.database.inTransaction) {
      open.database.close();
      open = openFile(file);
    }
    return open.statements.memo(text);
  }
  let side;
  function sideRead({ sql, parameters }) {
    const { database, shareAgainAt } = open;
    if (!database.inTransaction || database.memory || shareAgainAt) return null;
    side ??= connect(file, 'normal');
    return side.statements.memo(sql).all(parameters);
  }
  function close() {
    side?.database.close();
    open.database.close();
  }
  const config = { database: { prepare, close } };
  return Object.assign(new SqliteDialect(config), {
    createDriver: () =>
      withSideReads(new WriteLockingDriver(config, () => open.database.inTransaction), sideRead),
    createQueryCompiler: () => new LocklessCompiler(),
  });
}
