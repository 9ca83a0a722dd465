import assert from 'node:assert/strict';
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, before, test } from 'node:test';
import { brotliCompressSync, brotliDecompressSync } from 'node:zlib';
import { declaredRoutes } from '../support/declaredRoutes.js';
import { openServer } from '../support/server.js';

const PAGE = '<!doctype html><title>App</title>';
const SCRIPT = '/index-0123456789abcdef0123456789abcdef.js';

const folder = mkdtempSync(join(tmpdir(), 'food-hygiene-web-'));
const logLines = [];
let server;

before(async () => {
  const webRoot = join(folder, 'dist');
  mkdirSync(webRoot);
  writeFileSync(join(folder, 'outside.txt'), 'not for the web');
  writeFileSync(join(webRoot, 'index.html'), PAGE);
  writeFileSync(join(webRoot, 'sw.js'), '// worker');
  writeFileSync(join(webRoot, SCRIPT), '// app');
  writeFileSync(join(webRoot, `${SCRIPT}.br`), brotliCompressSync('// app'));
  const logger = { level: 'warn', stream: { write: (line) => logLines.push(line) } };
  server = await openServer({ webRoot, logger, sentryDsn: 'https://key@crashes.example.org/1' });
});

after(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

const get = (url, headers) => server.anonymous.get(url, undefined, headers);

test("the app's URLs get its page, fresh each time", async () => {
  for (const url of ['/', '/reports/abc', '/premises?q=a.b', '/admin/accounts']) {
    const { status, body, headers } = await get(url);
    assert.deepEqual(
      [status, String(body), headers['cache-control']],
      [200, PAGE, 'no-cache'],
      url,
    );
  }
  assert.equal((await get('/sw.js')).headers['cache-control'], 'no-cache');
});

test('an unknown call or file never gets the page', async () => {
  for (const url of [
    '/api',
    '/api/nothing',
    '/auth/login',
    '/gone.js',
    '/..%2foutside.txt',
    '/%',
  ]) {
    const { status, body } = await get(url);
    assert.ok(status >= 400 && status < 500 && body.error && body.message, `${url}: ${status}`);
  }
  assert.equal((await server.anonymous.post('/reports')).status, 404);
});

test('a file named by its content is sent compressed, to be kept', async () => {
  const { body, headers } = await get(SCRIPT, { 'accept-encoding': 'gzip, br' });
  assert.equal(String(brotliDecompressSync(body)), '// app');
  assert.match(headers['cache-control'], /immutable/);
  assert.match(headers.vary, /accept-encoding/i);
  assert.equal(String((await get(SCRIPT)).body), '// app');
});

test('the content policy runs only our scripts, and still suits plain HTTP', async () => {
  const { headers } = await get('/');
  const policy = headers['content-security-policy'];
  assert.match(policy, /^default-src 'self';/);
  assert.match(policy, /connect-src [^;]*https:\/\/crashes\.example\.org/);
  assert.doesNotMatch(policy, /script-src|upgrade-insecure-requests/);
  assert.equal(headers['x-content-type-options'], 'nosniff');
});

test("replies, refusals too, are not cached and tell the server's time", async () => {
  for (const url of ['/api/health', '/api/reports']) {
    const { headers } = await get(url);
    assert.equal(headers['cache-control'], 'no-store');
    assert.ok(Math.abs(headers['x-server-time'] - Date.now()) < 60_000);
  }
});

test('a broken, oversized or foreign body is refused with its cause', async () => {
  const send = async (text, type = 'application/json') => {
    const reply = await server.anonymous.post('/auth/login', text, { 'content-type': type });
    return [reply.status, reply.body.error];
  };
  assert.deepEqual(await send('{"loginId":'), [400, 'brokenJson']);
  assert.deepEqual(await send(''), [400, 'badInput']);
  assert.deepEqual(await send(`"${'x'.repeat(3e6)}"`), [413, 'bodyTooLarge']);
  assert.deepEqual(await send('{}', 'text/plain'), [415, 'unsupportedType']);
});

test('the OpenAPI description has every call, with its input, its reply and who may send it', async () => {
  const { paths } = (await get('/api/openapi.json')).body;
  const calls = (await declaredRoutes(server.db)).filter((route) => route !== 'GET /api/live');
  for (const [method, url] of calls.map((route) => route.split(' '))) {
    assert.ok(paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()], `${method} ${url}`);
  }
  const { schema } = paths['/api/reports'].get.responses[200].content['application/json'];
  assert.equal(schema.properties.items.items.properties.total.type, 'number');
  const { requestBody, security } = paths['/api/admin/premises'].post;
  const { required } = requestBody.content['application/json'].schema;
  assert.deepEqual([required, security], [['name', 'bizRegNo', 'category'], [{ bearer: [] }]]);
});

test('a failure is logged without what was sent, and answered without its details', async () => {
  const { lead } = await server.government();
  await server.db.schema.dropTable('adminActs').execute();
  const { status, body } = await lead.patch('/api/admin/government?q=Secret', { name: 'Secret' });
  assert.deepEqual([status, body.error], [500, 'serverError']);
  assert.doesNotMatch(body.message, /adminActs/);
  assert.match(logLines.join(), /adminActs/);
  assert.doesNotMatch(logLines.join(), new RegExp(`Secret|${lead.accessToken}`));
});
