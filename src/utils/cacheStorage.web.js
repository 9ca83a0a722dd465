import { clear, del, entries, get, set } from 'idb-keyval';
import openStore from './openStore.web';

function shelf(name) {
  const store = openStore(name);
  return {
    getItem: async (key) => (await get(key, store)) ?? null,
    setItem: async (key, text) => set(key, text, store),
    removeItem: async (key) => del(key, store),
    entries: async () => entries(store),
    clear: async () => clear(store),
  };
}

const copies = shelf('copies');

export const bulkStorage = shelf('bulk');

export default { ...copies, clear: () => Promise.all([copies.clear(), bulkStorage.clear()]) };
