import { clear, del, entries, get, set } from 'idb-keyval';
import openStore from './openStore.web';

const LONGEST_WAIT_MS = 5000;

// The screen is blank until the cache is read, and a frozen tab can hold its lock for good.
const unlessBlocked = (reading) =>
  new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error('The cache on this device is locked')), LONGEST_WAIT_MS);
    reading.then(resolve, reject);
  });

function storageNamed(name) {
  const store = openStore(name);
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: async (key, text) => set(key, text, store),
    removeItem: async (key) => del(key, store),
    entries: async () => unlessBlocked(entries(store)),
    clear: async () => clear(store),
  };
}

const queries = storageNamed('copies');

export const bulkStorage = storageNamed('bulk');

/** What the device has delivered. It outlasts a sign-in that the server ends. */
export const deliveryStorage = storageNamed('deliveries');

export default { ...queries, clear: () => Promise.all([queries.clear(), bulkStorage.clear()]) };
