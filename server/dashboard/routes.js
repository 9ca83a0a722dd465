import { dashboardFigures } from './figures.js';
import { dashboardReply as reply } from './replies.js';

export default async function dashboardRoutes(app) {
  app.get(
    '/api/dashboard',
    { config: { role: 'officer', consultants: true }, schema: { reply } },
    ({ user }) => dashboardFigures(app.db, user),
  );
}
