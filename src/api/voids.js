import path from './path.js';

// `subject` is 'reports' or 'consulting-sessions'.
export const voidPath = (subject, id) => path`/api/${subject}/${id}/void`;

// Keyed as premises, since any change to its standing changes this too.
export const voidPreview = (subject, id) => ({
  queryKey: ['premises', 'voidPreview', id],
  path: path`/api/${subject}/${id}/void-preview`,
});

export const voidRequestPath = (id) => path`/api/reports/${id}/void-request`;

export const copyPath = (id) => path`/api/reports/${id}/copy`;

export const recentVoids = { queryKey: ['voids'], path: '/api/voids' };
