const LONGEST_NAME = 60;

/** A name that every file system takes, made from a title that may hold anything. */
export default function fileNameFor(title, extension) {
  const words = title.normalize('NFC').match(/[A-Za-z0-9가-힣]+/g) ?? ['document'];
  return `${words.join('-').slice(0, LONGEST_NAME)}.${extension}`;
}
