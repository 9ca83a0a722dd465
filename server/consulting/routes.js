import { z } from 'zod';
import { consultingStatus } from '../../rules/consulting/progress.js';
import { sessionSchema } from '../../rules/consulting/schemas.js';
import * as field from '../../rules/fields.js';
import { onlyIfTrue } from '../../rules/voids/schemas.js';
import { findPremises } from '../access.js';
import { pageQuery, shortPageQuery } from '../http/paging.js';
import { okReply, pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { overviewPage } from './overview.js';
import { earlierPhotos } from './pairs.js';
import { sessionFor } from './present.js';
import { progressWithAdvice } from './progress.js';
import {
  overviewReply,
  programmesReply,
  sessionReply,
  versionReply,
  wholeSessionReply,
} from './replies.js';
import { saveSession } from './save.js';
import {
  findSession,
  markSessionRead,
  matchingSessions,
  readSession,
  readVersions,
  sessionPage,
  wholeSession,
} from './sessions.js';

const recordsQuery = shortPageQuery(50);
export const sessionsQuery = recordsQuery.extend({
  premisesId: field.recordId.optional(),
  voided: onlyIfTrue,
});
const overviewQuery = pageQuery.extend({
  status: field.choice(['inProgress', 'completed']).optional(),
});
const readSchema = z.object({ revision: z.int32().min(1) });

export default async function consultingRoutes(app) {
  const { db } = app;
  const announce = (changed, { localGovId, premisesId }) =>
    app.announce(changed, { localGovId, premisesId });

  app.put(
    '/api/consulting-sessions/:id',
    {
      config: { role: 'officer', consultants: true },
      schema: { params: idParams, body: sessionSchema, reply: wholeSessionReply },
    },
    async ({ user, params, body }) => {
      const { row, changed } = await db
        .transaction()
        .execute((trx) => saveSession(trx, user, params.id, body));
      for (const subject of changed) announce(subject, row);
      return wholeSession(db, row);
    },
  );

  app.get(
    '/api/consulting-sessions',
    { schema: { querystring: sessionsQuery, reply: pageOf(sessionReply) } },
    async ({ user, query }) => {
      if (query.premisesId) await findPremises(db, user, query.premisesId);
      const page = await sessionPage(matchingSessions(db, user, query), query);
      return { ...page, items: page.items.map((row) => sessionFor(user, row)) };
    },
  );

  app.get(
    '/api/consulting-sessions/:id',
    { schema: { params: idParams, reply: wholeSessionReply } },
    ({ user, params }) => readSession(db, user, params.id),
  );

  app.get(
    '/api/consulting-sessions/:id/versions',
    { schema: { params: idParams, querystring: recordsQuery, reply: pageOf(versionReply) } },
    ({ user, params, query }) => readVersions(db, user, params.id, query),
  );

  app.post(
    '/api/consulting-sessions/:id/read',
    {
      config: { role: 'operator' },
      schema: { params: idParams, body: readSchema, reply: okReply },
    },
    async ({ user, params, body }) => {
      const row = await findSession(db, user, params.id);
      const isNews = await db
        .transaction()
        .execute((trx) => markSessionRead(trx, user, row, body.revision));
      if (isNews) announce('consulting-sessions', row);
      return { ok: true };
    },
  );

  app.get(
    '/api/premises/:id/programmes',
    { schema: { params: idParams, reply: programmesReply } },
    async ({ user, params }) => {
      const premises = await findPremises(db, user, params.id);
      const programmes = await progressWithAdvice(db, premises.id);
      return {
        consultingStatus: consultingStatus(programmes),
        programmes,
        earlierPhotos: await earlierPhotos(db, premises.id),
      };
    },
  );

  app.get(
    '/api/consulting-progress',
    { schema: { querystring: overviewQuery, reply: pageOf(overviewReply) } },
    ({ user, query }) => overviewPage(db, user, query),
  );
}
