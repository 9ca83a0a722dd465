import { create } from 'zustand';

const CHECK_EVERY_MS = 3_600_000;

const useRelease = create(() => ({ takeUp: null }));

// Without the worker the app still runs, and the next launch or check tries again.
const explain = (error) => console.warn('The app could not be stored for offline use.', error);

/**
 * Has the service worker store the app, so that it starts with no connection. A new release is
 * stored beside the running one and begins at the next load: the page is never reloaded unasked.
 */
export function keepAppOffline() {
  // Browsers offer no worker to a page served over plain HTTP.
  const workers = navigator.serviceWorker;
  if (!workers) return;
  let controlled = Boolean(workers.controller);
  workers.addEventListener('controllerchange', () => {
    if (controlled) useRelease.setState({ takeUp: () => location.reload() });
    controlled = true;
  });
  workers
    .register('/sw.js')
    .then((worker) => setInterval(() => worker.update().catch(explain), CHECK_EVERY_MS))
    .catch(explain);
}

/** Null, or the way to start a newer release than the one running. */
export const useNewRelease = () => useRelease((release) => release.takeUp);
