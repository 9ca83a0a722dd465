import path from './path.js';

export const sessionById = (id) => ({
  queryKey: ['consulting-sessions', 'record', id],
  path: path`/api/consulting-sessions/${id}`,
});

export const versionsOf = (id) => ({
  queryKey: ['consulting-sessions', 'versions', id],
  path: path`/api/consulting-sessions/${id}/versions`,
});

export const sessionReadPath = (id) => path`/api/consulting-sessions/${id}/read`;

export const OVERVIEW_PATH = '/api/consulting-progress';

// Keyed as premises, since enrolments change it too.
export const programmesAt = (premisesId) => ({
  queryKey: ['premises', 'programmes', premisesId],
  path: path`/api/premises/${premisesId}/programmes`,
});

export const SHARED_PROGRESS_KEY = ['premises', 'sharedProgress'];
