import assert from 'node:assert/strict';
import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { openDatabase } from '../../db/open.js';

test('on SQLite, a read gets past a long transaction and sees none of it, and a write waits', async (t) => {
  const folder = mkdtempSync(join(tmpdir(), 'side-reads-'));
  t.after(() => rmSync(folder, { recursive: true }));
  const db = await openDatabase({ file: join(folder, 'test.db') });
  const add = (to, name) => to.insertInto('secrets').values({ name, value: '' }).execute();
  const names = async () =>
    (await db.selectFrom('secrets').select('name').execute()).map(({ name }) => name);

  let waiting;
  const undone = db.transaction().execute(async (trx) => {
    await add(trx, 'undone');
    waiting = add(db, 'later');
    assert.deepEqual(await names(), []);
    throw new Error('given up');
  });
  await assert.rejects(undone, /given up/);
  await waiting;
  assert.deepEqual(await names(), ['later']);
  await db.destroy();
  assert.deepEqual(readdirSync(folder), ['test.db']);
});
