import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { CompiledQuery } from 'kysely';
import { addDays } from '../../../rules/calendar.js';
import { VISITS_LISTED } from '../../../rules/limits.js';
import { timelinePage } from '../../history/timeline.js';
import { unreadAt } from '../../history/unread.js';
import { recordSession, sessionUrl } from '../support/consulting.js';
import { correctionsOf, moveCorrection, raiseCorrection } from '../support/corrections.js';
import { onEachEngine } from '../support/engines.js';
import { openServer } from '../support/server.js';

const countDown = (from) => Array.from({ length: from }, (_, index) => from - index);

async function restOf(actor, url, cursor) {
  if (!cursor) return [];
  const { body } = await actor.get(`${url}?limit=2&cursor=${cursor}`);
  return [...body.items, ...(await restOf(actor, url, body.nextCursor))];
}

onEachEngine('a long history comes as its latest entries, and the rest in pages', (server) => {
  test('of a programme', async () => {
    const g = await server.government();
    let last;
    for (let day = 0; day < VISITS_LISTED + 3; day += 1) {
      last = await recordSession(g, { date: addDays('2026-01-01', day), final: day === 0 });
    }
    const read = async (url) => (await g.operator.get(url)).body;
    const outline = (one) => [one.visits.length, one.visits.at(-1).id, one.earlierVisits];
    const { programmes } = await read(`/api/premises/${g.premises.id}/programmes`);
    const [listed] = (await read('/api/consulting-progress')).items[0].programmes;
    for (const progress of [programmes[1], listed]) {
      assert.deepEqual(
        [...outline(progress), progress.earlierRounds],
        [VISITS_LISTED, last.id, 3, 1],
      );
    }
    const enrolment = await read(`/api/enrolments/${last.enrolmentId}`);
    assert.deepEqual(outline(enrolment), [VISITS_LISTED, last.id, 2]);
  });

  test('of a correction', async () => {
    const g = await server.government();
    const { correction } = await raiseCorrection(g);
    await raiseCorrection(g);
    for (let round = 0; round < 6; round += 1) {
      await moveCorrection(g.operator, correction, 'fixed');
      await moveCorrection(g.officer, correction, 'open');
    }
    const [{ id, history, historyCount, foundCount, historyCursor }] = await correctionsOf(g);
    assert.deepEqual([history.length, historyCount, foundCount], [10, 14, 2]);
    const rest = await restOf(g.operator, `/api/corrections/${id}/history`, historyCursor);
    assert.deepEqual(
      [...history.reverse(), ...rest].map(({ revision }) => revision),
      countDown(14),
    );
    assert.equal((await moveCorrection(g.operator, correction, 'fixed')).body.status, 'fixed');
  });

  test("of a consulting record's amendments", async () => {
    const [g, id] = [await server.government(), randomUUID()];
    for (let version = 1; version <= 9; version += 1)
      await recordSession(g, { id, findings: `${version}` });
    const { versions, versionsCursor } = (await g.operator.get(sessionUrl(id))).body;
    assert.equal(versions.length, 5);
    const rest = await restOf(g.operator, `${sessionUrl(id)}/versions`, versionsCursor);
    assert.deepEqual(
      [...versions, ...rest].map(({ findings }) => Number(findings)),
      countDown(8),
    );
  });

  test('of designations', async () => {
    const g = await server.government({ premises: { designation: 'none' } });
    const url = `/api/premises/${g.premises.id}`;
    for (let number = 1; number <= 23; number += 1) {
      const designation = number % 2 ? 'designated' : 'revoked';
      await g.officer.put(`${url}/designation`, { designation, reason: `${number}` });
    }
    const { designationHistory, designationCursor } = (await g.operator.get(url)).body;
    assert.equal(designationHistory.length, 20);
    const rest = await restOf(g.operator, `${url}/designation-history`, designationCursor);
    assert.deepEqual(
      [...designationHistory, ...rest].map(({ number }) => number),
      countDown(23),
    );
  });
});

test("a premises' history reads no other premises' records", async (t) => {
  const { db, government, close } = await openServer();
  t.after(close);
  const { officer, premises } = await government();
  const queries = [];
  const watched = db.withPlugin({
    transformQuery({ node, queryId }) {
      queries.push(db.getExecutor().compileQuery(node, queryId));
      return node;
    },
    transformResult: ({ result }) => result,
  });
  await timelinePage(watched, officer.user, { premisesId: premises.id, limit: 50 });
  await unreadAt(watched, premises.id);
  const steps = [];
  for (const { sql, parameters } of queries) {
    const plan = await db.executeQuery(CompiledQuery.raw(`explain query plan ${sql}`, parameters));
    steps.push(
      ...plan.rows.map(({ detail }) => detail).filter((step) => / consultingSessions/.test(step)),
    );
  }
  assert.ok(steps.length >= 2);
  for (const step of steps) assert.match(step, /\(premisesId=\?/);
});
