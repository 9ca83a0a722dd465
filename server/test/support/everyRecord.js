import { randomUUID } from 'node:crypto';
import { accessRows, allowedMembers, sendAs } from './accessRows.js';
import { sessionBody, sessionUrl } from './consulting.js';
import { plainPicture } from './pictures.js';
import { makeReport } from './reports.js';
import { voidRecord } from './voids.js';

// These would sign the sample's own accounts out, or take away what was just made.
const UNDOING = /^DELETE|\/auth\/|\/admin\/users\//;

/**
 * Fills a government with records of every kind, by making each call of the access table.
 * Returns the URLs that then read something, with the member who may read each.
 */
export async function fillWithEveryRecord(g) {
  const reads = [];
  for (const row of accessRows.filter(
    ({ route, allow }) => !UNDOING.test(route) && allow[0] !== 'anyone',
  )) {
    const [member] = allowedMembers(row);
    const call = await row.prepare(g, g[member]);
    const { status, body, headers } = await sendAs(g[member], row, call);
    if (status >= 300) throw new Error(`${row.route} answered ${status}: ${body.message}`);
    // A workbook holds the time at which it was made, so files are not compared.
    const isJson = headers['content-type'].includes('json');
    if (row.route.startsWith('GET') && isJson) reads.push({ member, url: call.url });
  }
  await g.lead.post('/auth/login', { loginId: g.lead.loginId, password: g.lead.password });
  await voidRecord(g.lead, await makeReport(g, { basic: { B04: 'correction' } }));
  const amended = sessionUrl(randomUUID());
  for (const findings of ['Greasy hood', 'Greasy hood and filter']) {
    await g.officer.put(amended, sessionBody(g.premises, { findings }));
  }
  const photoId = randomUUID();
  const picture = await plainPicture(64, 48).jpeg().toBuffer();
  const asJpeg = { 'content-type': 'image/jpeg' };
  await g.operator.put(`/api/photos/${photoId}?premisesId=${g.premises.id}`, picture, asJpeg);
  const extras = { B01: { note: '보건증 만료 🍜 "1명"', photoIds: [photoId] } };
  const report = await makeReport(g, { general: 79.5, basic: { B01: 'correction' }, extras });
  const urls = [`/api/photos/${photoId}`, `/api/reports/${report.id}`];
  return [...reads, ...urls.map((url) => ({ member: 'officer', url }))];
}
