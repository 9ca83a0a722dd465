import { tickSchema } from '../../rules/toDo/schemas.js';
import { findPremises } from '../access.js';
import { idParams } from '../http/validation.js';
import { readToDo, tick } from './list.js';
import { readNews } from './news.js';
import { newsReply, toDoReply } from './replies.js';

const forOperator = (schema) => ({
  config: { role: 'operator' },
  schema: { params: idParams, ...schema },
});

export default async function toDoRoutes(app) {
  const { db } = app;
  const about =
    (read) =>
    async ({ user, params }) =>
      read(db, await findPremises(db, user, params.id));

  app.get('/api/premises/:id/to-do', forOperator({ reply: toDoReply }), about(readToDo));

  app.get('/api/premises/:id/news', forOperator({ reply: newsReply }), about(readNews));

  app.put(
    '/api/premises/:id/ticks',
    forOperator({ body: tickSchema, reply: toDoReply }),
    async ({ user, params, body }) => {
      const list = await db.transaction().execute((trx) => tick(trx, user, params.id, body));
      app.announce('ticks', { localGovId: user.localGovId, premisesId: params.id });
      return list;
    },
  );
}
