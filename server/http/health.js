import { sql } from 'kysely';

export default async function healthRoutes(app) {
  app.get('/api/health', { config: { public: true } }, async () => {
    await sql`select 1`.execute(app.db);
    return { ok: true };
  });
}
