import { sql } from 'kysely';
import { okReply } from './replies.js';

export default async function healthRoutes(app) {
  app.get('/api/health', { config: { public: true }, schema: { reply: okReply } }, async () => {
    await sql`select 1`.execute(app.db);
    return { ok: true };
  });
}
