import path from './path.js';

export const reportList = { queryKey: ['reports', 'list'], path: '/api/reports' };

export const reportById = (id) => ({
  queryKey: ['reports', 'one', id],
  path: path`/api/reports/${id}`,
});

export const reportReadPath = (id) => path`/api/reports/${id}/read`;
