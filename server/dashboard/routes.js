import { dashboardFigures } from './figures.js';
import { dashboardReply as reply, todayReply } from './replies.js';
import { todayFor } from './today.js';

export default async function dashboardRoutes(app) {
  app.get(
    '/api/dashboard',
    { config: { role: 'officer', consultants: true }, schema: { reply } },
    ({ user }) => dashboardFigures(app.db, user),
  );

  app.get(
    '/api/today',
    { config: { role: 'officer', consultants: true }, schema: { reply: todayReply } },
    ({ user }) => todayFor(app.db, user),
  );
}
