import AsyncStorage from '@react-native-async-storage/async-storage';
import newId from './newId';
import storedRecord from './storedRecord';

const storage = storedRecord('device', AsyncStorage);
let reading;

async function readOrMake() {
  const stored = await storage.read();
  if (stored) return stored.id;
  const id = newId();
  await storage.write({ id });
  return id;
}

/** A random name by which the server knows that this device has signed in to an account before. */
export default function deviceId() {
  reading ??= readOrMake();
  return reading;
}
