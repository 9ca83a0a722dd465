import { clear, del, entries, get, set } from 'idb-keyval';
import openStore from './openStore.web';

const LONGEST_WAIT_MS = 5000;

// The screen is blank until the copies are read, and a frozen tab can hold their lock for good.
const unlessBlocked = (reading) =>
  new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error('The copies on this device are locked')), LONGEST_WAIT_MS);
    reading.then(resolve, reject);
  });

function shelf(name) {
  const store = openStore(name);
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: async (key, text) => set(key, text, store),
    removeItem: async (key) => del(key, store),
    entries: async () => unlessBlocked(entries(store)),
    clear: async () => clear(store),
  };
}

const copies = shelf('copies');

export const bulkStorage = shelf('bulk');

export default { ...copies, clear: () => Promise.all([copies.clear(), bulkStorage.clear()]) };
