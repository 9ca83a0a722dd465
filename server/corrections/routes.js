import { correctionMoveSchema } from '../../rules/corrections/schemas.js';
import * as field from '../../rules/fields.js';
import { findPremises } from '../access.js';
import { fetchPage, pageQuery, shortPageQuery } from '../http/paging.js';
import { pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { historyPage } from './history.js';
import { findCorrectionRow, moveCorrection } from './move.js';
import { presentCorrections } from './present.js';
import { correctionReply, entryReply } from './replies.js';

const listQuery = shortPageQuery(50).extend({
  state: field.choice(['current', 'closed']).optional(),
});

export default async function correctionsRoutes(app) {
  const { db } = app;

  app.get(
    '/api/premises/:id/corrections',
    { schema: { params: idParams, querystring: listQuery, reply: pageOf(correctionReply) } },
    async ({ user, params, query: { state, cursor, limit } }) => {
      const premises = await findPremises(db, user, params.id);
      let select = db.selectFrom('corrections').selectAll().where('premisesId', '=', premises.id);
      if (state) select = select.where('closedAt', state === 'closed' ? 'is not' : 'is', null);
      const order =
        state === 'current'
          ? { by: ['corrections.itemCode', 'corrections.id'] }
          : { by: ['corrections.openedAt', 'corrections.id'], direction: 'desc' };
      const page = await fetchPage(select, { ...order, cursor, limit });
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
