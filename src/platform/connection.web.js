// In Chromium netinfo follows the kind of network instead, and misses the `online` event.
export function onReconnect(listener) {
  const notify = () => listener();
  window.addEventListener('online', notify);
  return () => window.removeEventListener('online', notify);
}
