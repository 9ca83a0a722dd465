import { File } from 'expo-file-system';

export default function readPickedFile({ uri }) {
  return new File(uri).bytes();
}
