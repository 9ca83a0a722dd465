import path from './path.js';

export const photoPath = (id) => path`/api/photos/${id}`;

/** `source` is a size on the server, or 'device'. */
export const photoKey = (id, source) => ['photos', id, source];

/** Holds the ids of the photos that were cached for the next visits. */
export const PREPARED_PHOTOS_KEY = ['preparedPhotos'];
