import { reportError } from './crashReports';

const FORMAT = 1;

/**
 * A small record in a text store. A store that is full or blocked must not stop the app, which
 * then works from memory until it is closed.
 */
export default function storedRecord(key, store) {
  return {
    async read() {
      try {
        return JSON.parse(await store.getItem(key))?.record ?? null;
      } catch (error) {
        reportError(error);
        return null;
      }
    },
    /** False when the record could not be stored. */
    async write(record) {
      try {
        if (record === null) await store.removeItem(key);
        else await store.setItem(key, JSON.stringify({ format: FORMAT, record }));
        return true;
      } catch (error) {
        reportError(error);
        return false;
      }
    },
  };
}
