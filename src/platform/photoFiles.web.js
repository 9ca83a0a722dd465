import { del, get, set } from 'idb-keyval';
import openStore from './openStore.web';

const store = openStore('photos');

export default {
  write: async (id, bytes) => set(id, bytes, store),
  read: async (id) => get(id, store),
  remove: async (id) => del(id, store),
};
