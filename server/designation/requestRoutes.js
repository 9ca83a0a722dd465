import { newRequestSchema, refusalSchema } from '../../rules/designation/schemas.js';
import * as field from '../../rules/fields.js';
import { pageQuery } from '../http/paging.js';
import { pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { presentPremisesInDetail } from '../premises/present.js';
import { premisesDetailReply } from '../premises/replies.js';
import { waitingRequestReply } from './replies.js';
import { applyForDesignation, endRequest, waitingRequestsPage } from './requests.js';

const querystring = pageQuery.extend({ forOfficer: field.recordId.optional() });

export default async function designationRequestRoutes(app) {
  function addChange(url, { role, ...schema }, change) {
    const options = {
      config: { role },
      schema: { params: idParams, reply: premisesDetailReply, ...schema },
    };
    app.post(url, options, async (request) => {
      const row = await app.db.transaction().execute((trx) => change(trx, request));
      app.announce('premises', { localGovId: row.localGovId, premisesId: row.id });
      return presentPremisesInDetail(app.db, request.user, row);
    });
  }

  app.get(
    '/api/designation-requests',
    { config: { role: 'officer' }, schema: { querystring, reply: pageOf(waitingRequestReply) } },
    ({ user, query }) => waitingRequestsPage(app.db, user, query),
  );

  addChange(
    '/api/premises/:id/designation-requests',
    { role: 'operator', body: newRequestSchema },
    (trx, { user, params, body }) => applyForDesignation(trx, user, params.id, body),
  );

  addChange(
    '/api/designation-requests/:id/withdraw',
    { role: 'operator' },
    (trx, { user, params }) => endRequest(trx, user, params.id, 'withdrawn'),
  );

  addChange(
    '/api/designation-requests/:id/decline',
    { role: 'officer', body: refusalSchema },
    (trx, { user, params, body }) => endRequest(trx, user, params.id, 'declined', body.reason),
  );
}
