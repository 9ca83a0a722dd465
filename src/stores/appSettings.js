import AsyncStorage from '@react-native-async-storage/async-storage';
import { api } from '../api/client';
import keptRecord from '../platform/keptRecord';

const kept = keptRecord('appSettings', AsyncStorage);

/** Where the server wants crash reports sent, or null. With no connection, its last answer. */
export async function fetchSentryDsn() {
  const settings = await api.getPublic('/api/app-settings').catch(() => null);
  if (settings) await kept.write(settings);
  return (settings ?? (await kept.read()))?.sentryDsn ?? null;
}
