import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A picked picture as upright JPEG bytes, whatever its format. It is never enlarged. */
export default async function shrinkPhoto({ uri, width, height }, { longestSide, quality }) {
  const context = ImageManipulator.manipulate(uri);
  if (Math.max(width, height) > longestSide) {
    context.resize(width > height ? { width: longestSide } : { height: longestSide });
  }
  const image = await context.renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}
