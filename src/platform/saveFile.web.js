// Safari reads the address only after it has asked the user whether to download.
const ADDRESS_LASTS_MS = 60_000;

/** Downloads a whole file. `bytes` may be an ArrayBuffer or a string too. */
export default async function saveFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LASTS_MS);
}

/** A file to `write` in pieces, and then to `offer` as a download or `discard`. */
export function beginFile({ name, type }) {
  // A browser keeps blobs outside the page's memory, and on disk when they grow large.
  const pieces = [];
  return {
    write: (piece) => pieces.push(new Blob([piece])),
    offer: () => saveFile({ name, type, bytes: new Blob(pieces) }),
    discard: () => pieces.splice(0),
  };
}
