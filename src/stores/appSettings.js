import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../api/client';
import storedRecord from '../platform/storedRecord';

const storage = storedRecord('appSettings', AsyncStorage);

/** Where the server wants crash reports sent, or null. With no connection, its last answer. */
export async function fetchSentryDsn() {
  const settings = await api.getPublic('/api/app-settings').catch(() => null);
  if (settings) await storage.write(settings);
  return (settings ?? (await storage.read()))?.sentryDsn ?? null;
}
