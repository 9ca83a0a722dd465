// expo-image-manipulator resamples in JavaScript on the web; a canvas does it natively.
export default async function shrinkPhoto({ uri, file }, { longestSide, quality }) {
  URL.revokeObjectURL(uri);
  const picture = await createImageBitmap(file);
  const scale = Math.min(longestSide / Math.max(picture.width, picture.height), 1);
  const [width, height] = [picture.width, picture.height].map((side) => Math.ceil(side * scale));
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  // A JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(picture, 0, 0, width, height);
  picture.close();
  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality });
  return new Uint8Array(await jpeg.arrayBuffer());
}
