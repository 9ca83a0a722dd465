import { createStore } from 'idb-keyval';

const CONNECTION_LOST = ['InvalidStateError', 'UnknownError'];

// WebKit freezes a page that is left, and a transaction still open there blocks the next page.
const committed = (work) => (objects) => {
  const result = work(objects);
  objects.transaction.commit();
  return result;
};

/**
 * A store for those of idb-keyval's calls that make all their requests at once, so not `update`.
 * An iPhone may close the database of a page that is out of view, and not always with the event
 * that the library waits for, so a call that finds it closed connects again.
 */
export default function openStore(name) {
  const connect = () => createStore(`food-hygiene-${name}`, name);
  let store = connect();
  return (mode, work) => {
    const tried = store;
    return tried(mode, committed(work)).catch((error) => {
      if (!CONNECTION_LOST.includes(error?.name)) throw error;
      if (store === tried) store = connect();
      return store(mode, committed(work));
    });
  };
}
