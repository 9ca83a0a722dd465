import assert from 'node:assert/strict';
import { test } from 'node:test';
import { stringify } from 'csv-stringify/sync';
import { zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { readSheet } from 'read-excel-file/node';
import writeWorkbook from 'write-excel-file/node';
import { PROFILE_FIELDS } from '../../../rules/imports/changes.js';
import { headerOf } from '../../../rules/imports/columns.js';
import { IMPORT_ROW_LIMIT } from '../../../rules/imports/limits.js';
import { LANGUAGES } from '../../../rules/vocabulary.js';
import { runImport } from '../../imports/run.js';
import { onEachEngine } from '../support/engines.js';
import { IMPORT_PATH, imported, listed, named, sample, sendFile } from '../support/imports.js';

const SOUP = '새벽별 국밥 (한양대점)';
const AS_LIST = { designated: true };

onEachEngine('importing premises', (server) => {
  async function withRegister() {
    const g = await server.government();
    assert.deepEqual(await imported(g, sample('register.csv')), { created: 8, skipped: 2 });
    return g;
  }

  test('a preview stores nothing, and says how the file was read', async () => {
    const g = await server.government();
    const { body } = await sendFile(g, sample('register.csv'), { dryRun: true });
    assert.deepEqual([body.created, body.skipped, body.file.encoding], [8, 2, 'EUC-KR']);
    assert.equal(body.file.headers[body.file.columns.licenceNo], '관리번호');
    assert.equal(body.firstRows[2].name, '똠얌 한그릇');
    assert.equal((await listed(g)).length, 1);
  });

  test('a register is stored with an account each, and changes nothing a second time', async () => {
    const g = await withRegister();
    const before = await listed(g);
    assert.equal(before.filter(({ name }) => name === '장터 분식').length, 2);
    const tomYum = await named(g, '똠얌 한그릇');
    assert.deepEqual([tomYum.neighbourhood, tomYum.bizRegNo], ['나루동2가', null]);
    assert.equal((await named(g, '옛길 칼국수')).address, '가람시 한빛구 솔밭동 106-2');
    assert.ok(await named(g, '=맛='));
    const accounts = await g.lead.get('/api/admin/users?role=operator');
    assert.equal(accounts.body.items.length, 9);

    assert.deepEqual(await imported(g, sample('register.csv')), { unchanged: 8, skipped: 2 });
    assert.deepEqual(await listed(g), before);
  });

  test('next month’s register updates, adds and closes, and the old one reopens nothing', async () => {
    const g = await withRegister();
    const next = sample('register-next-month.csv');
    const { closings } = (await sendFile(g, next, { dryRun: true })).body;
    assert.deepEqual(
      closings.map(({ name }) => name),
      ['"바다" 횟집'],
    );
    const counts = { created: 1, updated: 1, unchanged: 5, closed: 1, skipped: 2 };
    assert.deepEqual(await imported(g, next), counts);
    assert.equal((await named(g, '달빛치킨(왕십리점)')).phone, '02-000-0102');
    assert.ok(await named(g, '옛길 칼국수'));
    const [renamed] = await listed(g, { q: '순대국' });
    const accounts = await g.lead.get(`/api/admin/users?premisesId=${renamed.id}`);
    assert.equal(accounts.body.items[0].displayName, '새벽별 순대국 (한양대점)');

    await imported(g, sample('register.csv'));
    const closed = await listed(g, { closed: true });
    assert.deepEqual(
      closed.map(({ closedOn }) => closedOn),
      ['2026-12-20'],
    );
  });

  for (const [file, more] of [
    ['designations.csv', {}],
    ['designations.xlsx', { skipped: 1 }],
  ]) {
    test(`${file} designates from its latest dates, and renames nothing`, async () => {
      const g = await withRegister();
      assert.deepEqual(await imported(g, sample(file), AS_LIST), {
        created: 1,
        updated: 2,
        ...more,
      });
      const terms = (await listed(g, { designation: 'designated' }))
        .filter(({ licenceNo }) => licenceNo)
        .map(({ name, designatedFrom, validUntil }) => [name, designatedFrom, validUntil]);
      assert.deepEqual(terms.sort(), [
        ['느티나무 보리밥', '2023-12-11', null],
        ['똠얌 한그릇', '2025-12-01', null],
        [SOUP, '2024-12-10', null],
      ]);
      assert.deepEqual(await imported(g, sample(file), AS_LIST), { unchanged: 3, ...more });
    });
  }

  test('a list can leave unknown premises out, and undoes no revocation', async () => {
    const g = await withRegister();
    const known = { ...AS_LIST, create: false };
    const list = sample('designations.csv');
    assert.deepEqual(await imported(g, list, known), { updated: 2, skipped: 1 });
    const { id, designationNo } = await named(g, SOUP);
    assert.equal(designationNo, '0001');
    await g.officer.put(`/api/premises/${id}/designation`, {
      designation: 'revoked',
      reason: 'Pests',
    });
    assert.deepEqual(await imported(g, list, known), { unchanged: 2, skipped: 1 });
    assert.equal((await named(g, SOUP)).designation, 'revoked');
  });

  test('a licence follows a handover, without the old owner’s designation', async () => {
    const g = await withRegister();
    const { id } = await named(g, SOUP);
    await g.lead.post(`/api/admin/premises/${id}/handover`, { bizRegNo: '5555555555' });
    await imported(g, sample('designations.csv'), AS_LIST);
    await imported(g, sample('register-next-month.csv'));
    const [successor] = await listed(g, { q: '5555555555' });
    assert.deepEqual([successor.name, successor.designation], ['새벽별 순대국 (한양대점)', 'none']);
    assert.ok(await named(g, SOUP, { closed: true }));
  });

  test('problem rows are named, and can be downloaded, mended and imported', async () => {
    const g = await server.government();
    const file = sample('typed-by-hand.csv');
    const problems = ['4 Registration number', '5 Name'];
    assert.deepEqual(await imported(g, file), { created: 3, problems });
    const rows = await readSheet((await sendFile(g, file, {}, `${IMPORT_PATH}/problems`)).body);
    assert.deepEqual(
      rows.map((cells) => cells[0]),
      ['Name', 'Short Number Grill', null],
    );
    assert.match(rows[1].at(-1), /10 digits/);
    [rows[1][1], rows[2][0]] = ['000-11-00003', 'Named Now'];
    assert.deepEqual(await imported(g, await writeWorkbook(rows).toBuffer()), { created: 2 });
  });

  test('the lead can choose the encoding, and the columns', async () => {
    const g = await server.government();
    const file = iconv.encode('가게,곳,행정동\n똠,솔밭로 1 (솔밭동),솔밭제1동\n', 'cp949');
    const refused = await sendFile(g, file, { encoding: 'cp949' });
    assert.deepEqual([refused.status, refused.body.file.headers[0]], [400, '가게']);
    await imported(g, file, { encoding: 'cp949', columns: 'name:0,address:1,neighbourhood:2' });
    assert.equal((await named(g, '똠')).neighbourhood, '솔밭제1동');
  });

  test('a table of the stored premises imports with nothing changed, guarded or not', async () => {
    const g = await withRegister();
    for (const name of ['=1+1', '@cook', "'=quoted", 'Two  spaces']) {
      await g.addPremises({ name, phone: '+82 2 000', address: '솔밭로 1\n(솔밭동) ' });
    }
    const all = await listed(g);
    const body = all.map((premises) => PROFILE_FIELDS.map((field) => premises[field]));
    for (const language of LANGUAGES) {
      const table = [PROFILE_FIELDS.map((field) => headerOf(field, language)), ...body];
      const csv = stringify(table, { bom: true, escape_formulas: true });
      for (const file of [csv, await writeWorkbook(table).toBuffer()]) {
        assert.deepEqual(await imported(g, file), { unchanged: all.length });
      }
    }
  });

  test('a file of many chunks loses and garbles no row', async () => {
    const g = await server.government();
    const rows = Array.from({ length: 4000 }, (_, at) => [
      `똠얌, "${at}"호점`,
      `L-${at}`,
      '똠'.repeat(at % 60),
    ]);
    const text = stringify([['업소명', '관리번호', '비고'], ...rows], {
      quoted: true,
      record_delimiter: 'windows',
    });
    const file = iconv.encode(text, 'cp949');
    assert.deepEqual(await imported(g, file, { encoding: 'cp949' }), { created: rows.length });
    assert.deepEqual(await imported(g, file, { encoding: 'cp949' }), { unchanged: rows.length });
  });

  test('an import is planned again if a premises changes before it is stored', async () => {
    const g = await withRegister();
    const { id, phone } = await named(g, SOUP);
    const edit = server.db.updateTable('premises').set({ phone: '1' }).where('id', '=', id);
    let attempts = 0;
    async function execute(work) {
      attempts += 1;
      if (attempts === 1) await edit.execute();
      return server.db.transaction().execute(work);
    }
    const db = {
      selectFrom: (table) => server.db.selectFrom(table),
      transaction: () => ({ execute }),
    };
    const user = { ...g.lead.user, government: { timeZone: 'Asia/Seoul' } };
    const { reply } = await runImport(
      db,
      { user, query: {}, body: sample('register.csv') },
      () => {},
    );
    assert.deepEqual([attempts, reply.updated, (await named(g, SOUP)).phone], [2, 1, phone]);
  });

  test('two imports of one file at once store it once', async () => {
    const g = await server.government();
    await Promise.all([1, 2].map(() => imported(g, sample('register.csv'))));
    assert.equal((await listed(g)).length, 9);
  });

  test('the blank workbook’s columns are all recognised', async () => {
    const g = await server.government();
    const blank = await g.lead.get(`${IMPORT_PATH}/blank?language=ko&designated=true`);
    const { file } = (await sendFile(g, blank.body, AS_LIST)).body;
    assert.equal(Object.keys(file.columns).length, file.headers.length);
  });

  test('a file that cannot be read, or is too large, is refused with its cause', async () => {
    const g = await server.government();
    const files = {
      emptyFile: '',
      brokenQuotes: 'Name,Address\n"Open,1 Quay\nShut,2 Quay\n',
      unreadableFile: sample('designations.xlsx').subarray(0, 900),
      tooManyRows: `Name\n${'A\n'.repeat(IMPORT_ROW_LIMIT + 100)}`,
      workbookTooLarge: zipSync({ 'sheet.xml': new Uint8Array(70 * 1024 * 1024) }, { level: 1 }),
    };
    for (const [code, file] of Object.entries(files)) {
      assert.equal((await sendFile(g, file)).body.error, code);
    }
    assert.equal((await listed(g)).length, 1);
  });
});
