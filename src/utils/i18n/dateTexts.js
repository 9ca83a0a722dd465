import { wallClock } from '../../../rules/calendar.js';
import i18n from './index';

const LOCALES = { en: 'en-GB', ko: 'ko-KR' };
const STYLES = {
  day: { year: 'numeric', month: 'short', day: 'numeric' },
  longDay: { year: 'numeric', month: 'long', day: 'numeric' },
  dayOfYear: { month: 'short', day: 'numeric' },
  year: { year: 'numeric' },
  month: { year: 'numeric', month: 'long' },
  dayWithWeekday: { weekday: 'short', year: 'numeric', month: 'short', day: 'numeric' },
};
const MINUTES_IN = { days: 1440, hours: 60, minutes: 1 };
const formatters = new Map();

// A day belongs to no zone: it is read and written as UTC, so that it stays that day everywhere.
function calendarText(style, day, language) {
  const key = `${language} ${style}`;
  if (!formatters.has(key)) {
    const options = { ...STYLES[style], timeZone: 'UTC' };
    formatters.set(key, new Intl.DateTimeFormat(LOCALES[language], options));
  }
  return formatters.get(key).format(new Date(`${day}T00:00:00Z`));
}

export const dayText = (day, language) => calendarText('day', day, language);

export const longDayText = (day, language) => calendarText('longDay', day, language);

export function ageText(elapsedMs) {
  const minutes = elapsedMs / 60_000;
  const unit = Object.keys(MINUTES_IN).find((name) => minutes >= MINUTES_IN[name]);
  if (!unit) return i18n.t('common:age.now');
  return i18n.t(`common:age.${unit}`, { count: Math.floor(minutes / MINUTES_IN[unit]) });
}

function deviceClockDiffers(timeZone, now) {
  const { day, time } = wallClock(now, timeZone);
  const zoneMinutes = (Date.parse(`${day}T${time}:00Z`) - (now - (now % 60_000))) / 60_000;
  return zoneMinutes !== -new Date(now).getTimezoneOffset();
}

/** Words days and instants in a language and a zone, which is named when the device's differs. */
export function dateTexts({ language, timeZone, now }) {
  const differs = deviceClockDiffers(timeZone, now());
  const dayOf = (instant) => wallClock(instant, timeZone).day;
  const date = (instant) => dayText(dayOf(instant), language);
  const time = (instant) =>
    `${wallClock(instant, timeZone).time}${differs ? ` (${timeZone})` : ''}`;
  return {
    timeZone,
    zoneNote: differs ? i18n.t('common:zoneNote', { timeZone }) : null,
    dayOf,
    today: () => dayOf(now()),
    day: (day) => dayText(day, language),
    dayOfYear: (day) => calendarText('dayOfYear', day, language),
    year: (day) => calendarText('year', day, language),
    dayWithWeekday: (day) => calendarText('dayWithWeekday', day, language),
    month: (month) => calendarText('month', `${month}-01`, language),
    date,
    time,
    dateTime: (instant) => `${date(instant)} ${time(instant)}`,
    age: (instant) => ageText(now() - new Date(instant).getTime()),
  };
}
