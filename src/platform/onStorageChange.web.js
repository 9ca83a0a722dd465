/** Calls the listener when another tab writes to storage. Returns a function that stops it. */
export default function onStorageChange(listener) {
  window.addEventListener('storage', listener);
  return () => window.removeEventListener('storage', listener);
}
