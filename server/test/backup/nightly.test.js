import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, readdirSync, watch, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { sql } from 'kysely';
import { takeNightlyBackup } from '../../backup/nightly.js';
import { readSettings } from '../../settings.js';
import { CLI, createSite, succeed } from '../support/processes.js';

async function setUp(t) {
  const site = await createSite(t, 'SQLite');
  const { db, government } = await site.open();
  const { lead } = await government();
  const settings = readSettings({ DATA_DIR: site.dataDir });
  return {
    ...{ site, db, folder: settings.backupDir },
    status: async () => (await lead.get('/api/admin/server')).body,
    lookAt: (time, more) => takeNightlyBackup(db, settings, { now: Date.parse(time), ...more }),
    kept: () => readdirSync(settings.backupDir).sort(),
  };
}

test("one backup is taken for each night, by the government's clock, and three are kept", async (t) => {
  const { folder, status, lookAt, kept } = await setUp(t);
  await lookAt('2027-03-02T02:59:00+09:00');
  const first = (await status()).lastBackupAt;
  await lookAt('2027-03-01T23:00:00+09:00');
  assert.deepEqual([kept(), (await status()).lastBackupAt], [['nightly-2027-03-01.db'], first]);

  writeFileSync(join(folder, 'before-upgrade.db'), '');
  mkdirSync(join(folder, 'nightly-2027-03-02.db.partial-abc'));
  for (const day of [2, 3, 4]) await lookAt(`2027-03-0${day}T03:00:00+09:00`);
  const nights = [2, 3, 4].map((day) => `nightly-2027-03-0${day}.db`);
  assert.deepEqual(kept(), ['before-upgrade.db', ...nights]);
  await succeed(await createSite(t, 'SQLite'), 'restore', join(folder, nights[2]));
});

test('old backups give way when room is short, but never the newest', async (t) => {
  const { lookAt, kept } = await setUp(t);
  for (const day of [1, 2]) await lookAt(`2027-03-0${day}T12:00:00+09:00`);
  await lookAt('2027-03-03T12:00:00+09:00', { free: () => (kept().length < 2 ? Infinity : 0) });
  assert.deepEqual(kept(), ['nightly-2027-03-02.db', 'nightly-2027-03-03.db']);
  await assert.rejects(lookAt('2027-03-04T12:00:00+09:00', { free: () => 0 }), /too little room/);
  assert.deepEqual(kept(), ['nightly-2027-03-03.db']);
});

test('the lead officer is warned once there has been no backup for a day and a half', async (t) => {
  const { db, status, lookAt } = await setUp(t);
  const twoDaysAgo = new Date(Date.now() - 48 * 3_600_000).toISOString();
  assert.equal((await status()).backupIsOld, false);
  await db.updateTable('governments').set({ createdAt: twoDaysAgo }).execute();
  assert.equal((await status()).backupIsOld, true);
  await lookAt(twoDaysAgo);
  assert.equal((await status()).backupIsOld, false);
  await db.updateTable('backups').set({ takenAt: twoDaysAgo }).execute();
  assert.equal((await status()).backupIsOld, true);
});

test('a backup that is interrupted, or runs out of room, leaves nothing behind', async (t) => {
  const { site, db } = await setUp(t);
  await sql`with recursive rows(n) as (select 1 union all select n + 1 from rows limit 40000)
    insert into secrets select n, hex(randomblob(100)) from rows`.execute(db);
  const env = { PATH: process.env.PATH, DATA_DIR: site.dataDir };
  const command = [...CLI, 'backup', join(site.folder, 'cut.db')];

  const watcher = watch(site.folder);
  const interrupted = spawn(command[0], command.slice(1), { env });
  await once(watcher, 'change');
  watcher.close();
  interrupted.kill('SIGINT');
  assert.deepEqual(await once(interrupted, 'close'), [null, 'SIGINT']);

  const cramped = spawn('sh', ['-c', 'ulimit -f 2000; exec "$@"', 'sh', ...command], { env });
  assert.deepEqual(await once(cramped, 'close'), [1, null]);
  assert.deepEqual(readdirSync(site.folder), ['data']);
});
