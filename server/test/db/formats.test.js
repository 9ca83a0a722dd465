import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { marksLost } from '../../../rules/reports/marksLost.js';
import { loadTemplate } from '../../checklists/templates.js';
import { createSite, testOnEachEngine } from '../support/processes.js';
import { openServer } from '../support/server.js';

const fixture = (name) =>
  gunzipSync(readFileSync(new URL(`../fixtures/${name}.gz`, import.meta.url)));

/** `now` without the fields that were added since `then`. */
function cutDownTo(then, now) {
  if (!then || !now || typeof then !== 'object') return now;
  if (Array.isArray(now)) return now.map((item, index) => cutDownTo(then[index], item));
  return Object.fromEntries(Object.keys(then).map((key) => [key, cutDownTo(then[key], now[key])]));
}

// A finding with no note gave the bare standard, and now says that it was not met.
const withUnmetSaid = (key, item) =>
  item?.standard && item.violationText === item.standard
    ? { ...item, violationText: `Standard not met: ${item.standard}` }
    : item;

async function columnsOf(db) {
  const tables = await db.introspection.getTables();
  return tables
    .flatMap(({ name, columns }) => columns.map((column) => `${name}.${column.name}`))
    .sort();
}

/** Opens a fixture in place on SQLite, and restores it as a backup into PostgreSQL. */
async function openFormat(t, engine, format) {
  const site = await createSite(t, engine);
  if (engine === 'SQLite') {
    mkdirSync(site.dataDir);
    writeFileSync(site.file, fixture(`${format}.db`));
  } else {
    writeFileSync(join(site.folder, 'old.db'), fixture(`${format}.db`));
    assert.equal((await site.run(['restore', 'old.db'])).stderr, '');
  }
  const server = await site.open();
  const fresh = await openServer();
  t.after(fresh.close);
  const advice = 'A migration was edited. Add a new one instead.';
  assert.deepEqual(await columnsOf(server.db), await columnsOf(fresh.db), advice);
  return server;
}

async function expectSameAnswers(t, anonymous, { madeAt, answers }) {
  t.mock.timers.enable({ apis: ['Date'], now: madeAt });
  for (const { loginId, password, url, body } of answers) {
    const { accessToken } = (await anonymous.post('/auth/login', { loginId, password })).body;
    const reply = await anonymous.get(url, undefined, { authorization: `Bearer ${accessToken}` });
    assert.deepEqual(cutDownTo(body, JSON.parse(JSON.stringify(reply.body))), body, url);
  }
}

testOnEachEngine('a database of format 1 opens whole', async (t, engine) => {
  const { db, anonymous } = await openFormat(t, engine, 'format-1');

  const failed = await db
    .selectFrom('premises')
    .selectAll()
    .where('officerEligible', '=', 0)
    .executeTakeFirstOrThrow();
  assert.deepEqual(
    [failed.officerType, failed.failedFollowUpAt],
    ['followUp', failed.officerSubmittedAt],
  );

  // Its designations were entered with the premises, and so given a term that nobody had typed.
  const terms = await db.selectFrom('designationActs').select(['act', 'termAssumed']).execute();
  assert.ok(terms.some(({ act }) => act === 'register'));
  assert.ok(terms.every(({ act, termAssumed }) => act !== 'register' || termAssumed === 1));

  // The summary counts findings from a column that its reports did not have.
  const reports = await db.selectFrom('reports').selectAll().execute();
  assert.ok(reports.some((report) => /[^0]/.test(report.marksLost)));
  for (const report of reports) {
    const { items } = await loadTemplate(db, report.localGovId, report.templateVersion);
    assert.equal(report.marksLost, marksLost(items, JSON.parse(report.answers)));
  }

  await expectSameAnswers(t, anonymous, JSON.parse(fixture('format-1.json'), withUnmetSaid));
});

testOnEachEngine('a database of format 2 opens whole', async (t, engine) => {
  const { anonymous } = await openFormat(t, engine, 'format-2');
  await expectSameAnswers(t, anonymous, JSON.parse(fixture('format-2.json')));
});
