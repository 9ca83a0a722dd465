import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import fc from 'fast-check';
import { sql } from 'kysely';
import { addDays } from '../../../rules/calendar.js';
import { bestMatches, searchFor } from '../../../rules/premises/search.js';
import { searchKeyOf } from '../../../rules/premises/searchKey.js';
import {
  dueLines,
  inOrderOfView,
  passesFilters,
  PREMISES_VIEWS,
} from '../../../rules/premises/views.js';
import { CONSULTING_STATUSES, DESIGNATIONS } from '../../../rules/vocabulary.js';
import { countPremises, searchPremises } from '../../premises/search.js';
import { inDays } from '../support/appointments.js';
import { onEachEngine } from '../support/engines.js';
import { everyPage } from '../support/everyPage.js';
import { openServer } from '../support/server.js';

const SEED = 11;
const CHANGES = ['2026-01-01', '2026-02-01', '2026-03-01'];
const WORDS = ['김밥', '김바보', '밥', 'Grill', '100%', 'a_b', '\\', '[*?]'];

const oneOf = (values) => fc.constantFrom(...values);
const maybe = (values) => fc.option(oneOf(values), { nil: undefined, freq: 2 });
const around = (day) => oneOf([null, addDays(day, -1), day, addDays(day, 1)]);

const anyPremises = (lines) =>
  fc.record({
    name: fc.array(oneOf(WORDS), { minLength: 1, maxLength: 2 }).map((words) => words.join(' ')),
    designation: oneOf(DESIGNATIONS),
    consultingStatus: oneOf(CONSULTING_STATUSES),
    validUntil: around(lines.endingBy),
    earliestCorrectionDue: around(lines.today),
    lastFollowUpAt: oneOf([null, inDays(-400), lines.followUpSince, inDays(-1)]),
    correctionsToVerify: fc.nat(2),
    lastEligible: oneOf([null, 0, 1]),
    officerEligible: oneOf([null, 0, 1]),
    lastTotal: oneOf([9.5, 79.5, 100]),
    officerTotal: oneOf([null, 0, 9.5, 80, 100]),
    officerSubmittedAt: oneOf([null, inDays(-400), inDays(-1)]),
    decisionAwaited: oneOf([0, 1]),
    changedAt: oneOf(CHANGES),
    visits: fc.array(fc.tuple(oneOf([-3, 1, 2]), oneOf(['confirmed', 'cancelled'])), {
      maxLength: 4,
    }),
  });

const anyQuery = fc.record({
  q: maybe([
    ...WORDS,
    '%',
    '_',
    '*',
    '?',
    '[',
    '7',
    'ㄱㅂ',
    '김바',
    'grill 김밥',
    '밥 ㄱ',
    'ril',
    '0000',
  ]),
  view: maybe(PREMISES_VIEWS),
  designation: maybe(DESIGNATIONS),
  consultingStatus: maybe(CONSULTING_STATUSES),
  changedSince: maybe(CHANGES),
  limit: fc.integer({ min: 1, max: 30 }),
});

/** Gives every premises of a new government random facts, and returns them as a device has them. */
async function randomGovernment(server, count) {
  const g = await server.government();
  const lines = dueLines(Date.now(), g.timeZone);
  const all = [];
  for (const { visits, ...facts } of fc.sample(anyPremises(lines), {
    seed: SEED,
    numRuns: count,
  })) {
    const id = all.length === 0 ? g.premises.id : randomUUID();
    const row = { ...g.premises, ...facts, id, bizRegNo: String(1e9 + all.length) };
    // Many share a key, as premises of one name without a number do.
    row.searchKey = searchKeyOf({ ...row, bizRegNo: String(all.length % 8) });
    const insert = server.db.insertInto('premises').values(row);
    await insert.onConflict((clash) => clash.column('id').doUpdateSet(row)).execute();
    for (const [days, status] of visits) {
      const visit = { id: randomUUID(), localGovId: g.id, premisesId: id, status };
      const details = { programme: 'cleaning', note: '', officerId: g.officer.user.id };
      const times = { startsAt: inDays(days), createdAt: inDays(-9), updatedAt: inDays(-9) };
      await server.db
        .insertInto('appointments')
        .values({ ...visit, ...details, ...times })
        .execute();
    }
    all.push({
      ...row,
      lastEligible: row.lastEligible !== 0,
      officerEligible: row.officerEligible !== 0,
      nextAppointment: visits.some(([days, status]) => days > 0 && status === 'confirmed'),
    });
  }
  const place = ({ searchKey, id }) => `${searchKey}\n${id}`;
  return { g, lines, all: all.sort((one, other) => (place(one) < place(other) ? -1 : 1)) };
}

const passes = (premises, { changedSince = '', ...filters }, lines) =>
  passesFilters(premises, filters, lines) &&
  (premises.changedAt >= changedSince || premises.nextAppointment);

const idsOf = (list) => list.map(({ id }) => id);

onEachEngine('lists of random premises', (server) => {
  test('hold what the plain rules say, page by page, for any filters and either role', async () => {
    await randomGovernment(server, 20);
    const { g, lines, all } = await randomGovernment(server, 120);
    const own = all.filter(({ id }) => id === g.premises.id);
    async function agrees({ user }, visible, query) {
      const passing = visible.filter((premises) => passes(premises, query, lines));
      const search = searchFor(query.q ?? '');
      const expected = search
        ? bestMatches(passing, search)
        : inOrderOfView(passing, query.view, lines);
      let page = await searchPremises(server.db, user, query);
      assert.equal(page.total, query.q && page.nextCursor ? undefined : expected.length);
      const found = [...page.items];
      while (page.nextCursor) {
        page = await searchPremises(server.db, user, { ...query, cursor: page.nextCursor });
        found.push(...page.items);
      }
      assert.deepEqual(idsOf(found), idsOf(expected));
    }
    const property = fc.asyncProperty(anyQuery, async (query) => {
      await agrees(g.officer, all, query);
      await agrees(g.operator, own, query);
    });
    await fc.assert(property, { seed: SEED, numRuns: 200 });
  });

  test('under consulting are those begun or booked, in the order of their names', async () => {
    const { g, all } = await randomGovernment(server, 60);
    const nameAndId = ({ name, id }) => `${name}\n${id}`;
    const listed = async (query) =>
      (await everyPage(g.officer, `/api/consulting-progress?limit=7${query}`)).map(nameAndId);
    const expected = (isListed) => all.filter(isListed).map(nameAndId).sort();
    assert.deepEqual(
      await listed(''),
      expected((one) => one.consultingStatus !== 'notStarted' || one.nextAppointment),
    );
    assert.deepEqual(
      await listed('&status=completed'),
      expected((one) => one.consultingStatus === 'completed'),
    );
  });

  test("are what the dashboard's figures count", async () => {
    const { g, lines, all } = await randomGovernment(server, 60);
    const matching = (filters) => all.filter((premises) => passes(premises, filters, lines));
    const figures = (await g.officer.get('/api/dashboard')).body;
    assert.equal(figures.premisesCount, all.length);
    for (const view of ['due', 'toVerify', 'ineligible']) {
      assert.equal(figures[`${view}Count`], matching({ view }).length, view);
    }
    for (const consultingStatus of CONSULTING_STATUSES) {
      const { length } = matching({ consultingStatus });
      assert.equal(figures.consultingStatus[consultingStatus], length, consultingStatus);
    }
    assert.deepEqual(
      idsOf(figures.ineligible),
      idsOf(inOrderOfView(matching({ view: 'ineligible' }), 'ineligible')),
    );
    assert.ok(figures.ineligible.every((premises) => !('searchKey' in premises)));
  });
});

test("each view's condition still matches its index", async (t) => {
  const { db, government, close } = await openServer();
  t.after(close);
  const { user } = (await government()).officer;
  const indexes = {
    due: '(MaybeDue|Counted)',
    overdue: 'ByDeadline',
    toVerify: 'ToVerify',
    toDecide: 'ToDecide',
    ineligible: 'Ineligible',
  };
  for (const [view, index] of Object.entries(indexes)) {
    const plan = await countPremises(db, user, { view }).explain(undefined, sql`query plan`);
    assert.match(JSON.stringify(plan), new RegExp(`COVERING INDEX premises${index}`));
  }
});
