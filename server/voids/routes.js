import { copySchema, voidSchema } from '../../rules/voids/schemas.js';
import { assessmentReply } from '../assessments/replies.js';
import { idParams } from '../http/validation.js';
import { endVoidRequest, requestVoid, setVoided } from './change.js';
import { copyReport } from './copy.js';
import { REPORTS, SESSIONS } from './kinds.js';
import { previewReply, previewVoid } from './preview.js';
import { recentlyVoided, recentReply } from './recent.js';

const forOfficers = (reply, body, role = 'officer') => ({
  config: { role, consultants: true },
  schema: { params: idParams, reply, ...(body && { body }) },
});

export default async function voidsRoutes(app) {
  const { db } = app;

  /** POST does `change` with a reason, and DELETE does `undo`. Both answer with the record. */
  function addPair(url, { kind, role, change, undo, alsoChanges = [] }) {
    async function write(step, { user, params: { id } }, reason) {
      const row = await db.transaction().execute((trx) => step(trx, { user, kind, id, reason }));
      const where = { localGovId: row.localGovId, premisesId: row.premisesId };
      for (const subject of [kind.subject, ...alsoChanges]) app.announce(subject, where);
      return kind.read(db, user, id);
    }
    app.post(url, forOfficers(kind.reply, voidSchema, role), (request) =>
      write(change, request, request.body.reason),
    );
    app.delete(url, forOfficers(kind.reply, null, role), (request) => write(undo, request));
  }

  for (const kind of [REPORTS, SESSIONS]) {
    const url = `/api/${kind.subject}/:id/void`;
    addPair(url, {
      kind,
      role: kind.role,
      change: setVoided,
      undo: setVoided,
      alsoChanges: ['voids'],
    });
    app.get(`${url}-preview`, forOfficers(previewReply), ({ user, params: { id } }) =>
      previewVoid(db, { user, kind, id }),
    );
  }

  app.get('/api/voids', { schema: { reply: recentReply } }, ({ user }) => recentlyVoided(db, user));

  addPair('/api/reports/:id/void-request', {
    kind: REPORTS,
    change: requestVoid,
    undo: endVoidRequest,
  });

  app.post(
    '/api/reports/:id/copy',
    forOfficers(assessmentReply, copySchema),
    ({ user, params, body }) =>
      db.transaction().execute((trx) => copyReport(trx, { user, reportId: params.id, ...body })),
  );
}
