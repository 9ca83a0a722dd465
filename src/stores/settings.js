import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { setPageLanguage } from '../platform/browserPage';
import i18n, { deviceLanguage } from '../utils/i18n/index';
import storedRecord from '../platform/storedRecord';

const storage = storedRecord('settings', AsyncStorage);

/** This device's choices. With no `language`, the app follows the device. */
export const useSettings = create(() => ({
  language: null,
  unlockUserId: null,
  everyonesDayFor: null,
}));

function applyLanguage() {
  const language = useSettings.getState().language ?? deviceLanguage();
  setPageLanguage(language);
  if (language !== i18n.language) i18n.changeLanguage(language);
}

export async function loadSettings() {
  useSettings.setState((await storage.read()) ?? {});
  applyLanguage();
}

export async function changeSettings(changes) {
  useSettings.setState(changes);
  applyLanguage();
  return storage.write(useSettings.getState());
}
