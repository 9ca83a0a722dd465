import { dashboardFigures } from './figures.js';

export default async function dashboardRoutes(app) {
  app.get('/api/dashboard', { config: { role: 'officer' } }, ({ user }) =>
    dashboardFigures(app.db, user),
  );
}
