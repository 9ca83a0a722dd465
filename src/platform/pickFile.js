import { getDocumentAsync } from 'expo-document-picker';
import readPickedFile from './readPickedFile';

/** `{name, size, read()}` of the file that the user picks, or null. */
export default async function pickFile() {
  // Phones and browsers give a CSV file many types, so none is ruled out.
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets?.length) return null;
  const [picked] = assets;
  return { name: picked.name, size: picked.size, read: () => readPickedFile(picked) };
}
