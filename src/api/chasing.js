import path from './path.js';

export const chaseCountsFor = (forOfficer) => ({
  queryKey: ['chasing', 'counts', forOfficer],
  path: '/api/chase-lists',
  params: { forOfficer },
});

export const chaseList = (list) => ({
  queryKey: ['chasing', 'list', list],
  path: path`/api/chase-lists/${list}`,
});

export const contactPath = (premisesId, list) =>
  path`/api/premises/${premisesId}/contacted-today/${list}`;
