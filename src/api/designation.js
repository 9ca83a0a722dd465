import path from './path.js';

export const designationPath = (premisesId) => path`/api/premises/${premisesId}/designation`;

export const decisionsAt = (premisesId) => ({
  queryKey: ['premises', 'decisions', premisesId],
  path: path`/api/premises/${premisesId}/designation-history`,
});
