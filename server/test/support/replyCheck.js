import assert from 'node:assert/strict';

// Columns that handlers read with the rest of a row, and that replies leave out on purpose.
const INTERNAL_FIELDS = new Set([
  'replayedTo',
  'lastReceivedAt',
  'reportsReceived',
  'selfSubmittedAt',
  'unreadSince',
  'searchKey',
  'consultedIds',
]);

const parsed = (json) =>
  JSON.parse(json, (name, value) => (INTERNAL_FIELDS.has(name) ? undefined : value));

/** Fails each call whose reply schema drops or changes something that the handler returned. */
export function checkReplies(app) {
  app.addHook('preSerialization', async (request, reply, payload) => {
    const [sent, returned] = [reply.serialize(payload), JSON.stringify(payload)].map(parsed);
    try {
      assert.deepEqual(sent, returned);
    } catch (error) {
      const route = `${request.method} ${request.routeOptions.url}`;
      throw new Error(`The reply schema of ${route} does not fit its handler. ${error.message}`);
    }
    return payload;
  });
}
