import { experimental_createQueryPersister as createPersister } from '@tanstack/react-query-persist-client';
import { useEffect, useState } from 'react';
import { useSession } from '../stores/session';
import cacheStorage from '../platform/cacheStorage';
import { reportError } from '../platform/crashReports';
import { queryClient } from './queryClient';

// Raise this when a reply changes its shape: older copies are then dropped.
const COPY_FORMAT = '1';
const COPIES_KEPT = { premises: 2000, templates: 2000, other: 60 };

function dropOldest(cache) {
  const counts = {};
  const newestFirst = cache.getAll().sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt);
  for (const query of newestFirst) {
    const [subject] = query.queryKey;
    counts[subject] = (counts[subject] ?? 0) + 1;
    if (counts[subject] > (COPIES_KEPT[subject] ?? COPIES_KEPT.other)) cache.remove(query);
  }
}

function keepCopies(userId) {
  const prefix = `query-${userId}`;
  const cache = queryClient.getQueryCache();
  const persister = createPersister({
    storage: cacheStorage,
    prefix,
    buster: COPY_FORMAT,
    maxAge: Infinity,
  });
  let stopped = false;
  let unsubscribe;

  function follow({ type, action, query }) {
    if (useSession.getState().user?.id !== userId || query.meta?.persist === false) return;
    if (type === 'removed') {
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
      dropOldest(cache);
    });

  function stop() {
    stopped = true;
    unsubscribe?.();
    queryClient.clear();
  }
  return { restored, stop };
}

/** Keeps this user's server data on the device. True once earlier copies are back in memory. */
export default function useKeptCopies(userId) {
  const [ready, setReady] = useState(false);
  useEffect(() => {
    const { restored, stop } = keepCopies(userId);
    restored.then(() => setReady(true));
    return stop;
  }, [userId]);
  return ready;
}
