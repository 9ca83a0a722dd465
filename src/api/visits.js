import path from './path.js';

export const VISITS_PATH = '/api/planned-visits';

export const visitPath = (id) => path`/api/planned-visits/${id}`;

const visitList = (params) => ({ queryKey: ['planned-visits', params], path: VISITS_PATH, params });

export const currentVisits = visitList({ current: true });

export const visitsDoneIn = (month) => visitList({ month, status: 'done' });
