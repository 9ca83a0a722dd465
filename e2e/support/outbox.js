export const WAITING = 'Will send when online';

/** The totals of the reports that have reached the server. */
export const totals = async (g) =>
  (await g.lead.get('/api/reports')).body.items.map(({ total }) => total);
