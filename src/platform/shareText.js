import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import fileNameFor from '../exporters/fileNameFor';

/** Offers the text to other apps, as a file. Resolves to how it left: here, always 'shared'. */
export default async function shareText({ title, text }) {
  // It stays in the cache folder, since the receiving app may read it after the sheet has closed.
  const file = new File(Paths.cache, fileNameFor(title, 'txt'));
  file.create({ overwrite: true });
  file.write(text);
  await shareAsync(file.uri, {
    dialogTitle: title,
    mimeType: 'text/plain',
    UTI: 'public.utf8-plain-text',
  });
  return 'shared';
}
