import { z } from 'zod';
import * as field from '../../rules/fields.js';
import { planSchema, VISIT_STATUSES, visitEditSchema } from '../../rules/visits/schemas.js';
import { findPremises } from '../access.js';
import { pageQuery } from '../http/paging.js';
import { listOf, object, pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { listVisits } from './read.js';
import { plannedVisitReply as reply } from './replies.js';
import { cancelVisit, moveVisit, planVisits } from './write.js';

const URL = '/api/planned-visits';

const forOfficers = (schema) => ({ config: { role: 'officer' }, schema });

export const listQuery = pageQuery.extend({
  premisesId: field.recordId.optional(),
  officerId: field.recordId.optional(),
  status: field.choice(VISIT_STATUSES).optional(),
  current: z.stringbool('invalidChoice').optional(),
  month: field.month.optional(),
});

const list = forOfficers({ querystring: listQuery, reply: pageOf(reply) });
const planning = forOfficers({ body: planSchema, reply: object({ items: listOf(reply) }) });
const cancelling = forOfficers({ params: idParams, reply });
const moving = forOfficers({ ...cancelling.schema, body: visitEditSchema });

export default async function plannedVisitRoutes(app) {
  const { db } = app;

  async function write(user, change, ...input) {
    const written = await db.transaction().execute((trx) => change(trx, user, ...input));
    app.announce('planned-visits', { localGovId: user.localGovId, officialsOnly: true });
    return written;
  }

  app.get(URL, list, async ({ user, query }) => {
    if (query.premisesId) await findPremises(db, user, query.premisesId);
    return listVisits(db, user, query);
  });

  app.post(URL, planning, ({ user, body }) => write(user, planVisits, body));

  app.patch(`${URL}/:id`, moving, ({ user, params, body }) =>
    write(user, moveVisit, params.id, body),
  );

  app.delete(`${URL}/:id`, cancelling, ({ user, params }) => write(user, cancelVisit, params.id));
}
