import { createStore, del, get, set } from 'idb-keyval';

let opened;
const store = () => (opened ??= createStore('food-hygiene-photos', 'photos'));

export default {
  keep: async (id, bytes) => set(id, bytes, store()),
  read: async (id) => get(id, store()),
  remove: async (id) => del(id, store()),
};
