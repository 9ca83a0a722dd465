import assert from 'node:assert/strict';
import { rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import { WITHOUT_POSTGRES } from '../support/engines.js';
import { createSite, succeed, testOnEachEngine } from '../support/processes.js';
import { createPostgresDatabase } from '../support/server.js';

const NEW_PASSWORD = 'pickled radish at noon';

async function backedUp(t, engine) {
  const site = await createSite(t, engine);
  const server = await site.open();
  const g = await server.government();
  const before = new Date().toISOString();
  const file = join(site.folder, 'night.db');
  await succeed(site, 'backup', file);
  const between = [before, new Date().toISOString()];
  async function restore(...options) {
    await server.close();
    await succeed(site, 'restore', file, '--overwrite', ...options);
    return (await site.open()).anonymous;
  }
  return { site, server, g, file, between, restore };
}

const signIn = (caller, { loginId }, password) => caller.post('/auth/login', { loginId, password });
const refresh = (caller, { refreshToken }) => caller.post('/auth/refresh', { refreshToken });
const outcome = ({ status, body }) => body.error ?? status;
const bearer = ({ accessToken }) => ({ authorization: `Bearer ${accessToken}` });

testOnEachEngine(
  'a restore ends sign-ins, and undoes no disabling or password',
  async (t, engine) => {
    const { g, between, restore } = await backedUp(t, engine);
    const { password } = g.officer;
    const begunSince = (await signIn(g.lead, g.lead, password)).body;
    assert.equal(begunSince.lastRestore, null);
    await g.lead.patch(`/api/admin/users/${g.operator.user.id}`, { active: false });
    await g.officer.post('/auth/password', {
      currentPassword: password,
      newPassword: NEW_PASSWORD,
    });

    const caller = await restore();
    assert.equal(outcome(await refresh(caller, g.lead)), 'restored');
    assert.equal(outcome(await refresh(caller, begunSince)), 'restored');
    assert.equal((await caller.get('/api/reports', undefined, bearer(g.lead))).status, 401);
    assert.equal(outcome(await refresh(caller, g.operator)), 'disabled');
    assert.equal(outcome(await signIn(caller, g.operator, password)), 'disabled');
    assert.equal(outcome(await signIn(caller, g.officer, password)), 'wrongCredentials');
    assert.equal(outcome(await signIn(caller, g.officer, NEW_PASSWORD)), 200);

    const { body: lead, headers } = await signIn(caller, g.lead, password);
    const { id, backupTakenAt, restoredAt } = lead.lastRestore;
    const times = [between[0], backupTakenAt, between[1], restoredAt];
    assert.deepEqual(times, times.toSorted());
    assert.equal(headers['x-restore-id'], id);
    const asLead = async (url) => (await caller.get(url, undefined, bearer(lead))).body;
    assert.deepEqual((await asLead('/api/admin/server')).lastRestore, lead.lastRestore);
    assert.equal((await asLead('/api/admin/log')).items[0].act, 'databaseRestored');

    await caller.post('/auth/logout', { refreshToken: lead.refreshToken });
    assert.equal(outcome(await refresh(caller, lead)), 'signedOut');
  },
);

testOnEachEngine('keeping sign-ins brings back none that had ended', async (t, engine) => {
  const { g, restore } = await backedUp(t, engine);
  const begunSince = (await signIn(g.lead, g.lead, g.lead.password)).body;
  await g.officer.post('/auth/logout', { refreshToken: g.officer.refreshToken });
  const caller = await restore('--keep-sign-ins');
  assert.equal((await caller.get('/api/reports', undefined, bearer(g.operator))).status, 200);
  assert.ok((await refresh(caller, begunSince)).body.lastRestore.id);
  assert.equal((await refresh(caller, g.officer)).status, 401);
});

test('a restore undoes no change of who leads', async (t) => {
  const { g, restore } = await backedUp(t, 'SQLite');
  await g.lead.patch(`/api/admin/users/${g.officer.user.id}`, { isAdmin: true });
  await g.officer.patch(`/api/admin/users/${g.lead.user.id}`, { isAdmin: false });
  const caller = await restore();
  const leads = async (one) => (await signIn(caller, one, one.password)).body.user.isAdmin;
  assert.deepEqual([await leads(g.lead), await leads(g.officer)], [false, true]);
});

test('a lead officer who took over since the backup is still there', async (t) => {
  const { g, restore } = await backedUp(t, 'SQLite');
  const successor = await g.addOfficer({ isAdmin: true });
  await successor.patch(`/api/admin/users/${g.lead.user.id}`, { active: false });
  const caller = await restore();
  assert.equal(outcome(await signIn(caller, g.lead, g.lead.password)), 'disabled');
  assert.equal((await signIn(caller, successor, successor.password)).body.user.isAdmin, true);
});

test('a database that is older than the backup does not put back its own passwords', async (t) => {
  const { site, g, file } = await backedUp(t, 'SQLite');
  const standby = await createSite(t, 'SQLite');
  await succeed(standby, 'restore', file);
  const reset = await g.lead.post(`/api/admin/users/${g.officer.user.id}/password`);
  await succeed(site, 'backup', file, '--overwrite');
  await succeed(standby, 'restore', file, '--overwrite');
  const { anonymous } = await standby.open();
  assert.equal(outcome(await signIn(anonymous, g.officer, reset.body.temporaryPassword)), 200);
});

testOnEachEngine('a restore by other means can be marked afterwards', async (t, engine) => {
  const { site, server, g } = await backedUp(t, engine);
  await server.close();
  await succeed(site, 'after-restore');
  assert.equal(outcome(await refresh((await site.open()).anonymous, g.officer)), 'restored');
});

test('SQLite refuses once moved, but not after a trial', { skip: WITHOUT_POSTGRES }, async (t) => {
  const { site, g, file } = await backedUp(t, 'SQLite');
  const { url: DATABASE_URL, drop } = await createPostgresDatabase();
  t.after(drop);
  const restore = (...options) => site.run(['restore', file, ...options], { DATABASE_URL });
  const lead = `Riverside District: ${g.lead.loginId} (Lead Officer)\n`;

  assert.equal((await restore()).code, 0);
  assert.equal(await succeed(site, 'accounts'), lead);

  assert.equal((await restore('--overwrite', '--keep-sign-ins')).code, 0);
  const { code, stderr } = await site.run(['serve']);
  assert.equal(code, 1);
  assert.match(stderr, /moved to PostgreSQL .* set DATABASE_URL/);
  assert.equal((await site.run(['accounts'], { DATABASE_URL })).stdout, lead);

  rmSync(/delete (.+)\.$/m.exec(stderr)[1]);
  assert.equal(await succeed(site, 'accounts'), lead);
});
