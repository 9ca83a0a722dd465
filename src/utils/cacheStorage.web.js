import { clear, createStore, del, entries, get, set } from 'idb-keyval';

let opened;
const store = () => (opened ??= createStore('food-hygiene-cache', 'copies'));

export default {
  getItem: async (key) => (await get(key, store())) ?? null,
  setItem: async (key, text) => set(key, text, store()),
  removeItem: async (key) => del(key, store()),
  entries: async () => entries(store()),
  clear: async () => clear(store()),
};
