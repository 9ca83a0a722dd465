// Random days in the life of one officer with a phone and a computer that has two tabs open.
// Every edit writes a unique mark, so at the end each one can be looked for.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { findAssessment } from '../../../server/assessments/stored.js';
import starter from '../../../server/checklists/starter.js';
import { sessionBody } from '../../../server/test/support/consulting.js';
import { openServer } from '../../../server/test/support/server.js';
import { waitingIn } from '../../stores/outbox/entry.js';
import { createDevice, NETWORKS, settled } from './device.js';

const SEED = Number(process.env.MODEL_SEED ?? 20270301);
const RUNS = Number(process.env.MODEL_RUNS ?? 1000);
const ITEMS = starter
  .filter(({ area }) => area === 'general')
  .slice(0, 4)
  .map((item) => ({ ...item, maxScore: 25 }));
const TABLES = ['reports', 'drafts', 'consultingSessions', 'consultingVersions'];

const marksIn = (value) => JSON.stringify(value).match(/<\d+>/g) ?? [];
const said = (value) => marksIn(value).sort().join('');

const withMark =
  (kind, mark, { code }) =>
  (content) =>
    kind === 'consulting'
      ? { findings: content.findings + mark }
      : {
          answers: content.answers.map((answer) =>
            answer.itemCode === code ? { ...answer, note: answer.note + mark } : answer,
          ),
        };

/** What a user can do. `pick(states)` gives one of the entries that the tab is showing. */
const ACTIONS = {
  edit({ tab, pick, day, choice }) {
    const entry = pick('draft');
    if (!entry) return;
    const mark = `<${day.marks.length}>`;
    day.marks.push(mark);
    tab.edit(entry.id, withMark(entry.kind, mark, ITEMS[choice % ITEMS.length]));
  },
  async submit({ tab, pick, day }) {
    const entry = pick('draft');
    if (!entry) return;
    day.letGo(entry.copies);
    day.submissions.push({ id: entry.id, kind: entry.kind, said: said(entry.content) });
    assert.ok(await tab.send(entry.id));
  },
  beginAssessment({ tab, day }) {
    const answers = ITEMS.map(({ code }) => ({ itemCode: code, score: 20, note: '' }));
    const { id: premisesId } = day.g.premises;
    tab.begin('assessment', { premisesId, templateVersion: 1, type: 'followUp', answers });
  },
  beginRecord: ({ tab, day }) => tab.begin('consulting', sessionBody(day.g.premises)),
  amend({ tab, pick }) {
    const entry = pick('queued', 'done');
    const isSaved = entry?.kind === 'consulting' && [null, 'sent'].includes(entry.ending);
    if (isSaved) tab.begin('consulting', entry.content, entry.id);
  },
  async discard({ tab, pick, day }) {
    const entry = pick('draft', 'refused', 'closed');
    if (!entry) return;
    day.letGo([entry.content, entry.copies]);
    if (entry.state !== 'draft') day.reconsidered.add(entry.id);
    await tab.discard(entry.id);
  },
  async decide({ tab, pick, day, choice }) {
    const entry = pick('refused', 'closed', 'draft');
    if (entry?.state === 'draft' && choice % 2) await tab.restore(entry.id);
    else if (entry?.state === 'draft') {
      day.letGo(entry.copies.slice(0, 1));
      await tab.dropConflictCopy(entry.id);
    } else if (entry) {
      const decision = entry.state === 'closed' ? 'carryOn' : ['reopen', 'sendAgain'][choice % 2];
      if (decision !== 'sendAgain') day.reconsidered.add(entry.id);
      await tab[decision](entry.id);
    }
  },
  sync: ({ tab }) => tab.sync(),
  hearOtherTab: ({ tab }) => tab.load(),
  restart: ({ day, seat }) => day.restart(seat),
  release: ({ device }) => device.release(),
  reconnect: ({ device }) => void (device.network = 'up'),
  changeNetwork({ device, choice }) {
    const names = Object.keys(NETWORKS);
    device.network = names[choice % names.length];
  },
};

const WEIGHTS = { edit: 9, sync: 8, submit: 3, decide: 3, changeNetwork: 3, reconnect: 2 };

const stepsOf = (actions) =>
  fc.array(
    fc.record({
      action: fc.oneof(
        ...actions.map((name) => ({ arbitrary: fc.constant(name), weight: WEIGHTS[name] ?? 1 })),
      ),
      seat: fc.nat(2),
      choice: fc.nat(71),
    }),
    { maxLength: 60, size: 'max' },
  );

async function startDay(server, g) {
  for (const table of [...TABLES].reverse()) await server.db.deleteFrom(table).execute();
  await server.db.updateTable('premises').set({ reportCount: 0, reportsReceived: 0 }).execute();
  const [phone, computer] = [0, 1].map(() => createDevice(server.app, g.officer));
  const day = {
    g,
    devices: [phone, computer, computer],
    tabs: [await phone.open()],
    marks: [],
    submissions: [],
    released: new Set(),
    reconsidered: new Set(),
    letGo: (value) => marksIn(value).forEach((mark) => day.released.add(mark)),
    async restart(seat) {
      day.tabs[seat]?.kill();
      day.tabs[seat] = await day.devices[seat].open();
    },
  };
  // Each day starts with one draft that every seat has open.
  ACTIONS.beginAssessment({ tab: day.tabs[0], day });
  await day.tabs[0].sync();
  await day.restart(1);
  await day.restart(2);
  return day;
}

/** Mends every network, and restarts each device, so that only what is stored counts. */
async function endDay({ devices, tabs, restart }) {
  for (const device of devices) device.network = 'up';
  for (const device of devices) await device.release();
  tabs[2].kill();
  for (const seat of [0, 1, 0]) await restart(seat);
  return tabs.slice(0, 2);
}

function checkSubmissions(day, rows, held) {
  const received = [...rows.reports, ...rows.consultingSessions, ...rows.consultingVersions];
  const wasReceived = ({ id, said: text }) =>
    received.some((row) => (row.sessionId ?? row.id) === id && said(row) === text);

  for (const submission of day.submissions) {
    const { id, kind } = submission;
    const awaitsUser = held.some((entry) => entry.id === id && entry.state !== 'draft');
    const wasAmended =
      kind === 'consulting' && day.submissions.findLast((other) => other.id === id) !== submission;
    assert.ok(
      wasReceived(submission) || awaitsUser || wasAmended || day.reconsidered.has(id),
      `lost: ${JSON.stringify(submission)}`,
    );
  }
  for (const row of received) {
    const id = row.sessionId ?? row.id;
    const times = (list) => list.filter((each) => (each.sessionId ?? each.id) === id).length;
    assert.ok(times(received) <= times(day.submissions), 'received more often than sent');
    assert.ok(day.submissions.some((sent) => sent.id === id && sent.said === said(row)));
  }
  assert.equal(rows.premises[0].reportCount, rows.reports.length);
}

function checkDrafts(day, rows, tabs) {
  const kept = new Set(marksIn([rows, tabs.map((tab) => tab.entries())]));
  const missing = day.marks.filter((mark) => !kept.has(mark) && !day.released.has(mark));
  assert.deepEqual(missing, [], 'an edit is gone, and the user never let it go');

  const summary = (list) => list.map((each) => each.id + said(each.content ?? each)).sort();
  for (const tab of tabs) {
    const open = tab
      .entries()
      .filter((each) => each.kind === 'assessment' && each.state === 'draft');
    const due = rows.drafts.filter(
      (row) => row.status === 'draft' && tab.read(row.id)?.state !== 'refused',
    );
    assert.deepEqual(summary(open), summary(due));
    assert.deepEqual(tab.entries().filter(waitingIn), []);
    assert.deepEqual(
      tab.events.filter(({ type }) => type === 'fault'),
      [],
    );
  }
}

const SEEDED = { seed: SEED, numRuns: RUNS, includeErrorInReport: true };

async function openDistrict(t) {
  t.mock.timers.enable({ apis: ['Date'], now: Date.UTC(2027, 2, 1) });
  const server = await openServer();
  t.after(() => server.close());
  const g = await server.government({ items: ITEMS });
  return { server, g };
}

test(`no submission is lost or doubled, and no edit is lost, in ${RUNS} random days`, async (t) => {
  const { server, g } = await openDistrict(t);
  const met = new Set();

  async function live(steps) {
    const day = await startDay(server, g);
    for (const { action, seat, choice } of steps) {
      // Now and then long enough for the access token to expire.
      t.mock.timers.tick(choice === 0 ? 20 * 60_000 : 1000);
      const tab = day.tabs[seat];
      function pick(...states) {
        const entries = tab.entries().filter(({ state }) => states.includes(state));
        return entries[choice % entries.length];
      }
      await ACTIONS[action]({ day, seat, tab, device: day.devices[seat], pick, choice });
      await settled();
      for (const { state, ending, copies, earlier } of tab.entries()) {
        met
          .add(state)
          .add(ending)
          .add(copies[0]?.reason)
          .add(earlier && 'amending');
      }
    }
    const tabs = await endDay(day);
    const rows = {};
    for (const table of [...TABLES, 'premises']) {
      rows[table] = await server.db.selectFrom(table).selectAll().execute();
    }
    checkSubmissions(
      day,
      rows,
      tabs.flatMap((tab) => tab.entries()),
    );
    checkDrafts(day, rows, tabs);
  }

  await fc.assert(fc.asyncProperty(stepsOf(Object.keys(ACTIONS)), live), SEEDED);

  const situations =
    'queued refused closed discarding sent alreadySubmitted discarded elsewhere overtaken tooLate displaced amending';
  assert.deepEqual(
    situations.split(' ').filter((name) => !met.has(name)),
    [],
  );
});

const MOVES = ['edit', 'sync', 'hearOtherTab', 'restart', 'release', 'reconnect', 'changeNetwork'];

test(`each item ends with the last answer given to it anywhere, in ${RUNS / 4} random days`, async (t) => {
  const { server, g } = await openDistrict(t);

  async function live(steps) {
    const day = await startDay(server, g);
    const [{ id }] = day.tabs[0].entries();
    const lastNotes = ITEMS.map(() => '');
    const editors = ITEMS.map(() => new Set());
    for (const [turn, { action, seat, choice }] of steps.entries()) {
      t.mock.timers.tick(1000);
      const [tab, device, index] = [day.tabs[seat], day.devices[seat], choice % ITEMS.length];
      if (action === 'edit') {
        lastNotes[index] = `<${turn}>`;
        editors[index].add(device);
        tab.answer(id, ITEMS[index].code, { note: lastNotes[index] });
      } else await ACTIONS[action]({ day, seat, tab, device, choice });
      await settled();
    }

    const entries = (await endDay(day)).map((tab) => tab.read(id));
    const stored = await findAssessment(server.db, g.officer.user, id);
    for (const { answers } of [stored, ...entries.map(({ content }) => content)]) {
      assert.deepEqual(
        answers.map(({ note }) => note),
        lastNotes,
      );
    }
    const shared = ITEMS.filter((_, index) => editors[index].size > 1);
    const isShared = (part) => shared.some(({ code }) => part === `answers.${code}`);
    const conflicts = entries.flatMap(({ copies }) => copies.flatMap(({ parts }) => parts));
    assert.ok(conflicts.every(isShared), 'a conflict over an item that one device alone answered');
  }

  await fc.assert(fc.asyncProperty(stepsOf(MOVES), live), { ...SEEDED, numRuns: RUNS / 4 });
});
