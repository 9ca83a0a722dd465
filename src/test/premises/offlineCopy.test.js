import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { seedGovernment } from '../../../bench/support/seed.js';
import { OFFLINE_PREMISES_LIMIT } from '../../../rules/premises/offlineDay.js';
import { dueLines } from '../../../rules/premises/views.js';
import { makeAppointment } from '../../../server/test/support/appointments.js';
import { enrolmentsOf } from '../../../server/test/support/enrolments.js';
import { makeReport } from '../../../server/test/support/reports.js';
import { openServer } from '../../../server/test/support/server.js';
import createOfflineCopy from '../../stores/offlineCopy/createOfflineCopy.js';

const server = await openServer();
after(() => server.close());

function deviceOf({ officer, timeZone }, stored = new Map()) {
  const device = { stored, replies: [], user: officer.user };
  async function bodyOf(sent) {
    const { status, body } = await sent;
    assert.equal(status, 200);
    device.replies.push(body);
    return body;
  }
  const api = {
    user: () => device.user,
    restoreId: () => null,
    get: (path, { params } = {}) => bodyOf(officer.get(`${path}?${new URLSearchParams(params)}`)),
    post: (path, body) => bodyOf(officer.post(path, body)),
  };
  const storage = {
    getItem: async (key) => stored.get(key) ?? null,
    setItem: async (key, text) => stored.set(key, text),
    removeItem: async (key) => stored.delete(key),
  };
  const day = createOfflineCopy({ api, storage, userId: officer.user.id });
  return Object.assign(device, day, {
    update: (opened = []) => day.refresh({ opened, lines: dueLines(Date.now(), timeZone) }),
    find: (id) => day.store.getState().copy.premises.find((premises) => premises.id === id),
  });
}

const another = async (g, profile) => ({ ...g, ...(await g.addPremises(profile)) });

test('5,000 premises fit, outlive a restart, and stay fresh with one small request', async () => {
  const g = await server.government();
  const [first] = await seedGovernment(server.db, g, { premises: 5000 });
  const stored = new Map();
  await deviceOf(g, stored).update();

  const restarted = deviceOf(g, stored);
  await restarted.restore();
  assert.equal(restarted.store.getState().copy.premises.length, 5001);
  await g.lead.patch(`/api/admin/premises/${first.id}`, { name: 'Renamed' });
  await restarted.update();
  assert.equal(restarted.find(first.id).name, 'Renamed');
  assert.deepEqual(
    restarted.replies.map(({ rows }) => rows.length),
    [2],
  );
});

test('findings are kept for due, scheduled and opened premises, and follow new reports', async () => {
  const due = await server.government();
  const [booked, opened, other] = await Promise.all(
    [1, 2, 3].map(() => another(due, { designation: 'none' })),
  );
  for (const place of [due, booked, opened, other]) await makeReport(place, { type: 'consulting' });
  const appointment = await makeAppointment(booked);
  const device = deviceOf(due);
  const keptFor = ({ premises }) => device.readFindings(premises.id);
  await device.update([opened.premises]);
  const kept = await Promise.all([due, booked, opened, other].map(keptFor));
  assert.deepEqual(kept.map(Boolean), [true, true, true, false]);

  const own = await makeReport(due);
  await due.officer.post(`/api/appointments/${appointment.id}/status`, { status: 'cancelled' });
  await device.update();
  assert.equal((await keptFor(due)).self.reportId, own.id);
  assert.deepEqual(
    [device.find(booked.premises.id).nextAppointment, await keptFor(booked)],
    [null, null],
  );
});

test('past the limit, the scheduled, opened and due premises are the ones kept', async () => {
  const due = await server.government({ premises: { name: '힣 due' } });
  const [booked, opened, other] = await Promise.all(
    [1, 2, 3].map((number) => another(due, { name: `힣 ${number}`, designation: 'none' })),
  );
  await makeAppointment(booked);
  await seedGovernment(server.db, due, { premises: OFFLINE_PREMISES_LIMIT + 1000 });
  const device = deviceOf(due);
  const { premises, total } = await device.update([opened.premises]);
  assert.deepEqual(
    [premises.length, total],
    [OFFLINE_PREMISES_LIMIT, OFFLINE_PREMISES_LIMIT + 1004],
  );
  const isKept = (place) => Boolean(device.find(place.premises.id));
  assert.deepEqual([due, booked, opened, other].map(isKept), [true, true, true, false]);
});

test('a download that ends after signing out leaves nothing on the device', async () => {
  const device = deviceOf(await server.government());
  const updating = device.update();
  device.user = null;
  await updating;
  assert.equal(device.stored.size, 0);
});

test('a copy that was only half written is downloaded afresh', async () => {
  const g = await server.government();
  const { stored, update } = deviceOf(g);
  await update();
  const listKey = [...stored.keys()].find((key) => key.endsWith('list'));
  stored.set(listKey, stored.get(listKey).slice(0, 100));
  assert.equal((await deviceOf(g, stored).update()).premises[0].id, g.premises.id);
});

test('a copy that lacks a column of this release opens, and is then downloaded whole', async () => {
  const g = await server.government();
  const [unchanged] = await seedGovernment(server.db, g, { premises: 3 });
  const stored = new Map();
  await deviceOf(g, stored).update();
  for (const [key, text] of stored) stored.set(key, text.replace('"failedFollowUpAt"', '"old"'));

  const upgraded = deviceOf(g, stored);
  await upgraded.restore();
  assert.equal(upgraded.find(unchanged.id).name, unchanged.name);
  await upgraded.update();
  assert.ok('failedFollowUpAt' in upgraded.find(unchanged.id));
});

test('a premises leaves the copy when it closes, even one just opened, and returns on reopening', async () => {
  const g = await server.government();
  const { id } = g.premises;
  await makeReport(g);
  const device = deviceOf(g);
  await device.update();
  await g.lead.patch(`/api/admin/premises/${id}`, { closedOn: '2026-01-05' });
  await device.update([g.premises]);
  assert.deepEqual([device.find(id), await device.readFindings(id)], [undefined, null]);
  await g.lead.patch(`/api/admin/premises/${id}`, { closedOn: null });
  await device.update();
  assert.ok(device.find(id));
});

test("a premises that is taken from a consultant leaves their device's copy", async () => {
  const g = await server.government();
  const { premises: kept } = await g.addPremises();
  const consultant = await g.addConsultant(g.premises, kept);
  const device = deviceOf({ ...g, officer: consultant });
  async function idsAfterUpdate() {
    device.user = (await consultant.get('/api/account')).body;
    return new Set((await device.update()).premises.map(({ id }) => id));
  }
  assert.deepEqual(await idsAfterUpdate(), new Set([g.premises.id, kept.id]));
  const [{ id }] = await enrolmentsOf(g);
  await g.officer.patch(`/api/enrolments/${id}`, { officerId: g.officer.user.id });
  assert.deepEqual(await idsAfterUpdate(), new Set([kept.id]));
});
