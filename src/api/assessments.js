import path from './path.js';

export const DRAFTS_PATH = '/api/assessments';
export const draftPath = (id) => path`/api/assessments/${id}`;
export const submitPath = (id) => `${draftPath(id)}/submit`;
export const draftsKey = (id = null) => ['drafts', id];
