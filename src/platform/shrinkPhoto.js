import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** A picked picture as upright JPEG bytes, whatever its format. It is never enlarged. */
export default async function shrinkPhoto({ uri }, { longestSide, quality }) {
  // The manipulator alone would decode it whole first: 432 MB for 108 megapixels.
  const small = await Image.loadAsync(uri, { maxWidth: longestSide, maxHeight: longestSide });
  const image = await ImageManipulator.manipulate(small).renderAsync();
  const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  const file = new File(saved.uri);
  const bytes = await file.bytes();
  file.delete();
  return bytes;
}

/** Deletes the copies that picking and decoding leave, which still say where they were taken. */
export async function discardOriginals(pictures) {
  const ours = pictures.filter(({ uri }) => uri.startsWith(Paths.cache.uri));
  for (const file of ours.map(({ uri }) => new File(uri))) {
    if (file.exists) file.delete();
  }
  await Image.clearDiskCache();
}
