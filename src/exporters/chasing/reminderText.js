import { wallClock } from '../../../rules/calendar.js';
import { dayText } from '../../utils/i18n/dateTexts';
import i18n from '../../utils/i18n/index';

const PATHS = { unconfirmed: '/schedule', unread: '/history' };

/**
 * A text message for a row of a list to chase. Whoever holds the phone may read it, so it names no
 * finding and no score.
 */
export default function reminderText(list, { name, since }, sending) {
  const { government, webAddress, language } = sending;
  const t = i18n.getFixedT(language, 'chasing');
  const visit = list === 'unconfirmed' && wallClock(since, government.timeZone);
  const when = visit && `${dayText(visit.day, language)} ${visit.time}`;
  return [
    t('message.greeting', { government: government.name, name }),
    t(`message.${list}`, { when }),
    webAddress + (PATHS[list] ?? ''),
    government.phone && t('message.questions', { phone: government.phone }),
  ]
    .filter(Boolean)
    .join('\n');
}
