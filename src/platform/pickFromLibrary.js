import { launchImageLibraryAsync } from 'expo-image-picker';

export default async function pickFromLibrary(options) {
  return (await launchImageLibraryAsync(options)).assets ?? [];
}
