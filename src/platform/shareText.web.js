import fileNameFor from '../exporters/fileNameFor';
import saveFile from './saveFile';

/** Resolves to how the text left: 'shared', 'cancelled', 'copied' or 'downloaded'. */
export default async function shareText({ title, text }) {
  try {
    if (navigator.share) return await navigator.share({ title, text }).then(() => 'shared');
    if (navigator.clipboard) return await navigator.clipboard.writeText(text).then(() => 'copied');
  } catch (error) {
    if (error.name === 'AbortError') return 'cancelled';
    if (error.name !== 'NotAllowedError') throw error;
  }
  // Pages on plain http have neither of the two, and a browser may refuse them.
  await saveFile({ name: fileNameFor(title, 'txt'), type: 'text/plain', bytes: text });
  return 'downloaded';
}
