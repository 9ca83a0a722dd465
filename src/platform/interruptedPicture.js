// Android may end the app while the camera or the library is open. The picker then holds the result
// for the next launch, and this remembers which field asked for it.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { getPendingResultAsync } from 'expo-image-picker';
import oneAtATime from '../utils/oneAtATime';
import storedRecord from './storedRecord';

const waiting = storedRecord('interruptedPicture', AsyncStorage);

/** Runs `pick`, noting meanwhile that its pictures are meant for `field`. */
export async function pickFor(field, pick) {
  await waiting.write({ field });
  return pick().finally(() => waiting.write(null));
}

/** Call at launch: the picker holds the result in memory only. */
export const storeInterrupted = oneAtATime(async () => {
  const record = await waiting.read();
  const pictures = record && (await getPendingResultAsync())?.assets;
  if (pictures) await waiting.write({ ...record, pictures });
});

/** The pictures that never reached `field`, once. */
export async function takeInterrupted(field) {
  if ((await waiting.read())?.field !== field) return [];
  await storeInterrupted();
  const pictures = (await waiting.read())?.pictures ?? [];
  if (pictures.length > 0) await waiting.write(null);
  return pictures;
}
