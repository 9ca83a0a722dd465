import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { setPageLanguage } from '../utils/browserPage';
import i18n, { deviceLanguage } from '../utils/i18n';
import keptRecord from '../utils/keptRecord';

const kept = keptRecord('settings', AsyncStorage);

/** This device's choices. With no `language`, the app follows the device. */
export const useSettings = create(() => ({ language: null, unlockUserId: null }));

function apply(changes) {
  useSettings.setState(changes);
  const language = useSettings.getState().language ?? deviceLanguage();
  setPageLanguage(language);
  if (language !== i18n.language) i18n.changeLanguage(language);
}

export const loadSettings = async () => apply((await kept.read()) ?? {});

export function changeSettings(changes) {
  apply(changes);
  return kept.write(useSettings.getState());
}
