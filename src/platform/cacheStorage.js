// Cached server data, as text by key. It is stored apart from drafts, which must always have
// room, and is wiped at sign-out.
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { removeSavedFiles } from './saveFile.js';

async function readEntry(file) {
  const contents = await file.text();
  const keyEnd = contents.indexOf('\n');
  return [contents.slice(0, keyEnd), contents.slice(keyEnd + 1)];
}

function storageNamed(name) {
  // Not the cache folder, which the system may empty on the morning of a day offline.
  const folder = () => new Directory(Paths.document, name);

  // A key may be longer than a file name, so the file's first line holds it.
  const fileFor = async (key) =>
    new File(folder(), await digestStringAsync(CryptoDigestAlgorithm.SHA256, key));

  return {
    async getItem(key) {
      const file = await fileFor(key);
      return file.exists ? (await readEntry(file))[1] : null;
    },
    async setItem(key, text) {
      const file = await fileFor(key);
      folder().create({ idempotent: true });
      file.write(`${key}\n${text}`);
    },
    async removeItem(key) {
      const file = await fileFor(key);
      if (file.exists) file.delete();
    },
    entries: async () => (folder().exists ? Promise.all(folder().list().map(readEntry)) : []),
    async clear() {
      if (folder().exists) folder().delete();
    },
  };
}

const queries = storageNamed('copies');

/** For the offline copy, which is read only when asked for and never at the start. */
export const bulkStorage = storageNamed('bulk');

/** What the device has delivered. It outlasts a sign-in that the server ends. */
export const deliveryStorage = storageNamed('deliveries');

export default {
  ...queries,
  clear: () => Promise.all([queries.clear(), bulkStorage.clear(), removeSavedFiles()]),
};
