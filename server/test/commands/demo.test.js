import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { before, test } from 'node:test';
import { APPOINTMENT_STATUSES } from '../../../rules/appointments/transitions.js';
import {
  ASSESSMENT_TYPES,
  CONSULTING_STATUSES,
  DESIGNATIONS,
  REPORT_VERDICTS,
} from '../../../rules/vocabulary.js';
import { seedBackdrop } from '../../../scripts/demo/backdrop/seedBackdrop.js';
import { seedDemo } from '../../../scripts/demo/seedDemo.js';
import { onEachEngine } from '../support/engines.js';

const assertCovers = (records, field, values) =>
  assert.deepEqual(new Set(records.map((record) => record[field])), new Set(values), field);

onEachEngine('the demo', (server) => {
  let demo;
  before(async () => {
    demo = await seedDemo(server.app);
  });

  async function readerFor(loginId) {
    const { body } = await server.anonymous.post('/auth/login', {
      loginId,
      password: demo.password,
    });
    return (url) =>
      server.anonymous.get(url, undefined, { authorization: `Bearer ${body.accessToken}` });
  }

  for (const language of ['en', 'ko']) {
    test(`its officer has records of every kind to see (${language})`, async () => {
      const { officer, premises } = demo.governments[language];
      const read = await readerFor(officer);
      const list = async (url) => (await read(url)).body.items;

      const reports = await list('/api/reports');
      assertCovers(reports, 'type', ASSESSMENT_TYPES);
      assertCovers(reports, 'verdict', REPORT_VERDICTS);
      assertCovers(await list('/api/appointments'), 'status', APPOINTMENT_STATUSES);
      const all = await list('/api/premises');
      assert.equal(all.length, Object.keys(premises).length);
      assertCovers(all, 'designation', DESIGNATIONS);
      assertCovers(all, 'consultingStatus', CONSULTING_STATUSES);
      for (const view of ['due', 'toVerify', 'ineligible']) {
        assert.notEqual((await list(`/api/premises?view=${view}`)).length, 0, view);
      }
    });
  }

  test('its main operator has a draft, corrections in each state, and an amended record with a photo', async () => {
    const { id, loginId, draftIds } = demo.governments.en.premises.noodles;
    const read = await readerFor(loginId);
    const list = async (url) => (await read(url)).body.items;

    assertCovers(await list('/api/assessments'), 'id', draftIds);
    const current = await list(`/api/premises/${id}/corrections?state=current`);
    const closed = await list(`/api/premises/${id}/corrections?state=closed`);
    assertCovers([...current, ...closed], 'status', ['open', 'fixed', 'verified']);
    const [newest] = await list('/api/consulting-sessions');
    assert.equal(newest.revision, 2);
    const photo = await read(`/api/photos/${newest.photoIds[0]}`);
    assert.equal(photo.headers['content-type'], 'image/jpeg');
  });

  test('its backdrop leaves a year of reports, closed premises and a voided report', async () => {
    const { en } = demo.governments;
    await seedBackdrop(server.app, { en }, 150);
    const read = await readerFor(en.officer);
    const list = async (url) => (await read(url)).body.items;

    assert.equal((await list('/api/neighbourhoods')).length, 12);
    assert.notEqual((await list('/api/premises?closed=true')).length, 0);
    const reports = await list('/api/reports?voided=true&limit=500');
    assert.equal(reports.filter((report) => report.voided).length, 1);
    assert.ok(new Set(reports.map(({ createdAt }) => createdAt.slice(0, 7))).size >= 10);
  });
});

test('the demo prints sign-ins that work, on loopback and on its own data whatever is set', async (t) => {
  const entry = new URL('../../../scripts/demo/serveDemo.js', import.meta.url);
  const script = `import(${JSON.stringify(entry)}).then((demo) => demo.serveDemo({ premisesCount: 60 }))`;
  const env = { ...process.env, PORT: '0', HOST: '127.0.0.2', DATABASE_URL: 'not a database' };
  const child = spawn(process.execPath, ['-e', script], {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  t.after(() => child.kill());

  let printed = '';
  for await (const text of child.stdout.setEncoding('utf8')) {
    printed += text;
    if (/Listening on .*\n/.test(printed)) break;
  }
  const [url] = printed.match(/http:\/\/127\.0\.0\.1:\d+/);
  const [, password] = printed.match(/Password for all: (\S+)/);
  const loginIds = [...printed.matchAll(/^ {2}(\S+)/gm)].map(([, loginId]) => loginId);
  assert.equal(loginIds.length, 12);
  for (const loginId of loginIds) {
    const reply = await fetch(`${url}/auth/login`, {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify({ loginId, password }),
    });
    assert.equal((await reply.json()).user.mustChangePassword, false, loginId);
  }
});
