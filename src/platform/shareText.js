import fileNameFor from '../exporters/fileNameFor';
import saveFile from './saveFile';

/** Offers the text to other apps, as a file. Resolves to how it left: here, always 'shared'. */
export default async function shareText({ title, text }) {
  await saveFile({ name: fileNameFor(title, 'txt'), type: 'text/plain', bytes: text });
  return 'shared';
}
