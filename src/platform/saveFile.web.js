// Safari reads the address only after it has asked the user whether to download.
const ADDRESS_LASTS_MS = 60_000;

/** Downloads a file. `bytes` may be an ArrayBuffer or a string too. */
export default async function saveFile({ name, type, bytes }) {
  const href = URL.createObjectURL(new Blob([bytes], { type }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), ADDRESS_LASTS_MS);
}
