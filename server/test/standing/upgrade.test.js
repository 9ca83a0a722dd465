import assert from 'node:assert/strict';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { test } from 'node:test';
import { gunzipSync } from 'node:zlib';
import Database from 'better-sqlite3';
import { presentCorrections } from '../../corrections/present.js';
import { rebuildStandings } from '../../standing/store.js';
import { createSite } from '../support/processes.js';

const FORMAT_1 = gunzipSync(readFileSync(new URL('../fixtures/format-1.db.gz', import.meta.url)));

// The fixture has one correction, last found at 08:11:25.028. This is what version 1.0 would have
// stored had that finding arrived only after an earlier fix was verified.
const VERIFIED_FROM_A_DESK = `
  create temp table earlier as select * from corrections;
  update earlier set id = 'earlier', status = 'verified', revision = 6,
    fixedAt = '2027-01-06T08:11:25.000Z', closedAt = '2027-01-06T08:11:25.100Z';
  insert into corrections select * from earlier;
  update corrections set (reportId, reportType, byOfficer) =
    (select reportId, reportType, 0 from correctionEvents where revision = 5) where id != 'earlier';
  update correctionEvents set correctionId = 'earlier' where revision <= 4;
  insert into correctionEvents (correctionId, revision, kind, at, actorName, note, photoIds) values
    ('earlier', 5, 'fixed', '2027-01-06T08:11:25.000Z', 'Sample Kitchen', 'Done', '["sink"]'),
    ('earlier', 6, 'verified', '2027-01-06T08:11:25.100Z', 'Field Officer', 'Seen', '[]');`;

const HISTORIES = `select correctionId, status, kind, at, note, photoIds
  from correctionEvents join corrections on id = correctionId order by status, correctionEvents.revision`;

for (const [name, change] of [
  ['as it is', ''],
  ['with a finding that a verification did not know of', VERIFIED_FROM_A_DESK],
]) {
  test(`every correction, fix and photo of the first format is kept, ${name}`, async (t) => {
    const site = await createSite(t, 'SQLite');
    mkdirSync(site.dataDir);
    writeFileSync(site.file, FORMAT_1);
    const old = new Database(site.file).exec(change);
    const before = old.prepare(HISTORIES).raw().all();
    old.close();

    const { db } = await site.open();
    const rows = await db.selectFrom('corrections').selectAll().orderBy('status').execute();
    const after = (await presentCorrections(db, rows)).flatMap(({ id, status, history }) =>
      history.map(({ kind, at, note, photoIds }) => [
        id,
        status,
        kind,
        at,
        note,
        JSON.stringify(photoIds),
      ]),
    );
    assert.deepEqual(after, before);
    assert.equal((await rebuildStandings(db)).changed, 0);
  });
}

// Copies of one of the fixture's records: a finished round, and the start of another.
const TWO_ROUNDS = `
  create temp table sample as select * from consultingSessions limit 1;
  ${[
    ['a', '2025-11-03', 0],
    ['b', '2026-01-12', 1],
    ['c', '2026-05-04', 0],
  ]
    .map(
      ([id, date, final]) => `
        update sample set id = '${id}', date = '${date}', final = ${final}, programme = 'foodPoisoning';
        insert into consultingSessions select * from sample;`,
    )
    .join('')}`;

test('the consulting records of the first format get an enrolment for each round', async (t) => {
  const site = await createSite(t, 'SQLite');
  mkdirSync(site.dataDir);
  writeFileSync(site.file, FORMAT_1);
  new Database(site.file).exec(TWO_ROUNDS).close();

  const { db } = await site.open();
  const rounds = await db
    .selectFrom('enrolments')
    .select(['year', 'status', 'visitCount', 'endedOn'])
    .where('programme', '=', 'foodPoisoning')
    .orderBy('year')
    .execute();
  assert.deepEqual(rounds, [
    { year: 2025, status: 'completed', visitCount: 2, endedOn: '2026-01-12' },
    { year: 2026, status: 'enrolled', visitCount: 1, endedOn: null },
  ]);
  const records = db.selectFrom('consultingSessions').select('id');
  assert.deepEqual(await records.where('enrolmentId', 'is', null).execute(), []);
});
