// expo-image-manipulator resamples in JavaScript on the web; a canvas does it natively.
import decodeHeic, { isHeic } from './decodeHeic.web';

const loadImage = (src) =>
  new Promise((resolve, reject) => {
    const image = new Image();
    const onerror = () => reject(new Error('The browser cannot read this picture.'));
    Object.assign(image, { onload: () => resolve(image), onerror, src });
  });

async function decode({ uri, file }) {
  try {
    return await loadImage(uri);
  } catch (error) {
    if (await isHeic(file)) return decodeHeic(file);
    throw error;
  }
}

export default async function shrinkPhoto(picked, { longestSide, quality }) {
  const picture = await decode(picked);
  const scale = Math.min(longestSide / Math.max(picture.width, picture.height), 1);
  const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
  // Safari has no OffscreenCanvas before 16.4.
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  // A JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close?.();
  const jpeg = await new Promise((resolve) => canvas.toBlob(resolve, 'image/jpeg', quality));
  return new Uint8Array(await jpeg.arrayBuffer());
}

export async function discardOriginals(pictures) {
  for (const { uri } of pictures) URL.revokeObjectURL(uri);
}
