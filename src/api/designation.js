import path from './path.js';

export const designationPath = (premisesId) => path`/api/premises/${premisesId}/designation`;

export const decisionsAt = (premisesId) => ({
  queryKey: ['premises', 'decisions', premisesId],
  path: path`/api/premises/${premisesId}/designation-history`,
});

export const certificatePath = (premisesId) => path`/api/premises/${premisesId}/certificate`;

export const waitingRequests = {
  queryKey: ['premises', 'designation-requests'],
  path: '/api/designation-requests',
};

export const applyPath = (premisesId) => path`/api/premises/${premisesId}/designation-requests`;

export const declinePath = (id) => path`/api/designation-requests/${id}/decline`;

export const withdrawPath = (id) => path`/api/designation-requests/${id}/withdraw`;
