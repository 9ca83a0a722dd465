import { governmentSchema } from '../../rules/admin/schemas.js';
import * as field from '../../rules/fields.js';
import { extend, revisionFields, text } from '../http/replies.js';
import { editGovernment } from './edit.js';
import { findGovernment } from './lock.js';
import { governmentReply } from './replies.js';

const config = { role: 'admin' };
const reply = extend(governmentReply, { createdAt: text, ...revisionFields });
const edit = governmentSchema.partial().extend({ revision: field.revision });

export default async function governmentRoutes(app) {
  app.get('/api/admin/government', { config, schema: { reply } }, ({ user }) =>
    findGovernment(app.db, user.localGovId),
  );

  app.patch(
    '/api/admin/government',
    { config, schema: { body: edit, reply } },
    async ({ user, body }) => {
      const government = await app.db
        .transaction()
        .execute((trx) => editGovernment(trx, user, body));
      app.announce('government', { localGovId: government.id });
      return government;
    },
  );
}
