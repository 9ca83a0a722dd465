import assert from 'node:assert/strict';

const urlOf = (record) =>
  `/api/${record.programme ? 'consulting-sessions' : 'reports'}/${record.id}/void`;

export const REASON = 'This was the restaurant next door';

async function succeeded(call) {
  const { status, body } = await call;
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}

/** Voids a report or a consulting record, and gives it as it then reads. */
export const voidRecord = (actor, record) =>
  succeeded(actor.post(urlOf(record), { reason: REASON }));

export const undoVoid = (actor, record) => succeeded(actor.delete(urlOf(record)));
