import path from './path.js';

export const photoPath = (id) => path`/api/photos/${id}`;

/** `source` is a size on the server, or 'device'. */
export const photoKey = (id, source) => ['photos', id, source];
