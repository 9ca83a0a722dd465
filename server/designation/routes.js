import { designationSchema } from '../../rules/designation/schemas.js';
import { idParams } from '../http/validation.js';
import { presentPremisesInDetail } from '../premises/present.js';
import { premisesDetailReply } from '../premises/replies.js';
import { decideDesignation } from './decide.js';

export default async function designationRoutes(app) {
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
