import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { planImport } from '../../imports/plan.js';

const today = '2027-01-11';
const [ONE, TWO] = ['1111111111', '2222222222'];

const premises = (fields) => ({
  ...{ name: 'Inn', address: '1 Quay', phone: '', licenceNo: null, bizRegNo: null },
  ...{ category: null, neighbourhood: null, closedOn: null, createdAt: '2026', ...fields },
});
const rowsOf = (list) =>
  list.map(({ closed = false, term = null, problems = [], ...values }, index) => ({
    ...{ row: index + 2, values, closed, term, problems },
  }));
const plan = (rows, stored, options) => planImport(rowsOf(rows), stored, { today, ...options });

/** The lists that are not empty, by their lengths, and the codes of any problems. */
const summary = (planned) =>
  Object.fromEntries(
    Object.entries(planned)
      .filter(([, list]) => list.length > 0)
      .map(([name, list]) => [name, name === 'problems' ? list.map((p) => p.code) : list.length]),
  );

const INN = { name: 'Inn', address: '1 Quay' };
const LICENSED = premises({ licenceNo: 'L-1', bizRegNo: ONE });
const SOLD = [
  { ...LICENSED, closedOn: '2026-06-01' },
  premises({ licenceNo: 'L-1', bizRegNo: TWO, createdAt: '2027', handedOverOn: '2026-06-01' }),
];
const closing = (values) => ({ closed: true, closedOn: '2026-12-01', ...values });

const CASES = {
  'a licence matches without its hyphens': [[{ licenceNo: 'l1' }], [LICENSED], { unchanged: 1 }],
  'a registration number matches, and the licence is filled in': [
    [{ licenceNo: 'L-1', bizRegNo: ONE }],
    [premises({ bizRegNo: ONE })],
    { updated: 1 },
  ],
  'a name and address match, whatever their spaces': [
    [{ name: 'Inn', address: '1 Quay', phone: '1' }],
    [premises({ address: '1  Quay ' })],
    { updated: 1 },
  ],
  'another licence at one name and address is another premises': [
    [{ ...INN, licenceNo: 'L-2' }],
    [LICENSED],
    { created: 1 },
  ],
  'a row that could be either of two premises is a problem': [
    [INN],
    [premises({ licenceNo: 'L-1' }), premises({ licenceNo: 'L-2' })],
    { problems: ['severalMatches'] },
  ],
  'another registration number on a known licence is a problem': [
    [{ licenceNo: 'L-1', bizRegNo: TWO }],
    [LICENSED],
    { problems: ['anotherOwner'] },
  ],
  'a registration number serves one open premises': [
    [{ ...INN, licenceNo: 'L-2', bizRegNo: ONE }],
    [LICENSED],
    { problems: ['duplicateBizRegNo'] },
  ],
  'an owner who moved closes one licence and opens another': [
    [{ ...INN, licenceNo: 'L-2', bizRegNo: ONE }, closing({ licenceNo: 'L-1' })],
    [LICENSED],
    { created: 1, closed: 1 },
  ],
  'a closed row does not close by name and address': [[closing(INN)], [LICENSED], { skipped: 1 }],
  'a closed row of the owner’s other licence closes nothing': [
    [closing({ licenceNo: 'L-0', bizRegNo: ONE })],
    [LICENSED],
    { skipped: 1 },
  ],
  'an open row keeps a premises open, even one with a problem': [
    [closing({ licenceNo: 'L-1' }), { ...INN, problems: [{ row: 3, code: 'textTooLong' }] }],
    [LICENSED],
    { skipped: 1, problems: ['textTooLong'] },
  ],
  'a licence that the file gives two numbers takes neither': [
    [ONE, TWO].map((bizRegNo) => ({ ...INN, licenceNo: 'L-1', bizRegNo })),
    [],
    { problems: ['twoNumbers', 'twoNumbers'] },
  ],
  'a closed premises is not reopened, or made again': [
    [{ ...INN, licenceNo: 'L-1' }, INN],
    [{ ...LICENSED, closedOn: '2026-01-01' }],
    { skipped: 2 },
  ],
  'the previous owner’s closing leaves the new owner open': [
    [
      closing({ licenceNo: 'L-1', bizRegNo: ONE }),
      closing({ licenceNo: 'L-1', closedOn: '2026-06-01' }),
    ],
    SOLD,
    { skipped: 2 },
  ],
  'a closing after the handover is the new owner’s': [
    [closing({ licenceNo: 'L-1' })],
    SOLD,
    { closed: 1 },
  ],
  'a lot address does not replace a road address': [
    [{ licenceNo: 'L-1', lotAddress: '솔밭동 1-2' }],
    [{ ...LICENSED, address: '솔밭로 12 (솔밭동)', neighbourhood: '솔밭제1동' }],
    { unchanged: 1 },
  ],
};

for (const [title, [rows, stored, expected]] of Object.entries(CASES)) {
  test(title, () => assert.deepEqual(summary(plan(rows, stored)), expected));
}

test('a list designates only where it adds to what is known, and undoes no decision', () => {
  const term = { designatedFrom: '2025-01-01', validUntil: null, designationNo: null };
  const listed = (stored, dates) =>
    summary(
      plan([{ licenceNo: 'L-1', name: 'Old', term: { ...term, ...dates } }], stored, {
        designated: true,
      }),
    );
  const designated = (more) => [{ ...LICENSED, designation: 'designated', ...more }];
  assert.deepEqual(listed([LICENSED]), { updated: 1 });
  assert.deepEqual(listed(designated()), { updated: 1 });
  assert.deepEqual(listed(designated({ designatedFrom: '2025-01-01' })), { unchanged: 1 });
  assert.deepEqual(listed(designated({ designatedFrom: '2026-01-01' })), { unchanged: 1 });
  assert.deepEqual(listed([{ ...LICENSED, decidedInApp: 1 }]), { unchanged: 1 });
  assert.deepEqual(listed(SOLD), { skipped: 1 });
  assert.deepEqual(listed(SOLD, { designatedFrom: null }), { skipped: 1 });
  assert.deepEqual(listed(SOLD, { designatedFrom: '2026-07-01' }), { updated: 1 });
});

const oneOf = (...values) => fc.constantFrom(...values);
const anyFile = fc.array(
  fc.record(
    {
      name: oneOf('A', 'B', 'C'),
      address: oneOf('1 Quay', '2 Quay'),
      licenceNo: oneOf('L-1', 'L-2', 'L-3'),
      bizRegNo: oneOf(ONE, TWO, '3333333333'),
      phone: oneOf('1', '2'),
      closed: oneOf(false, false, true),
    },
    { requiredKeys: ['name', 'closed'], noNullPrototype: true },
  ),
  { maxLength: 6 },
);

function after(stored, { created, updated, closed }) {
  const byId = new Map(stored.map((each) => [each.id, each]));
  for (const {
    premises: { asStored, ...now },
  } of [...updated, ...closed])
    byId.set(now.id, now);
  for (const entry of created) {
    byId.set(byId.size, { ...entry.premises, id: byId.size, createdAt: byId.size });
  }
  return [...byId.values()];
}

test('whatever came before, a file keeps numbers unique, and changes nothing a second time', () => {
  const holds = (earlier, file) => {
    const before = after([], plan(earlier, []));
    const stored = after(before, plan(file, before));
    for (const field of ['licenceNo', 'bizRegNo']) {
      const values = stored
        .filter((each) => !each.closedOn && each[field])
        .map((each) => each[field]);
      assert.equal(new Set(values).size, values.length);
    }
    assert.deepEqual(after(stored, plan(file, stored)), stored);
  };
  fc.assert(fc.property(anyFile, anyFile, holds), { seed: 17, numRuns: 3000 });
});
