import { experimental_createQueryPersister as createPersister } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import dropOldest from '../stores/dropOldest';
import { useSession } from '../stores/session';
import cacheStorage from '../platform/cacheStorage';
import { reportError } from '../platform/crashReports';
import { queryClient } from './queryClient';

// Raise this when a reply changes its shape: older replies are then dropped.
const CACHE_FORMAT = '2';

// Checklists outlast a new format, since a draft cannot be opened offline without its own.
function deserialize(text) {
  const stored = JSON.parse(text);
  return stored.queryKey[0] === 'templates' ? { ...stored, buster: CACHE_FORMAT } : stored;
}

function persistCache(userId) {
  const prefix = `query-${userId}`;
  const cache = queryClient.getQueryCache();
  const persister = createPersister({
    storage: cacheStorage,
    prefix,
    buster: CACHE_FORMAT,
    deserialize,
    maxAge: Infinity,
  });
  let stopped = false;
  let unsubscribe;

  function follow({ type, action, query }) {
    if (useSession.getState().user?.id !== userId || query.meta?.persist === false) return;
    const isEmptied = action?.type === 'setState' && query.state.data === undefined;
    if (type === 'removed' || isEmptied) {
      cacheStorage.removeItem(`${prefix}-${query.queryHash}`).catch(reportError);
    } else if (action?.type === 'success') {
      persister.persistQuery(query).catch(reportError);
    }
  }

  const restored = persister
    .restoreQueries(queryClient)
    .catch(reportError)
    .then(() => {
      if (stopped) return;
      unsubscribe = cache.subscribe(follow);
      dropOldest(queryClient);
    });

  // What was cached before the server was restored may no longer exist.
  const stopWatching = useSession.subscribe(async ({ restoreId }, before) => {
    if (restoreId === before.restoreId) return;
    await restored;
    queryClient.removeQueries({ type: 'inactive' });
    await queryClient.resetQueries();
  });

  function stop() {
    stopped = true;
    stopWatching();
    unsubscribe?.();
    queryClient.clear();
  }
  return { restored, stop };
}

/** Keeps this user's server data on the device. True once earlier replies are back in memory. */
export default function usePersistedCache(userId) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const { restored, stop } = persistCache(userId);
    restored.then(() => setReady(true));
    return stop;
  }, [userId]);
  return ready;
}
