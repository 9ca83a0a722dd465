import * as SecureStore from 'expo-secure-store';
import storedRecord from './storedRecord';

const THIS_DEVICE = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export default storedRecord('session', {
  getItem: (key) => SecureStore.getItemAsync(key, THIS_DEVICE),
  setItem: (key, text) => SecureStore.setItemAsync(key, text, THIS_DEVICE),
  removeItem: (key) => SecureStore.deleteItemAsync(key, THIS_DEVICE),
});
