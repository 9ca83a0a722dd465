import { z } from 'zod';
import { CHASE_LISTS } from '../../rules/chasing/lists.js';
import * as field from '../../rules/fields.js';
import { findPremises } from '../access.js';
import { pageQuery } from '../http/paging.js';
import { okReply, pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { markContacted, unmarkContacted } from './contacts.js';
import { chaseCounts, chasePage } from './lists.js';
import { chaseCountsReply, chaseRowReply } from './replies.js';

const config = { role: 'officer', consultants: true };
const named = { list: field.choice(CHASE_LISTS) };
const whose = { forOfficer: field.recordId.optional() };

export default async function chasingRoutes(app) {
  app.get(
    '/api/chase-lists',
    { config, schema: { querystring: z.object(whose), reply: chaseCountsReply } },
    ({ user, query }) => chaseCounts(app.db, user, query),
  );

  const schema = {
    params: z.object(named),
    querystring: pageQuery.extend(whose),
    reply: pageOf(chaseRowReply),
  };
  app.get('/api/chase-lists/:list', { config, schema }, ({ user, params, query }) =>
    chasePage(app.db, user, params.list, query),
  );

  for (const [method, change] of Object.entries({ put: markContacted, delete: unmarkContacted })) {
    app[method](
      '/api/premises/:id/contacted-today/:list',
      { config, schema: { params: idParams.extend(named), reply: okReply } },
      async ({ user, params }) => {
        const { id: premisesId, localGovId } = await findPremises(app.db, user, params.id);
        await change(app.db, user, premisesId, params.list);
        app.announce('chasing', { localGovId, premisesId, officialsOnly: true });
        return { ok: true };
      },
    );
  }
}
