import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { onEachEngine } from '../support/engines.js';
import { listenAs, openSocket } from '../support/liveSocket.js';
import { makeReport } from '../support/reports.js';

onEachEngine('live signals', (server) => {
  let url;
  before(async () => {
    url = await server.app.listen({ host: '127.0.0.1', port: 0 });
  });

  // Signals keep their order, so whatever came before this one is all that there was.
  async function heardUntilPublished(live) {
    const signal = await live.next();
    return signal.changed === 'templates' ? [] : [signal, ...(await heardUntilPublished(live))];
  }

  test('a user hears nothing of a premises that they may not see', async () => {
    const [g, other] = [await server.government(), await server.government()];
    const { operator: neighbour } = await g.addPremises();
    const users = [g.operator, g.officer, neighbour, other.officer, other.operator];
    const sockets = await Promise.all(users.map((user) => listenAs(url, user)));
    await makeReport(g);
    for (const { lead, template } of [g, other]) await lead.post('/api/admin/templates', template);

    const [operator, officer, ...outsiders] = await Promise.all(sockets.map(heardUntilPublished));
    assert.deepEqual(operator[0], { changed: 'reports', premisesId: g.premises.id });
    assert.deepEqual(officer, operator);
    assert.deepEqual(outsiders, [[], [], []]);
  });

  test('anything but a good access token closes the socket', async () => {
    const { lead, officer, operator } = await server.government();
    await lead.patch(`/api/admin/users/${operator.user.id}`, { active: false });
    const tokens = [officer.refreshToken, operator.accessToken, 7, {}];
    const greetings = tokens.map((accessToken) => JSON.stringify({ accessToken }));
    for (const greeting of [...greetings, 'null', '{']) {
      const { socket, closed } = await openSocket(url);
      socket.send(greeting);
      assert.equal(await closed, 4401, greeting);
    }
  });

  test('an oversized message closes the socket', async () => {
    const { socket, closed } = await openSocket(url);
    socket.send('x'.repeat(5000));
    assert.equal(await closed, 1009);
  });

  test('disabling, resetting and signing out close that socket and no other', async () => {
    const g = await server.government();
    const leaver = await g.addOfficer();
    const users = [g.lead, g.operator, g.officer, leaver];
    const [staying, ...ended] = await Promise.all(users.map((user) => listenAs(url, user)));
    await g.lead.patch(`/api/admin/users/${g.operator.user.id}`, { active: false });
    await g.lead.post(`/api/admin/users/${g.officer.user.id}/password`);
    await leaver.post('/auth/logout', { refreshToken: leaver.refreshToken });
    assert.deepEqual(await Promise.all(ended.map((live) => live.closed)), [4401, 4401, 4401]);
    await g.lead.post('/api/admin/templates', g.template);
    assert.deepEqual(await staying.next(), { changed: 'templates', premisesId: null });
  });
});
