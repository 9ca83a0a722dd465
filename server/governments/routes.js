import { governmentSchema } from '../../rules/admin/schemas.js';
import { editGovernment } from './edit.js';
import { governmentReply as reply } from './replies.js';

const config = { role: 'admin' };

export default async function governmentRoutes(app) {
  app.get('/api/admin/government', { config, schema: { reply } }, ({ user }) => user.government);

  app.patch(
    '/api/admin/government',
    { config, schema: { body: governmentSchema.partial(), reply } },
    ({ user, body }) => app.db.transaction().execute((trx) => editGovernment(trx, user, body)),
  );
}
