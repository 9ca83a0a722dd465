import { PREPARED_PHOTOS_KEY } from '../api/photos.js';

const MOST_QUERIES = { premises: 2000, templates: 2000, other: 60 };

/** Cuts each subject down to its newest replies. The photos of the next visits always stay. */
export default function dropOldest(queryClient) {
  const cache = queryClient.getQueryCache();
  const counts = {};
  const newestFirst = cache.getAll().sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  const prepared = new Set(queryClient.getQueryData(PREPARED_PHOTOS_KEY));
  for (const query of newestFirst) {
    const [subject, id] = query.queryKey;
    if (subject === 'photos' && prepared.has(id)) continue;
    counts[subject] = (counts[subject] ?? 0) + 1;
    if (counts[subject] > (MOST_QUERIES[subject] ?? MOST_QUERIES.other)) cache.remove(query);
  }
}
