import { useTranslation } from 'react-i18next';
import { wallClock } from '../../rules/calendar.js';
import { serverNow } from '../api/client';
import { useUser } from '../stores/session';
import { dateTexts } from '../utils/i18n/dateTexts';
import useClock from './useClock';

const made = new Map();

// Shared, since every row of a list asks for the same.
function textsFor(language, timeZone, today) {
  const key = `${language} ${timeZone} ${today}`;
  if (!made.has(key)) made.set(key, dateTexts({ language, timeZone, now: serverNow }));
  return made.get(key);
}

/** Days and times in the reader's language and the government's zone. */
export default function useFormat() {
  const { i18n } = useTranslation();
  const { timeZone } = useUser().government;
  // The result changes at midnight, so that what was drawn from `today()` is drawn again.
  const today = useClock(() => wallClock(serverNow(), timeZone).day);
  return textsFor(i18n.language, timeZone, today);
}
