import assert from 'node:assert/strict';
import { test } from 'node:test';
import { assemble, disassemble } from 'es-hangul';
import fc from 'fast-check';
import { bestMatches, searchFor } from '../../premises/search.js';
import { searchKeyOf } from '../../premises/searchKey.js';

/** A search over these premises or names, which gives the names found. */
function searchOver(...profiles) {
  const list = profiles
    .map((one) => (one.name ? one : { name: one }))
    .map((profile) => ({ ...profile, searchKey: searchKeyOf(profile) }))
    .sort((one, other) => (one.searchKey < other.searchKey ? -1 : 1));
  return (typed) => bestMatches(list, searchFor(typed)).map(({ name }) => name);
}

const CHICKEN = {
  name: '달빛치킨(왕십리점)',
  address: '가람구 물레방아길 12-3, 1층',
  neighbourhood: '나루동',
  phone: '02-000-4821',
  licenceNo: '3990000-101-2021-00077',
  bizRegNo: '1234567890',
};

const WAYS_TO_TYPE = {
  [CHICKEN.name]: [
    ...['달빛 왕십리', '왕십리 달빛', '달빛치킨왕십리점', '달빛치킨 (왕십리점)', '달빛 / 왕십리'],
    ...['ㄷㅂㅊㅋ', 'ㄷㅂ 왕십리', '달빛'.normalize('NFD'), '달빛\u3000치킨', '달빛ㅊㆍ'],
    ...[
      '물레방아길',
      '물레방아길 12-3',
      '나루동 치킨',
      '달빛 ㅁ',
      '4821',
      '000-4821',
      '02 000 4821',
    ],
    ...['2021-00077', '3990000-101-2021-00077', '123-45-67890', '１２３–４５', '123.45'],
  ],
  '새벽별 국밥 (한양대점)': [
    '새벽별국밥 한양대점',
    'ㅅㅂㅂ',
    'ㅅㅂㅂㄱㅂ',
    'ㅅㅂㅂ'.normalize('NFKC'),
  ],
  '분식 사랑': ['ㅂㅅㅅㄹ', 'ㅄㅅㄹ'],
  'Phở Đà Nẵng': ['pho da nang', 'danang', 'PHỞ ĐÀ', 'nang pho'],
  北京烤鸭: ['beijing', 'bei jing kao ya', 'kaoya', '烤鸭'],
  'Smørrebrød Straße': ['smorrebrod strasse', 'smørrebrød'],
  "Kim's Café": ['KIM’S', 'kims cafe', 'ＣＡＦÉ'],
  'B&B Diner': ['bb diner', 'b and b diner', 'bandb', 'b&b', 'b & b diner'],
  'Fish and Chips': ['fish & chips', 'fish&chips'],
  '커피&빵': ['커피빵', '커피앤빵', '커피엔빵', '커피 앤 빵', '커피&빵'],
  '1+1 Pizza': ['1+1', '1 plus 1 pizza', '11pizza'],
  '100% 국수': ['100%', '100 국수', '100퍼센트', '100프로', '%'],
  '=맛=': ['맛', '=맛=', '='],
};

test('a premises is found from its sign, from memory, or by its street or a number', () => {
  const find = searchOver(CHICKEN, ...Object.keys(WAYS_TO_TYPE).slice(1));
  for (const [name, ways] of Object.entries(WAYS_TO_TYPE)) {
    for (const typed of ways) assert.deepEqual(find(typed), [name], typed);
  }
});

test('every word must be there, only spaces part them, and no sign is a wildcard', () => {
  const find = searchOver(CHICKEN, '프로방스');
  for (const typed of ['달빛 국밥', '왕십리,달빛', '달빛%', '%', '_', '달_치킨', '\\', '점가람']) {
    assert.deepEqual(find(typed), [], typed);
  }
  assert.equal(find('  ').length, 2);
});

test('the best match is first', () => {
  const names = ['국밥', '국밥나라', '새벽별 국밥', '가야국밥', '국바보', '가국바보'];
  const find = searchOver(...names, { name: '가게', address: '국밥로 1' });
  assert.deepEqual(find('국밥'), [...names, '가게']);
  assert.deepEqual(searchOver('Alphonso', 'Saigon Phở', 'Phở 24')('pho'), [
    'Phở 24',
    'Saigon Phở',
    'Alphonso',
  ]);
  assert.deepEqual(searchOver('가새벽별', '새벽별 국밥')('ㅅㅂㅂ'), ['새벽별 국밥', '가새벽별']);
  const numbered = searchOver(
    { name: 'A', phone: '02-4821-0000' },
    { name: 'B', phone: '02-0-4821' },
  );
  assert.deepEqual(numbered('4821'), ['B', 'A']);
});

test('a Korean name is found after each key that types it', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  const property = fc.property(
    fc.string({ unit: syllable, minLength: 1, maxLength: 5 }),
    (name) => {
      const find = searchOver(name);
      const keys = Array.from(disassemble(name));
      return keys.every((_, index) => find(assemble(keys.slice(0, index + 1))).length === 1);
    },
  );
  fc.assert(property, { seed: 17 });
});

test('any name finds itself, and any key fits in an index', () => {
  const text = (maxLength) => fc.string({ unit: 'grapheme', minLength: 1, maxLength });
  const ownName = fc.property(text(12), (name) => searchOver({ name })(name).length === 1);
  fc.assert(ownName, { seed: 17, numRuns: 500 });
  const longest = (limit) => fc.constantFrom(...'烤똠ﷺ&𠮷ㄲ').map((one) => `${one} `.repeat(limit));
  const profile = fc.record({ name: longest(100), address: longest(300), licenceNo: longest(99) });
  const fits = (one) => Buffer.byteLength(searchKeyOf(one)) < 2200;
  fc.assert(fc.property(profile, fits), { seed: 17 });
});
