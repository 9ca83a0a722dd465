import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import fc from 'fast-check';
import { accessRows, allowedMembers, memberOf, leaksIn, sendAs } from '../support/accessRows.js';
import { onEachEngine } from '../support/engines.js';
import { fillWithEveryRecord } from '../support/everyRecord.js';
import { badValues, placesIn } from '../support/spoil.js';

const SEED = Number(process.env.BAD_INPUT_SEED ?? 1);
const VALUES_PER_PLACE = Number(process.env.BAD_INPUT_VALUES ?? 8);

const UUIDS = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

onEachEngine('generated bad input', (server) => {
  let bystander, readBystander, untouched, foreignIds, paths;

  before(async () => {
    bystander = await server.government({ premises: { name: 'Private Pantry' } });
    const reads = await fillWithEveryRecord(bystander);
    const read = async ({ member, url }) => (await bystander[member].get(url)).body;
    const withoutClock = (key, value) => (key === 'nextSince' ? undefined : value);
    readBystander = async () =>
      JSON.parse(JSON.stringify(await Promise.all(reads.map(read)), withoutClock));
    untouched = await readBystander();
    const named = reads.flatMap(({ url }) => url.match(UUIDS) ?? []);
    foreignIds = [bystander.id, bystander.operator.user.id, ...named];
    ({ paths } = (await server.anonymous.get('/api/openapi.json')).body);
  });

  function queryNames(route) {
    const [method, path] = route.replace(/:(\w+)/g, '{$1}').split(' ');
    const { parameters = [] } = paths[path]?.[method.toLowerCase()] ?? {};
    return parameters.filter((each) => each.in === 'query').map((each) => each.name);
  }

  async function validCall(row, turn) {
    const g = await server.government();
    const members = allowedMembers(row);
    const actor = await memberOf(g, members[turn % members.length]);
    return { actor, call: await row.prepare(g, actor), sentValues: new Set() };
  }

  for (const [rowNumber, row] of accessRows.entries()) {
    test(row.route, async () => {
      let valid = await validCall(row, SEED);
      const places = placesIn(row.route, valid.call, queryNames(row.route));
      const numRuns = places.length * VALUES_PER_PLACE;
      const values = fc.sample(badValues(foreignIds), { seed: SEED * 1000 + rowNumber, numRuns });
      let hasWritten = false;
      for (const [turn, value] of values.entries()) {
        const { place, spoil } = places[Math.floor(turn / VALUES_PER_PLACE)];
        // After a write, later values might only ever meet "already done".
        if (hasWritten && turn % 4 === 0)
          [valid, hasWritten] = [await validCall(row, turn / 4), false];
        const reply = await sendAs(valid.actor, row, spoil(valid.call, value));
        const sent = `${place} = ${JSON.stringify(value)?.slice(0, 80)}`;
        assert.ok(reply.status < 500, `${sent} got ${reply.status}`);
        if (reply.status >= 400) assert.ok(reply.body.error && reply.body.message, sent);
        // An id that the caller typed into a note may come back.
        valid.sentValues.add(value);
        const leaks = leaksIn(reply, bystander).filter((mark) => !valid.sentValues.has(mark));
        assert.deepEqual(leaks, [], sent);
        hasWritten ||= reply.status < 300 && !row.route.startsWith('GET');
      }
    });
  }

  test("none of it changed anyone else's records", async () => {
    assert.deepEqual(await readBystander(), untouched);
  });
});
