import { designationSchema } from '../../rules/designation/schemas.js';
import { findPremises } from '../access.js';
import { pageQuery } from '../http/paging.js';
import { pageOf } from '../http/replies.js';
import { idParams } from '../http/validation.js';
import { presentPremisesInDetail } from '../premises/present.js';
import { premisesDetailReply } from '../premises/replies.js';
import { issueCertificate } from './certificate.js';
import { decideDesignation } from './decide.js';
import { decisionsPage } from './history.js';
import { certificateReply, decisionReply } from './replies.js';

export default async function designationRoutes(app) {
  app.get(
    '/api/premises/:id/designation-history',
    { schema: { params: idParams, querystring: pageQuery, reply: pageOf(decisionReply) } },
    async ({ user, params, query }) =>
      decisionsPage(app.db, (await findPremises(app.db, user, params.id)).id, query),
  );

  app.post(
    '/api/premises/:id/certificate',
    { config: { consultants: false }, schema: { params: idParams, reply: certificateReply } },
    async ({ user, params }) => {
      const { certificate, wasNumbered } = await issueCertificate(app.db, user, params.id);
      if (wasNumbered)
        app.announce('premises', { localGovId: user.localGovId, premisesId: params.id });
      return certificate;
    },
  );

  app.put(
    '/api/premises/:id/designation',
    {
      config: { role: 'officer' },
      schema: { params: idParams, body: designationSchema, reply: premisesDetailReply },
    },
    async ({ user, params, body }) => {
      const row = await app.db
        .transaction()
        .execute((trx) => decideDesignation(trx, user, params.id, body));
      app.announce('premises', { localGovId: row.localGovId, premisesId: row.id });
      return presentPremisesInDetail(app.db, user, row);
    },
  );
}
