import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Files stay here until sign-out, since the receiving app may read one after the sheet has closed.
const folder = () => new Directory(Paths.cache, 'shared');

/** A file to `write` in pieces, and then to `offer` to other apps, Files among them, or `discard`. */
export function beginFile({ name, type }) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  return {
    write: (piece) => file.write(piece, { append: true }),
    offer: () => shareAsync(file.uri, { dialogTitle: name, mimeType: type }),
    discard: () => file.exists && file.delete(),
  };
}

/** Offers a whole file. `bytes` may be an ArrayBuffer or a string too. */
export default async function saveFile({ name, type, bytes }) {
  const file = beginFile({ name, type });
  file.write(typeof bytes === 'string' ? bytes : new Uint8Array(bytes));
  await file.offer();
}

export async function removeSavedFiles() {
  if (folder().exists) folder().delete();
}
