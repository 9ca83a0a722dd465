import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { request as httpRequest } from 'node:http';
import { test } from 'node:test';
import sharp from 'sharp';
import { MEGABYTE } from '../../http/bodies.js';
import { eventually } from '../support/eventually.js';
import { plainPicture } from '../support/pictures.js';
import { createSite } from '../support/processes.js';
import { makeReport } from '../support/reports.js';

const MOST_MEGABYTES = 400;
const skip = process.platform !== 'linux' && "A process's peak memory is read from /proc";

const times = (count, make) => Array.from({ length: count }, (_, index) => make(index));
const peakMegabytes = (pid) =>
  /VmHWM:\s+(\d+)/.exec(readFileSync(`/proc/${pid}/status`, 'utf8'))[1] / 1024;

/** Sends `bytes` of a body of `length`. `reply` resolves to the response, or to a socket's error. */
function send(url, { method, bytes, length = bytes.length, ...headers }) {
  const options = { method, headers: { 'content-length': length, ...headers } };
  const request = httpRequest(url, options);
  const reply = new Promise((resolve) =>
    request.on('response', (response) => resolve(response.resume())).on('error', resolve),
  );
  request[length === bytes.length ? 'end' : 'write'](bytes);
  return { reply, drop: () => request.destroy() };
}

test('memory stays bounded, and ordinary calls are served', { skip }, async (t) => {
  const site = await createSite(t, 'SQLite');
  const g = await (await site.open()).government();
  const officers = await Promise.all(times(10, () => g.addOfficer()));
  const server = await site.serve();

  const upload = (index, bytes, more) =>
    send(`${server.url}/api/photos/${randomUUID()}?premisesId=${g.premises.id}`, {
      ...{ method: 'PUT', bytes, 'content-type': 'image/jpeg', ...more },
      authorization: `Bearer ${officers[index % officers.length].accessToken}`,
    });
  const statusOf = async ({ reply }) => (await reply).statusCode;

  const under = (title, load) =>
    t.test(title, async (subtest) => {
      await load(() => makeReport(g, { by: server.as(g.operator) }));
      const peak = Math.round(peakMegabytes(server.pid));
      subtest.diagnostic(`Peak so far: ${peak} MB`);
      assert.ok(peak < MOST_MEGABYTES, `${peak} MB`);
    });

  await under('550 sign-ins that send most of 2 MB, and stall', async (submit) => {
    const bytes = Buffer.alloc(1.9 * MEGABYTE, ' ');
    const body = {
      method: 'POST',
      bytes,
      length: 2 * MEGABYTE,
      'content-type': 'application/json',
    };
    const stalled = times(550, (index) =>
      send(server.url + ['/auth/login', '/nowhere'][index % 2], body),
    );
    await submit();
    for (const status of await Promise.all(stalled.map(statusOf))) {
      assert.ok([404, 413, undefined].includes(status), `${status}`);
    }
    for (const { drop } of stalled) drop();
  });

  await under('small files of many pixels', async (submit) => {
    const progressive = (side) =>
      plainPicture(side, side)
        .jpeg({ progressive: true, chromaSubsampling: '4:4:4', trellisQuantisation: false })
        .toBuffer();
    const files = [
      [await progressive(8000), 413],
      [await progressive(4000), 200],
      [await plainPicture(8000, 8000).jpeg().toBuffer(), 200],
      [
        await plainPicture(12_000, 5300).ensureAlpha(0.5).png({ compressionLevel: 1 }).toBuffer(),
        200,
      ],
    ];
    for (const [bytes, status] of files) {
      const uploads = times(4, (index) => upload(index, bytes));
      await submit();
      assert.deepEqual(
        await Promise.all(uploads.map(statusOf)),
        times(4, () => status),
      );
    }
  });

  await under('40 large uploads at once', async (submit) => {
    const raw = { width: 4000, height: 3000, channels: 3 };
    const bytes = await sharp(randomBytes(36e6), { raw }).jpeg({ quality: 100 }).toBuffer();
    assert.ok(bytes.length > 12 * MEGABYTE);
    const uploads = times(40, (index) => upload(index, bytes));
    await submit();
    const replies = await Promise.all(uploads.map(({ reply }) => reply));
    const outcomes = replies.map(({ statusCode, headers }) => [statusCode, headers['retry-after']]);
    assert.deepEqual(new Set(outcomes.map(String)), new Set(['200,', '503,5']));

    // Uploads that stall take the room, and give it back when they leave.
    const stalled = times(10, (index) =>
      upload(index, bytes.subarray(0, 1000), { length: bytes.length }),
    );
    assert.equal(await Promise.race(stalled.map(statusOf)), 503);
    await submit();
    for (const { drop } of [...uploads, ...stalled]) drop();
    await eventually(async () => {
      const statuses = await Promise.all(times(2, (index) => statusOf(upload(index, bytes))));
      assert.deepEqual(statuses, [200, 200]);
    }, 5);
  });
});
