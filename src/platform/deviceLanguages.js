import { getLocales } from 'expo-localization';

export default function deviceLanguages() {
  return getLocales().map(({ languageCode }) => languageCode);
}
