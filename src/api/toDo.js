import path from './path.js';

// Both are keyed as premises, since reports, corrections, records and appointments all change them.
export const toDoAt = (premisesId) => ({
  queryKey: ['premises', 'toDo', premisesId],
  path: path`/api/premises/${premisesId}/to-do`,
});

export const newsAt = (premisesId) => ({
  queryKey: ['premises', 'news', premisesId],
  path: path`/api/premises/${premisesId}/news`,
});

export const ticksPath = (premisesId) => path`/api/premises/${premisesId}/ticks`;
