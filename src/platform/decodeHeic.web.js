// Only Safari reads the HEIC of iPhones. The decoder for the others weighs 3 MB and is under the
// LGPL, so the build copies it beside the app, unchanged, and it is fetched at the first such photo.
const DECODER = '/heic/heic-to.js';
const HEIC_START = /^ftyp(hei[cx]|hev[cx]|m[is]f1)$/;

let failedLoads = 0;

/** By its contents, since such a file is often renamed to .jpg. */
export const isHeic = async (file) => HEIC_START.test(await file.slice(4, 12).text());

function loadDecoder() {
  // A browser remembers a failed import by its address, and would never try that one again.
  return import(/* @metro-ignore */ `${DECODER}#${failedLoads}`).catch((cause) => {
    failedLoads += 1;
    throw Object.assign(new Error('No HEIC decoder', { cause }), { code: 'noDecoder' });
  });
}

/** The upright picture, as an ImageBitmap. */
export default async function decodeHeic(file) {
  const { heicTo } = await loadDecoder();
  return heicTo({ blob: file, type: 'bitmap' });
}
