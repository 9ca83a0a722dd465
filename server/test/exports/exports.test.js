import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { strFromU8, unzipSync } from 'fflate';
import { FIGURES } from '../../../rules/summary/figures.js';
import { makeAppointment } from '../support/appointments.js';
import { recordSession } from '../support/consulting.js';
import { onEachEngine } from '../support/engines.js';
import { everyPage } from '../support/everyPage.js';
import { exported, exportedRows } from '../support/exports.js';
import { imported, sample } from '../support/imports.js';
import { makeReport } from '../support/reports.js';
import { dayFromToday, planVisit } from '../support/visits.js';

const AWKWARD = ['=1+1', '+82 2 123', '@cook', '-5', '＝1', '=a\n"b", c', '새벽별 <국밥> & 🍜'];
const picked = (row, ...headers) => headers.map((header) => row[header]);
const sizeOf = async (actor, name, query) => (await exported(actor, `${name}/size`, query)).rows;

onEachEngine('exports', (server) => {
  test('a workbook has dates in the zone, scores as numbers and numbers as text', async () => {
    const premises = { bizRegNo: '0123456789', licenceNo: '00123', phone: '0212345678' };
    const g = await server.government({ premises });
    await makeReport(g, { at: '2026-02-28T15:30:00.000Z', general: 84.5 });
    const [row] = await exportedRows(g.officer, 'premises.xlsx');
    assert.deepEqual(
      picked(row, 'Registration number', 'Licence number', 'Phone', 'Latest total'),
      ['012-34-56789', '00123', '0212345678', 84.5],
    );
    const [report] = await exportedRows(g.officer, 'reports.xlsx', { language: 'ko' });
    assert.ok(Math.abs(report['제출 일시'] - new Date('2026-03-01T00:30Z')) < 5);
    assert.deepEqual(picked(report, '평가 종류', '판정', '총점'), ['자가평가', '지정 가능', 84.5]);
    const csv = await exported(g.officer, 'reports.csv', { language: 'ko' });
    assert.match(csv.toString(), /^\ufeff제출 일시,업소명,.*\r\n2026-03-01 00:30,Sample Kitchen,/);
  });

  test("a month's planned visits are those made and those still to make", async () => {
    const g = await server.government();
    await planVisit(g);
    const report = await makeReport(g, { type: 'followUp' });
    await planVisit(g);
    const month = dayFromToday(g).slice(0, 7);
    const rows = await exportedRows(g.officer, 'visits.csv', { month });
    assert.deepEqual(
      rows.map((row) => picked(row, 'Date of visit', 'Status', 'Report ID')),
      [
        [dayFromToday(g), 'Done', report.id],
        [dayFromToday(g), 'Planned', ''],
      ],
    );
    assert.equal(await sizeOf(g.officer, 'visits', { month }), 2);
    assert.equal(await sizeOf(g.officer, 'visits', { month: '2020-01' }), 0);
  });

  test('each list of the summary has a row for each thing that its figure counts', async () => {
    const g = await server.government();
    await g.addPremises({ name: 'Sample Diner' });
    await makeReport(g, { at: '2026-03-01T01:00:00.000Z', general: 95 });
    const basic = { B01: 'noncompliant' };
    await makeReport(g, { at: '2026-03-02T01:00:00.000Z', type: 'followUp', basic, general: 70 });
    const keys = {
      verdict: 'ineligible',
      band: 70,
      month: '2026-03',
      short: 'B01',
      overrated: 'B01',
    };
    const files = {};
    for (const figure of FIGURES) {
      const query = { figure, key: keys[figure] ?? '' };
      const { body } = await g.officer.get(`/api/summary/list?${new URLSearchParams(query)}`);
      files[figure] = await exportedRows(g.officer, 'summary.xlsx', query);
      assert.deepEqual(
        files[figure].map((row) => row.Premises),
        body.items.map(({ name }) => name),
      );
      assert.equal(await sizeOf(g.officer, 'summary', query), body.total);
    }
    assert.deepEqual(picked(files.higher[0], 'Operator’s total', 'Officer’s total'), [95, 70]);
    assert.deepEqual(picked(files.short[0], 'Verdict', 'Total'), ['Ineligible', 70]);
    assert.ok(files.raised.some((row) => row['Item code'] === 'B01' && row.Status === 'To fix'));
    assert.equal((await g.officer.get('/api/exports/summary.csv?figure=short')).status, 400);
  });

  test('what people typed stays text in both formats', async () => {
    const g = await server.government();
    for (const [at, text] of AWKWARD.entries()) {
      await recordSession(g, { findings: text, step: text, date: `2026-03-2${9 - at}` });
    }
    const inColumns = async (file) =>
      (await exportedRows(g.officer, file)).map((row) => picked(row, 'Findings')[0]);
    assert.deepEqual(await inColumns('consulting.xlsx'), AWKWARD);
    assert.deepEqual(await inColumns('consulting.csv'), [
      ...AWKWARD.slice(0, -1).map((text) => `'${text}`),
      AWKWARD.at(-1),
    ]);
    const parts = unzipSync(await exported(g.officer, 'consulting.xlsx'));
    assert.doesNotMatch(strFromU8(parts['xl/worksheets/sheet1.xml']), /<f[ >]/);
  });

  test('answers have a row for each item of their own checklist, and give the score', async () => {
    const g = await server.government();
    const extras = { B01: { note: 'Mould, "black"', correctBy: '2099-01-31' } };
    const first = await makeReport(g, { basic: { B01: 'noncompliant' }, extras, general: 71.5 });
    const items = g.template.items.filter(({ code }) => code !== 'B02');
    const template = (await g.lead.post('/api/admin/templates', { items })).body;
    const second = await makeReport(g, { template, type: 'followUp', general: 93, bonus: 3 });

    const rows = await exportedRows(g.officer, 'answers.csv');
    assert.equal(rows.length, 2 * items.length + 1);
    assert.equal(await sizeOf(g.officer, 'answers'), rows.length);
    for (const report of [first, second]) {
      const sum = (area) =>
        rows
          .filter((row) => row['Report ID'] === report.id && row.Area === area)
          .reduce((total, { Score }) => total + Number(Score), 0);
      assert.deepEqual([sum('General'), sum('Common')], [report.generalScore, report.bonusEarned]);
    }
    const b01 = rows.filter((row) => row['Item code'] === 'B01');
    assert.deepEqual(
      b01.map((row) => picked(row, 'Result', 'Note', 'Correct by')),
      [
        ['Compliant', '', ''],
        ['Non-compliant', 'Mould, "black"', '2099-01-31'],
      ],
    );
    const [correction] = await exportedRows(g.officer, 'corrections.csv', { state: 'closed' });
    assert.deepEqual(picked(correction, 'Item code', 'Finding', 'Status', 'Overdue'), [
      ...['B01', 'Mould, "black"', 'Verified', 'No'],
    ]);
    assert.equal(await sizeOf(g.officer, 'corrections', { state: 'current' }), 0);
  });

  test('a file holds what its list shows, in that order, through all pages', async () => {
    const g = await server.government();
    const names = Array.from({ length: 1100 }, (_, at) => `${['국밥', 'Inn'][at % 2]} ${at}`);
    await imported(g, ['Name', ...names].join('\n'), { encoding: 'utf-8' });
    await makeReport(g, { type: 'followUp' });
    const { id } = await makeReport(g, { general: 70 });
    const [row] = await server.db.selectFrom('reports').selectAll().where('id', '=', id).execute();
    const copies = Array.from({ length: 520 }, () => ({ ...row, id: randomUUID() }));
    await server.db.insertInto('reports').values(copies).execute();
    await makeAppointment(g, { startsAt: '2030-04-30T15:00:00.000Z' });
    const cases = [
      ['premises', {}, 'Name', 'name'],
      ['premises', { view: 'ineligible' }, 'Name', 'name'],
      ['premises', { q: '국밥', designation: 'none' }, 'Name', 'name'],
      ['reports', {}, 'Report ID', 'id'],
      ['reports', { type: 'self', verdict: 'ineligible' }, 'Report ID', 'id'],
      ['appointments', { month: '2030-05' }, 'Note from the officer', 'note'],
    ];
    for (const [name, filters, header, field] of cases) {
      const query = new URLSearchParams({ ...filters, limit: 500 });
      const listed = await everyPage(g.officer, `/api/${name}?${query}`);
      const rows = await exportedRows(g.officer, `${name}.csv`, filters);
      assert.notEqual(listed.length, 0, `${name}?${query}`);
      assert.deepEqual(
        rows.map((row) => row[header]),
        listed.map((record) => record[field]),
      );
      assert.equal(await sizeOf(g.officer, name, filters), listed.length);
    }
  });

  test('the filters of enrolments and of premises choose their records and corrections', async () => {
    const g = await server.government();
    const { premises } = await g.addPremises({ name: 'Quay Inn' });
    const thingsToDo = [
      { id: randomUUID(), text: 'Label the shelves', dueOn: '2026-03-09' },
      { id: randomUUID(), text: 'Buy bins' },
    ];
    await recordSession(g, { programme: 'organising', thingsToDo });
    const [record] = await exportedRows(g.officer, 'consulting.csv');
    assert.equal(record['Things to do'], 'Label the shelves (2026-03-09)\nBuy bins');
    await recordSession(g, { premises, final: true });
    const basic = { B01: 'correction' };
    await makeReport(g, { basic });
    await makeReport(g, { basic, type: 'followUp', premisesId: premises.id });
    const names = async (file, filters) =>
      (await exportedRows(g.officer, file, filters)).map((row) => row.Premises).sort();
    assert.deepEqual(await names('consulting.csv', { status: 'completed' }), ['Quay Inn']);
    assert.deepEqual(await names('consulting.csv', { programme: 'organising' }), [
      'Sample Kitchen',
    ]);
    assert.deepEqual(await names('corrections.csv'), ['Quay Inn', 'Sample Kitchen']);
    assert.deepEqual(await names('corrections.csv', { q: 'quay' }), ['Quay Inn']);
    assert.deepEqual(await names('corrections.csv', { premisesId: premises.id }), ['Quay Inn']);
  });

  test('a voided record is left out, and an operator who asks for it learns nothing', async () => {
    const g = await server.government();
    const report = await makeReport(g, { type: 'followUp', general: 61.5 });
    const session = await recordSession(g, { findings: 'Another kitchen' });
    await g.lead.post(`/api/reports/${report.id}/void`, { reason: 'Wrong door' });
    await g.lead.post(`/api/consulting-sessions/${session.id}/void`, { reason: 'Wrong door' });
    const voided = { voided: true };
    for (const name of ['reports', 'answers', 'consulting']) {
      assert.deepEqual(await exportedRows(g.officer, `${name}.csv`), []);
      assert.notEqual((await exportedRows(g.officer, `${name}.csv`, voided))[0].Voided, '');
      const own = await exported(g.operator, `${name}.csv`, voided);
      assert.doesNotMatch(own.toString(), /61\.5|Another kitchen|Wrong door|Field Officer|B01/);
    }
    assert.equal(await sizeOf(g.operator, 'answers', voided), 0);
  });

  test('the premises import again with nothing changed, in each language and format', async () => {
    const g = await server.government();
    await imported(g, sample('register.csv'));
    await imported(g, sample('designations.csv'), { designated: true });
    const names = [...AWKWARD, "'=quoted", 'None', 'Total', 'a_x0041_b'];
    for (const name of names) await g.addPremises({ name, phone: '+82 2 123 4567' });
    const lapsed = { name: 'Lapsed', designatedFrom: '2020-01-01', validUntil: '2022-01-01' };
    await g.addPremises(lapsed);
    const revoked = { designation: 'revoked', reason: 'Failed twice' };
    await g.lead.put(`/api/premises/${g.premises.id}/designation`, revoked);
    const { premises: old } = await g.addPremises({ name: 'Before the move' });
    await g.lead.patch(`/api/admin/premises/${old.id}`, { closedOn: '2026-01-05' });
    await g.addPremises({ name: 'After the move', bizRegNo: old.bizRegNo });
    const count = await sizeOf(g.lead, 'premises');

    for (const file of ['premises.csv', 'premises.xlsx']) {
      for (const language of ['en', 'ko']) {
        const bytes = await exported(g.lead, file, { language });
        assert.deepEqual(await imported(g, bytes), { unchanged: count }, `${file} ${language}`);
        const designated = await sizeOf(g.lead, 'premises', { designation: 'designated' });
        assert.deepEqual(await imported(g, bytes, { designated: true }), {
          unchanged: designated,
          skipped: count - designated,
        });
        const closed = await exported(g.lead, file, { language, closed: true });
        assert.deepEqual(await imported(g, closed), { skipped: 1 });
      }
    }
  });

  test('each file is in the log, and a refusal comes before any file', async () => {
    const g = await server.government();
    const other = await g.addPremises();
    const consultant = await g.addConsultant(g.premises);
    const statusOf = async (actor, path) => (await actor.get(`/api/exports/${path}`)).status;
    assert.equal(await statusOf(g.officer, 'reports.csv?from=yesterday'), 400);
    assert.equal(await statusOf(g.operator, 'answers.xlsx?voidRequested=true'), 403);
    assert.equal(await statusOf(consultant, 'premises.csv'), 403);
    assert.equal(
      await statusOf(g.operator, `corrections.csv?premisesId=${other.premises.id}`),
      404,
    );
    assert.equal((await exportedRows(g.operator, 'premises.csv')).length, 1);
    await exported(g.officer, 'answers.xlsx');
    const { items } = (await g.lead.get('/api/admin/security-log?kind=download')).body;
    assert.deepEqual(
      items.map(({ detail }) => detail),
      ['answers.xlsx', 'premises.csv'],
    );
  });
});
