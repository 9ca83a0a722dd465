import { sql } from 'kysely';
import { diskFull } from './errors.js';
import { extend, okReply, text } from './replies.js';

const reply = extend(okReply, { warning: text });

export default async function healthRoutes(app) {
  app.get('/api/health', { config: { public: true }, schema: { reply } }, async () => {
    await sql`select 1`.execute(app.db);
    const disk = await app.disk.state();
    if (disk === 'full') throw diskFull();
    return { ok: true, ...(disk === 'low' && { warning: 'diskLow' }) };
  });
}
