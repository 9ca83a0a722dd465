import path from './path.js';

export const correctionsAt = (premisesId) => ({
  queryKey: ['corrections', premisesId],
  path: path`/api/premises/${premisesId}/corrections`,
});

export const statusPath = (id) => path`/api/corrections/${id}/status`;

export const historyOf = (id) => ({
  queryKey: ['corrections', 'history', id],
  path: path`/api/corrections/${id}/history`,
});
