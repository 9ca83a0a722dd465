import fileNameFor from '../exporters/fileNameFor';

function download({ title, text }) {
  const link = document.createElement('a');
  link.href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
  link.download = fileNameFor(title, 'txt');
  link.click();
  return 'downloaded';
}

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
  return download({ title, text });
}
