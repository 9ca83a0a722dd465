import { correctionMoveSchema } from '../../rules/corrections/schemas.js';
import { findPremises } from '../access.js';
import { pageQuery, shortPageQuery } from '../http/paging.js';
import { pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { historyPage } from './history.js';
import { correctionFilters, correctionPage, matchingCorrections } from './list.js';
import { findCorrectionRow, moveCorrection } from './move.js';
import { presentCorrections } from './present.js';
import { correctionReply, entryReply } from './replies.js';

const listQuery = shortPageQuery(50).extend(correctionFilters);

export default async function correctionsRoutes(app) {
  const { db } = app;

  app.get(
    '/api/premises/:id/corrections',
    { schema: { params: idParams, querystring: listQuery, reply: pageOf(correctionReply) } },
    async ({ user, params, query }) => {
      const premises = await findPremises(db, user, params.id);
      const filters = { ...query, premisesId: premises.id };
      const page = await correctionPage(matchingCorrections(db, user, filters), filters);
      return { ...page, items: await presentCorrections(db, page.items) };
    },
  );

  app.get(
    '/api/corrections/:id/history',
    { schema: { params: idParams, querystring: pageQuery, reply: pageOf(entryReply) } },
    async ({ user, params, query }) =>
      historyPage(db, (await findCorrectionRow(db, user, params.id)).id, query),
  );

  app.post(
    '/api/corrections/:id/status',
    {
      config: { consultants: false },
      schema: { params: idParams, body: correctionMoveSchema, reply: correctionReply },
    },
    async ({ user, params, body }) => {
      const correction = await db
        .transaction()
        .execute((trx) => moveCorrection(trx, user, params.id, body));
      const { localGovId, premisesId } = correction;
      app.announce('corrections', { localGovId, premisesId });
      return correction;
    },
  );
}
