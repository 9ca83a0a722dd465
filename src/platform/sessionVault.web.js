import AsyncStorage from '@react-native-async-storage/async-storage';
import storedRecord from './storedRecord';

const KEY = 'session';
const storage = storedRecord(KEY, AsyncStorage);

// No token is stored: the refresh token is in an HttpOnly cookie, the access token in memory.
const withoutTokens = ({ user, restoreId, clockOffset, heardAt, unrevoked }) =>
  unrevoked ? { unrevoked: {} } : { user, restoreId, clockOffset, heardAt };

export default {
  useCookie: true,
  read: storage.read,
  write: (record) => storage.write(record && withoutTokens(record)),
  /** Calls back when another tab has written. */
  watch: (listener) => window.addEventListener('storage', ({ key }) => key === KEY && listener()),
};
