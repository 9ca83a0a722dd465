import assert from 'node:assert/strict';
import {
  copyFileSync,
  existsSync,
  readdirSync,
  statSync,
  truncateSync,
  writeFileSync,
} from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { contentsOf } from '../support/contents.js';
import { WITHOUT_POSTGRES } from '../support/engines.js';
import { fillWithEveryRecord } from '../support/everyRecord.js';
import { createSite, succeed, testOnEachEngine } from '../support/processes.js';
import { makeReport } from '../support/reports.js';
import { assertSound } from '../support/soundness.js';

// A restore leaves its own mark, and an entry in the audit log.
async function recordsOf(db) {
  await db.deleteFrom('adminActs').where('act', '=', 'databaseRestored').execute();
  return contentsOf(db, { except: ['restores'] });
}

async function assertRefused(site, args, cause) {
  const { code, stderr } = await site.run(args);
  assert.equal(code, 1);
  assert.match(stderr, cause);
}

async function backedUp(t, engine, fill) {
  const site = await createSite(t, engine);
  const server = await site.open();
  const g = await server.government();
  await fill?.(g, server.db);
  const file = join(site.folder, 'nightly.backup');
  return { site, server, g, file, output: await succeed(site, 'backup', file) };
}

testOnEachEngine('every record and photo comes back the same', async (t, engine) => {
  const { server, g, file, output } = await backedUp(t, engine, async (government, db) => {
    const count = { userId: government.officer.user.id, day: '2026-01-01', kilobytes: 1 };
    await db.insertInto('dailyWrites').values(count).execute();
    await fillWithEveryRecord(government);
    for (let made = 0; made < 210; made += 1) await makeReport(government);
    await government.lead.post('/auth/login', { loginId: 'nobody', password: 'wrong' });
  });
  const original = await recordsOf(server.db);
  const emptyTables = Object.keys(original).filter((name) => original[name].length === 0);
  assert.deepEqual(emptyTables, [], 'the sample should have a row in every table');
  assert.match(output, /photos: (\d+) of \1/);
  assert.equal(statSync(file).mode & 0o777, 0o600);

  for (const target of ['SQLite', 'PostgreSQL']) {
    const skip = target === 'PostgreSQL' && WITHOUT_POSTGRES;
    await t.test(`restored into ${target}`, { skip }, async (subtest) => {
      const site = await createSite(subtest, target);
      assert.match(await succeed(site, 'restore', file, '--keep-sign-ins'), /reports: (\d+) of \1/);
      const restored = await site.open();
      assert.deepEqual(await recordsOf(restored.db), original);
      const { loginId, password } = g.operator;
      assert.equal(
        (await restored.anonymous.post('/auth/login', { loginId, password })).status,
        200,
      );
    });
  }
});

testOnEachEngine('a backup taken under load is of one moment', async (t, engine) => {
  const site = await createSite(t, engine);
  const g = await (await site.open()).government();
  const by = (await site.serve()).as(g.operator);
  let written = 0;
  const submit = () =>
    makeReport(g, { by, at: new Date(Date.UTC(2026, 0, 1, 0, written++)).toISOString() });
  await submit();
  const file = join(site.folder, 'busy.backup');
  let finished = false;
  const backup = succeed(site, 'backup', file).finally(() => (finished = true));
  while (!finished) await submit();
  await backup;

  const copy = await createSite(t, 'SQLite');
  await succeed(copy, 'restore', file);
  await assertSound((await copy.open()).db);
});

testOnEachEngine(
  'restore replaces data only when asked, and not under a server',
  async (t, engine) => {
    const { site, server, g, file } = await backedUp(t, engine, (government) =>
      makeReport(government),
    );
    const atBackup = await recordsOf(server.db);
    await makeReport(g);
    const later = await contentsOf(server.db);
    await assertRefused(site, ['restore', file], /already holds data/);
    await assertRefused(site, ['restore', file, '--overwrite'], /Stop the server/);
    assert.deepEqual(await contentsOf(server.db), later);
    await server.close();
    await succeed(site, 'restore', file, '--overwrite', '--keep-sign-ins');
    assert.deepEqual(await recordsOf((await site.open()).db), atBackup);
  },
);

test('backup overwrites nothing unasked, and restore takes only a whole backup', async (t) => {
  const { site, file } = await backedUp(t, 'SQLite');
  await assertRefused(site, ['backup', file], /exists/);
  await assertRefused(site, ['backup', site.file, '--overwrite'], /the database itself/);
  await succeed(site, 'backup', file, '--overwrite');
  assert.deepEqual(readdirSync(site.folder).sort(), ['data', 'nightly.backup']);

  const empty = await createSite(t, 'SQLite');
  const [cut, blank, text] = ['cut', 'blank', 'text'].map((name) => join(empty.folder, name));
  copyFileSync(file, cut);
  truncateSync(cut, statSync(file).size - 8192);
  writeFileSync(blank, '');
  writeFileSync(text, 'A shopping list');
  for (const bad of [cut, blank, text])
    await assertRefused(empty, ['restore', bad], /not a backup/);
  await assertRefused(empty, ['backup', 'new.backup'], /There is no database/);
  assert.equal(existsSync(empty.dataDir), false);
});
