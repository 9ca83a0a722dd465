import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { reportError } from './crashReports';
import storedRecord from './storedRecord';

const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

const removeItem = (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE);

// iOS keeps the keychain when the app is deleted, but not its storage, where the unlock setting is.
// So a sign-in counts only beside storage that holds something, and writing one makes sure it does.
export default storedRecord('session', {
  async getItem(key) {
    if ((await AsyncStorage.getAllKeys()).length === 0) await removeItem(key);
    return SecureStore.getItemAsync(key, THIS_DEVICE);
  },
  async setItem(key, text) {
    await AsyncStorage.setItem('installed', 'true').catch(reportError);
    await SecureStore.setItemAsync(key, text, THIS_DEVICE);
  },
  removeItem,
});
