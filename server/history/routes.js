import { findPremises } from '../access.js';
import { shortPageQuery } from '../http/paging.js';
import { idParams } from '../http/validation.js';
import { historyReply } from './replies.js';
import { timelinePage } from './timeline.js';
import { unreadAt } from './unread.js';

export default async function historyRoutes(app) {
  const { db } = app;

  app.get(
    '/api/premises/:id/history',
    { schema: { params: idParams, querystring: shortPageQuery(50), reply: historyReply } },
    async ({ user, params, query }) => {
      const { id: premisesId } = await findPremises(db, user, params.id);
      const [page, { reports, records }] = await Promise.all([
        timelinePage(db, user, { ...query, premisesId }),
        unreadAt(db, premisesId),
      ]);
      return { ...page, unread: reports.count + records.count };
    },
  );
}
