import path from './path.js';

export const designationPath = (premisesId) => path`/api/premises/${premisesId}/designation`;
