// expo-image-picker drops every file if one of them is not a picture.
import { getDocumentAsync } from 'expo-document-picker';
import { Image } from 'react-native';
import { HAS_TOUCH } from './pointer';

// Windows does not count HEIC as an image. A phone's picker converts it, unless it is named here.
const TYPES = HAS_TOUCH ? 'image/*' : ['image/*', '.heic', '.heif'];

// What cannot be measured is refused later, when it cannot be shrunk.
const sizeOf = (uri) =>
  new Promise((resolve) =>
    Image.getSize(
      uri,
      (width, height) => resolve({ width, height }),
      () => resolve({}),
    ),
  );

export default async function pickFromLibrary() {
  const { assets } = await getDocumentAsync({ type: TYPES, multiple: true, base64: false });
  return Promise.all(
    (assets ?? []).map(async ({ uri, file }) => ({
      uri,
      file,
      fileSize: file.size,
      ...(await sizeOf(uri)),
    })),
  );
}
