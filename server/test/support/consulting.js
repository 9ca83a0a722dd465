import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const sessionUrl = (id) => `/api/consulting-sessions/${id}`;

export const sessionBody = (premises, more) => ({
  premisesId: premises.id,
  programme: 'cleaning',
  date: '2026-03-01',
  step: 'diagnosis',
  findings: 'Grease has built up on the hood filters.',
  recommendations: 'Soak the filters every Friday.',
  ...more,
});

/** Saves a consulting record as the government's officer, and returns it. */
export async function recordSession(g, { id = randomUUID(), premises = g.premises, ...more } = {}) {
  const { status, body } = await g.officer.put(sessionUrl(id), sessionBody(premises, more));
  assert.equal(status, 200, JSON.stringify(body));
  return body;
}
