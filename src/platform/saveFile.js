import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

// Files stay here until sign-out, since the receiving app may read one after the sheet has closed.
const folder = () => new Directory(Paths.cache, 'shared');

/** Offers a file to other apps, Files among them. `bytes` may be an ArrayBuffer or a string too. */
export default async function saveFile({ name, type, bytes }) {
  folder().create({ idempotent: true });
  const file = new File(folder(), name);
  file.create({ overwrite: true });
  file.write(typeof bytes === 'string' ? bytes : new Uint8Array(bytes));
  await shareAsync(file.uri, { dialogTitle: name, mimeType: type });
}

export async function removeSavedFiles() {
  if (folder().exists) folder().delete();
}
