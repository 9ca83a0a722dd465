import { findPremises, inScope } from '../access.js';
import { notFound } from '../http/errors.js';
import { pageQuery } from '../http/paging.js';
import { idParams } from '../http/validation.js';
import { timelinePage, unreadCount } from './timeline.js';

export default async function historyRoutes(app) {
  const { db } = app;

  app.get(
    '/api/premises/:id/history',
    { schema: { params: idParams, querystring: pageQuery } },
    async ({ user, params, query }) => {
      const { id: premisesId } = await findPremises(db, user, params.id);
      const [page, unread] = await Promise.all([
        timelinePage(db, user, { ...query, premisesId }),
        unreadCount(db, premisesId),
      ]);
      return { ...page, unread };
    },
  );

  app.post(
    '/api/reports/:id/read',
    { config: { role: 'operator' }, schema: { params: idParams } },
    async ({ user, params }) => {
      const report = await db
        .selectFrom('reports')
        .select('id')
        .where('id', '=', params.id)
        .where(inScope(user, 'reports'))
        .executeTakeFirstOrThrow(() => notFound('report'));
      await db
        .insertInto('reportReads')
        .values({ reportId: report.id, readAt: new Date().toISOString() })
        .onConflict((readBefore) => readBefore.doNothing())
        .execute();
      return { ok: true };
    },
  );
}
