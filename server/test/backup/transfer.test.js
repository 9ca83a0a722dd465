import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sql } from 'kysely';
import { checkingKeysLast } from '../../backup/foreignKeys.js';
import { describeTables } from '../../backup/tables.js';
import { copyTables } from '../../backup/transfer.js';
import { contentsOf } from '../support/contents.js';
import { onEachEngine } from '../support/engines.js';
import { openServer } from '../support/server.js';

onEachEngine('copying tables', (server) => {
  test('copes with a cycle of foreign keys, and still refuses a broken one', async (t) => {
    const { db: from, government, close } = await openServer();
    t.after(close);
    const { lead } = await government();
    for (const db of [from, server.db]) {
      await sql`alter table governments add column head text references users (id)`.execute(db);
    }
    const setHead = (db, head) => db.updateTable('governments').set({ head }).execute();
    const tables = await describeTables(from);
    const transfer = () => checkingKeysLast(server.db, (to) => copyTables({ from, to, tables }));

    await setHead(from, lead.user.id);
    await transfer();
    const whole = await contentsOf(from);
    assert.deepEqual(await contentsOf(server.db), whole);

    await sql`pragma foreign_keys = off`.execute(from);
    await setHead(from, 'nobody');
    await assert.rejects(transfer(), /governments/);
    assert.deepEqual(await contentsOf(server.db), whole);
    await assert.rejects(setHead(server.db, 'nobody'), /foreign key/i);
  });
});
