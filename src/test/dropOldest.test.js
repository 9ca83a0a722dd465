import assert from 'node:assert/strict';
import { test } from 'node:test';
import { QueryClient } from '@tanstack/react-query';
import { photoKey, PREPARED_PHOTOS_KEY } from '../api/photos.js';
import dropOldest from '../stores/dropOldest.js';

test('the photos of the next visits stay, though they were fetched first', () => {
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const ids = Array.from({ length: 100 }, (_, index) => `photo-${index}`);
  for (const [index, id] of ids.entries()) {
    client.setQueryData(photoKey(id, 'thumbnail'), 'bytes', { updatedAt: index + 1 });
  }
  client.setQueryData(PREPARED_PHOTOS_KEY, ids.slice(0, 5));
  dropOldest(client);
  assert.deepEqual(
    ids.filter((id) => client.getQueryData(photoKey(id, 'thumbnail'))),
    [...ids.slice(0, 5), ...ids.slice(-60)],
  );
});
