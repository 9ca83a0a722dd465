import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findPremises, maySee } from '../../access.js';
import { accessRows, allowedMembers, leaksIn, memberOf, sendAs } from '../support/accessRows.js';
import { contentsOf } from '../support/contents.js';
import { declaredRoutes } from '../support/declaredRoutes.js';
import { onEachEngine } from '../support/engines.js';

const MEMBERS = ['operator', 'officer', 'lead'];
const isSuccess = (status) => status >= 200 && status < 300;

/** Everyone who must be refused or told nothing, each with the statuses that they may get. */
async function others(server, row, g, owner) {
  const mayUse = (member) => allowedMembers(row).includes(member);
  const unseen = row.scope === 'list' ? [200, 404] : [404];
  const asOutsider = (member) => (mayUse(member) ? unseen : [403]);
  const flagged = async (flags) => {
    const isOperator = owner === 'operator';
    const actor = isOperator
      ? (await g.addPremises()).operator
      : await g.addOfficer({ isAdmin: true });
    await server.db.updateTable('users').set(flags).where('id', '=', actor.user.id).execute();
    return actor;
  };
  const foreign = await server.government();
  const colleagues = MEMBERS.filter(
    (member) => member !== owner && (!mayUse(member) || row.scope === 'author'),
  );
  const temporary = ['a temporary password', await flagged({ mustChangePassword: 1 }), [403]];
  const nextDoor = await g.addPremises();
  const isForOfficials = !mayUse('operator') && !mayUse('consultant');
  const consultant = isForOfficials
    ? ["this premises' consultant", await g.addConsultant(g.premises), [403]]
    : ['the consultant next door', await g.addConsultant(nextDoor.premises), [...unseen, 403]];
  return [
    consultant,
    ['no token', server.anonymous, [401]],
    ['a disabled account', await flagged({ active: 0 }), [401]],
    ...(row.opensToTemporaryPassword ? [] : [temporary]),
    ['the operator next door', nextDoor.operator, asOutsider('operator')],
    ...MEMBERS.map((member) => [
      `another government's ${member}`,
      foreign[member],
      asOutsider(member),
    ]),
    ...colleagues.map((member) => [`this government's ${member}`, g[member], asOutsider(member)]),
  ];
}

async function checkRefusals(server, row, g, owner, call) {
  const callers = await others(server, row, g, owner);
  // Checklists are large, and only a route of the 'list' scope writes one.
  const stored = () => row.scope !== 'list' && contentsOf(server.db, { except: ['templates'] });
  const before = await stored();
  for (const [who, caller, statuses] of callers) {
    const reply = await sendAs(caller, row, call);
    assert.ok(statuses.includes(reply.status), `${who} got ${reply.status}, not ${statuses}`);
    assert.deepEqual(leaksIn(reply, g), [], `${who} saw too much`);
  }
  assert.deepEqual(await stored(), before, 'a refused call changed something');
}

onEachEngine('who may call what', (server) => {
  test('every route has exactly one row', async () => {
    const declared = await declaredRoutes(server.db);
    const listed = accessRows.map((row) => row.route);
    const withoutRow = declared.filter((route) => !listed.includes(route));
    assert.deepEqual(withoutRow, []);
    assert.deepEqual(listed.sort(), declared.sort());
  });

  test('an operator without a premises sees nothing, and cannot be stored', async () => {
    const g = await server.government();
    const adrift = { ...g.operator.user, premisesId: null };
    await assert.rejects(findPremises(server.db, adrift, g.premises.id), { status: 404 });
    assert.equal(maySee(adrift, { localGovId: g.id, premisesId: g.premises.id }), false);

    const own = server.db.selectFrom('users').selectAll().where('id', '=', adrift.id);
    const row = { ...(await own.executeTakeFirst()), id: 'x', loginId: 'x', premisesId: null };
    const update = server.db.updateTable('users').set({ premisesId: null });
    await assert.rejects(server.db.insertInto('users').values(row).execute(), /HasPremises/);
    await assert.rejects(update.where('id', '=', adrift.id).execute(), /HasPremises/);
  });

  test("a list filtered by someone else's premises is a 404", async () => {
    const [g, foreign] = [await server.government(), await server.government()];
    for (const list of ['reports', 'appointments', 'consulting-sessions']) {
      const url = `/api/${list}?premisesId=${g.premises.id}`;
      assert.equal((await g.officer.get(url)).status, 200, list);
      assert.equal((await foreign.officer.get(url)).status, 404, list);
    }
  });

  for (const row of accessRows) {
    test(row.route, async () => {
      const isPublic = row.allow.includes('anyone');
      for (const owner of allowedMembers(row)) {
        const g = await server.government({ premises: { name: 'Private Pantry' } });
        const actor = await memberOf(g, owner);
        const call = await row.prepare(g, actor);
        if (!isPublic) await checkRefusals(server, row, g, owner, call);
        const { status, body } = await sendAs(isPublic ? server.anonymous : actor, row, call);
        const asExpected = row.status ? status === row.status : isSuccess(status);
        assert.ok(asExpected, `the ${owner} got ${status}: ${body.message}`);
      }
    });
  }
});
