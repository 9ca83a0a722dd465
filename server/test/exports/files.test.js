import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import readSheets from 'read-excel-file/node';
import { WORDS } from '../../../rules/exports/words.js';
import { number, text } from '../../exports/columns.js';
import csvFile from '../../exports/csv.js';
import workbookFile from '../../exports/workbook.js';

const sheet = { name: 'Answers', language: 'en', columns: [number('score'), text('note')] };
const rowsFrom = (...scores) => scores.map((score) => [[score], ['x']]);

test('a full sheet is followed by another, under the same header', async () => {
  const sheets = await readSheets(await buffer(workbookFile(sheet, [rowsFrom(1, 2, 3, 4, 5)], 3)));
  assert.deepEqual(
    sheets.map(({ data }) => data.map(([first]) => first)),
    [
      ['Score', 1, 2],
      ['Score', 3, 4],
      ['Score', 5],
    ],
  );
});

for (const write of [csvFile, workbookFile]) {
  test(`${write.name} fails, and does not end, when its rows do`, async () => {
    async function* failing() {
      yield rowsFrom(1);
      throw new Error('The database has gone');
    }
    await assert.rejects(buffer(write(sheet, failing())), /The database has gone/);
  });

  test(`${write.name} gives bytes before its rows end, and lets go of them when it is left`, async () => {
    const { promise: isLeft, resolve } = withResolvers();
    async function* endless() {
      try {
        for (;;) yield rowsFrom(...Array.from({ length: 500 }, Math.random));
      } finally {
        resolve();
      }
    }
    let size = 0;
    for await (const chunk of write(sheet, endless())) if ((size += chunk.length) > 50_000) break;
    await isLeft;
  });
}

function withResolvers() {
  let resolve;
  return { promise: new Promise((done) => (resolve = done)), resolve };
}

test("an export's words are the app's", () => {
  const common = ['area', 'verdict', 'assessmentType', 'programme', 'consultingStatus'];
  const shared = [
    ...[...common, 'appointmentStatus'].map((group) => [group, 'common', group]),
    ['result', 'common', 'basicVerdict'],
    ['correctionStatus', 'corrections', 'status'],
    ['step', 'consulting', 'steps'],
    ['table', 'exports', 'names'],
  ];
  for (const [group, namespace, key] of shared) {
    ['en', 'ko'].forEach((language, at) => {
      const file = new URL(`../../../src/locales/${language}/${namespace}.json`, import.meta.url);
      for (const [value, word] of Object.entries(JSON.parse(readFileSync(file))[key])) {
        assert.equal(WORDS[group][value]?.[at], word);
      }
    });
  }
});
