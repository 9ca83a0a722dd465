import { stepText } from './consulting';

export function officerText({ officerName: name, officerHasLeft }, t) {
  if (!name) return t('enrolments:noOfficer');
  return officerHasLeft ? t('premises:inCharge.former', { name }) : name;
}

export const programmeAndYear = ({ programme, year }, t) =>
  `${t(`common:programme.${programme}`)} · ${t('enrolments:yearName', { year })}`;

export const lastVisitText = ({ step, lastVisitOn }, t, format) =>
  lastVisitOn ? `${stepText(step, t)} · ${format.day(lastVisitOn)}` : t('enrolments:notVisited');

export function nextVisitText({ nextAppointment: next }, t, format) {
  if (!next) return t('enrolments:nothingPlanned');
  return `${format.dateTime(next.startsAt)} · ${t(`common:appointmentStatus.${next.status}`)}`;
}

/** What happened last to an enrolment, and when. */
export function eventText({ status, stoppedAs, createdAt, enrolledOn, endedOn }, t, format) {
  if (status === 'applied') return t('enrolments:events.applied', { day: format.date(createdAt) });
  const event = stoppedAs === 'closed' && status !== 'completed' ? 'closed' : status;
  return t(`enrolments:events.${event}`, { day: format.day(endedOn ?? enrolledOn) });
}

const signed = (change) => (change > 0 ? `+${change}` : String(change).replace('-', '−'));

const COUNTS = ['enrolled', 'underWay', 'completed', 'withdrawn'];

const scoreText = ({ scored, firstAverage, lastAverage, averageChange }) =>
  scored ? `${firstAverage} → ${lastAverage} (${signed(averageChange)})` : '–';

/** A year's figures in words, for the screen and the printed page alike. */
export function describeYear({ year, total, programmes }, t) {
  const label = (name) => t(`enrolments:figures.${name}`);
  const row = (name, figures) => [
    name,
    ...COUNTS.map((count) => String(figures[count])),
    scoreText(figures),
    String(figures.designated),
  ];
  const { enrolled, designated, scored: count, firstAverage: first, lastAverage: last } = total;
  return {
    title: t('enrolments:figures.title', { year }),
    headlines: [
      { label: label('enrolled'), value: String(enrolled), detail: label('enrolledDetail') },
      {
        label: label('change'),
        value: count ? signed(total.averageChange) : '–',
        detail: count ? t('enrolments:figures.scored', { count, first, last }) : label('unscored'),
      },
      { label: label('designated'), value: String(designated), detail: label('designatedDetail') },
    ],
    titles: [t('enrolments:fields.programme'), ...[...COUNTS, 'change', 'designated'].map(label)],
    rows: [
      ...programmes.map((figures) => row(t(`common:programme.${figures.programme}`), figures)),
      row(t('common:all'), total),
    ],
    method: label('method'),
  };
}
