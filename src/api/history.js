import path from './path.js';

export const historyAt = (premisesId) => ({
  queryKey: ['history', premisesId],
  path: path`/api/premises/${premisesId}/history`,
});
