import assert from 'node:assert/strict';
import { test } from 'node:test';
import { tidyCell } from '../../imports/cells.js';
import { readDay } from '../../imports/days.js';
import { columnLetters, headerOf, IMPORT_FIELDS, recogniseColumns } from '../../imports/columns.js';
import { readRow } from '../../imports/rows.js';
import { neighbourhoodOf } from '../../premises/neighbourhood.js';
import { LANGUAGES } from '../../vocabulary.js';

const rowOf = (cells, designated = false) => {
  const columns = Object.fromEntries(Object.keys(cells).map((field, index) => [field, index]));
  return readRow(Object.values(cells), 2, { columns, designated, today: '2027-01-11' });
};

test('a date is read however an office spells it, unless it could be two', () => {
  const spellings = [
    ...['20211213', '2021-12-13', '2021. 12. 13.', '2021/12/13', '2021년 12월 13일', '44543'],
    ...['2021-12-13 00:00:00', '2021-12-13T09:00:00Z', '2021.12.13.(월)', '２０２１１２１３'],
    ...[
      '13/12/2021',
      '12/13/2021',
      '13 Dec 2021',
      'December 13, 2021',
      '13-Dec-2021',
      '20,211,213',
    ],
  ];
  for (const text of spellings) assert.deepEqual(readDay(text), { day: '2021-12-13' }, text);
  assert.deepEqual(readDay('01/02/2024'), { problem: 'ambiguousDate' });
  for (const text of ['2021-02-30', '2021', '21-12-13', 'soon', '13 Abc 2021']) {
    assert.deepEqual(readDay(text), { problem: 'invalidDate' }, text);
  }
});

test('the neighbourhood is the 동, 읍 or 면 of an address, and never a building', () => {
  const addresses = {
    '가람시 한빛구 솔밭로 12 (솔밭동)': '솔밭동',
    '가람시 한빛구 나루길 3, 101동 2층 (나루동2가, 나루빌딩)': '나루동2가',
    '가람시 한빛구 나루길 3, 상가동 1층(일부) (을지로3가)': '을지로3가',
    '가람시 한빛구 솔밭동  101번지 2호': '솔밭동',
    '가람시 한빛구 솔밭동101-2': '솔밭동',
    '가람시 한빛구 솔밭동 산 12 (가동)': '솔밭동',
    '가람군 들녘면 들녘로 5, 나동': '들녘면',
    '가람군 강변읍 샛강리 12-3 (관리동)': '강변읍',
    '가람시 한빛구 명동 3': '명동',
    '가람시 한빛구 솔밭동길 7 (101동)': null,
    '가람시 한빛구 솔밭로 12, 햇살동 3층': null,
    '5 Quay Street': null,
  };
  for (const [address, name] of Object.entries(addresses)) {
    assert.equal(neighbourhoodOf(address), name, address);
  }
});

test('each header that the product writes is recognised again', () => {
  for (const language of LANGUAGES) {
    const headers = IMPORT_FIELDS.map((field) => headerOf(field, language));
    assert.deepEqual(Object.keys(recogniseColumns(headers)), IMPORT_FIELDS);
  }
  assert.deepEqual([0, 25, 26, 38].map(columnLetters), ['A', 'Z', 'AA', 'AM']);
});

test('인허가번호 is the licence only where a file has no other, and 행정동 is not taken', () => {
  assert.deepEqual(recogniseColumns(['인허가번호', '허가(신고)번호', '행정동명']), {
    licenceNo: 1,
  });
  assert.deepEqual(recogniseColumns(['인허가번호', '전통업소지정번호']), { licenceNo: 0 });
});

test('a guard against formulas comes off, and a name’s own apostrophe stays', () => {
  const cells = ["'=1+1", "'+82 2", '\t@cook', '="0012"', "'Tis Pie", ' a \n b '];
  assert.deepEqual(cells.map(tidyCell), ['=1+1', '+82 2', '@cook', '0012', "'Tis Pie", 'a b']);
});

test('a number that Excel rounded is a problem, and a dash or a total is nothing', () => {
  const [problem] = rowOf({ name: 'A', licenceNo: '2.019E+10' }).problems;
  assert.equal(problem.code, 'roundedNumber');
  assert.deepEqual(rowOf({ name: 'A', licenceNo: '-', bizRegNo: 'N/A' }).values, { name: 'A' });
  assert.equal(rowOf({ name: '합 계', address: '' }), null);
});

test('a row that says it trades is open, even with a closing date', () => {
  assert.equal(rowOf({ name: 'A', status: '영업/정상', closedOn: '20200101' }).closed, false);
  assert.equal(rowOf({ name: 'A', status: '휴업' }).closed, false);
  assert.equal(rowOf({ name: 'A', closedOn: '20200101' }).closed, true);
  assert.equal(rowOf({ name: 'A', status: 'Closed' }).closed, true);
});

test('a row designates from its latest date, unless it was revoked since', () => {
  const termOf = (cells) => rowOf({ name: 'A', designatedFrom: '20190101', ...cells }, true).term;
  assert.deepEqual(termOf({ redesignatedOn: '20230101', revokedOn: '20210101' }), {
    designatedFrom: '2023-01-01',
    validUntil: null,
    designationNo: null,
  });
  assert.equal(termOf({ revokedOn: '20210101' }), null);
  assert.equal(termOf({ designation: 'Not designated' }), null);
});
