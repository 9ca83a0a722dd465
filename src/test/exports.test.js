import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { exported } from '../../server/test/support/exports.js';
import { startStandIn } from '../../server/test/support/standIn.js';
import createClient from '../api/createClient.js';
import { receiveExport } from '../api/exports.js';

const server = await startStandIn();
after(() => server.close());
const { officer } = await server.government();

/** Gives an export's first `kept` bytes, seven at a time, and ends as Android does: with no error. */
const fetchCutTo = (kept) => async (url, options) => {
  const reply = await fetch(url, options);
  if (!url.includes('/exports/')) return reply;
  const bytes = Buffer.from(await reply.arrayBuffer()).subarray(0, kept);
  const starts = Array.from({ length: Math.ceil(bytes.length / 7) }, (_, at) => at * 7);
  return new Response(ReadableStream.from(starts.map((at) => bytes.subarray(at, at + 7))), reply);
};

async function received(format, kept) {
  const client = createClient({ baseUrl: server.url, fetch: fetchCutTo(kept) });
  await client.signIn(officer.loginId, officer.password);
  const pieces = [];
  const request = { name: 'premises', format, receipt: 'made-up-by-the-device' };
  await receiveExport(client, request, (piece) => pieces.push(piece));
  return Buffer.concat(pieces);
}

test('a whole export is saved without its receipt', async () => {
  assert.deepEqual(await received('csv'), await exported(officer, 'premises.csv'));
});

test('a cut export is never taken for a whole one', async () => {
  const endOfHeader = (await exported(officer, 'premises.csv')).indexOf('\n') + 1;
  for (const format of ['csv', 'xlsx']) {
    for (const kept of [0, 5, endOfHeader, -30, -1]) {
      await assert.rejects(received(format, kept), { kind: 'offline' });
    }
  }
});
