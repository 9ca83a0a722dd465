import { deliveriesSchema } from '../../rules/deliveries.js';
import { listOf, object, text } from '../http/replies.js';
import { missingDeliveries } from './missing.js';

const schema = { body: deliveriesSchema, reply: object({ missing: listOf(text) }) };

export default async function deliveriesRoutes(app) {
  app.post(
    '/api/deliveries/missing',
    { config: { onlyReads: true }, schema },
    async ({ user, body }) => ({
      missing: await missingDeliveries(app.db, user, body.items),
    }),
  );
}
