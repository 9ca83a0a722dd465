import assert from 'node:assert/strict';
import { test } from 'node:test';
import { lockPremises } from '../../access.js';
import { isUniqueViolation } from '../../db/engine.js';
import { migrate } from '../../db/migrate.js';
import { fetchPage } from '../../http/paging.js';
import { onEachEngine } from '../support/engines.js';

onEachEngine('the database', (server) => {
  test('a repeated key is known as a unique violation, and a missing parent is not', async () => {
    const { premises } = await server.government();
    const insert = (row) => server.db.insertInto('premises').values(row).execute();
    await assert.rejects(insert({ ...premises, bizRegNo: '0000000000' }), isUniqueViolation);
    await assert.rejects(insert({ ...premises, id: 'another' }), isUniqueViolation);
    await assert.rejects(
      insert({ ...premises, id: 'orphan', localGovId: 'none' }),
      (error) => !isUniqueViolation(error),
    );
  });

  test('writes that lock a premises take turns', async () => {
    const { premises, officer } = await server.government();
    const addOne = async (trx) => {
      const { lastTotal } = await lockPremises(trx, officer.user, premises.id);
      const update = trx.updateTable('premises').set({ lastTotal: lastTotal + 1 });
      await update.where('id', '=', premises.id).execute();
    };
    await Promise.all(Array.from({ length: 20 }, () => server.db.transaction().execute(addOne)));
    assert.equal((await lockPremises(server.db, officer.user, premises.id)).lastTotal, 20);
  });

  test('pages follow one another in byte order, through equal keys, either way', async () => {
    const government = await server.government({ premises: { name: '가' } });
    for (const name of ['a', 'B', 'a', 'a', 'Z']) await government.addPremises({ name });
    const all = server.db
      .selectFrom('premises')
      .selectAll()
      .where('localGovId', '=', government.id);
    async function namesFrom(direction, cursor) {
      const page = await fetchPage(all, { by: ['name', 'id'], direction, cursor, limit: 2 });
      const rest = page.nextCursor ? await namesFrom(direction, page.nextCursor) : '';
      return page.items.map((row) => row.name).join('') + rest;
    }
    assert.equal(await namesFrom('asc'), 'BZaaa가');
    assert.equal(await namesFrom('desc'), '가aaaZB');
    await assert.rejects(namesFrom('asc', 'nonsense'), /invalid cursor/);
  });

  test('the health check needs no token, and other routes do', async () => {
    const { operator } = await server.government();
    assert.equal((await server.anonymous.get('/api/health')).status, 200);
    assert.equal((await server.anonymous.get('/api/templates/1')).status, 401);
    assert.equal((await operator.get('/api/templates/1')).body.version, 1);
    assert.deepEqual((await operator.get('/api/templates/x')).body.fields, {
      version: 'invalidVersion',
    });
  });

  test('a database from a newer release is refused', async () => {
    await server.db.insertInto('migrations').values({ name: '999-future' }).execute();
    await assert.rejects(migrate(server.db), /newer release/);
  });
});
