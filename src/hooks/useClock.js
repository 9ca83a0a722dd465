import { useSyncExternalStore } from 'react';

const TICK_MS = 30_000;
const listeners = new Set();
let timer;

function subscribe(listener) {
  if (listeners.size === 0) timer = setInterval(() => listeners.forEach((tell) => tell()), TICK_MS);
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) clearInterval(timer);
  };
}

/** Follows a text or number that `read` takes from the clock, which the compiler would freeze. */
export default function useClock(read) {
  return useSyncExternalStore(subscribe, read);
}
