import { useTranslation } from 'react-i18next';
import { serverNow } from '../api/client';
import { useUser } from '../stores/session';
import { dateTexts } from '../utils/i18n/dateTexts';

const made = new Map();

// Shared, since every row of a list asks for the same.
function textsFor(language, timeZone) {
  const key = `${language} ${timeZone}`;
  if (!made.has(key)) made.set(key, dateTexts({ language, timeZone, now: serverNow }));
  return made.get(key);
}

/** Days and times in the reader's language and the government's zone. */
export default function useFormat() {
  return textsFor(useTranslation().i18n.language, useUser().government.timeZone);
}
