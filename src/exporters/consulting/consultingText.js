import { lastStepText, thingLine } from '../../utils/i18n/consulting';

const lines = (...parts) => parts.flat().filter(Boolean).join('\n');

export const sessionText = ({ title, edited, fields, passages, thingsTitle, things }) =>
  [
    lines(
      title,
      fields.map(({ label, value }) => `${label}: ${value}`),
      edited,
    ),
    ...passages.map(({ label, value }) => lines(`[${label}]`, value)),
    ...(things.length > 0 ? [lines(`[${thingsTitle}]`, things.map(thingLine))] : []),
  ].join('\n\n');

function appointmentText({ startsAt, programme, status }, t, format) {
  const about = `${t(`common:programme.${programme}`)} (${t(`common:appointmentStatus.${status}`)})`;
  return `${format.dateTime(startsAt)} · ${about}`;
}

function premisesText({ name, programmes, appointments }, t, format) {
  const progress = programmes.map((entry) => {
    const status = t(`common:consultingStatus.${entry.status}`);
    return `- ${t(`common:programme.${entry.programme}`)}: ${status} (${lastStepText(entry, t, format)})`;
  });
  const schedule = appointments.map(
    (appointment) =>
      `- ${t('consulting:share.appointment')}: ${appointmentText(appointment, t, format)}`,
  );
  return lines(
    name,
    progress,
    schedule.length ? schedule : `- ${t('consulting:list.noAppointment')}`,
  );
}

const heading = ({ owner, t, format, day = format.today() }) =>
  lines(
    t('consulting:share.title'),
    `${owner} · ${t('consulting:share.asOf', { time: format.day(day) })}`,
  );

/** The progress and schedule of these premises, as text to share. */
export const overviewText = (rows, { owner, t, format, day }) =>
  [
    heading({ owner, t, format, day }),
    ...rows.map((row) => premisesText(row, t, format)),
    ...(rows.length === 0 ? [t('consulting:progress.none')] : []),
  ].join('\n\n');

/** The same in a few lines, for a list that is too long for a message. */
export function overviewSummary({ counts, appointments }, { owner, t, format, day }) {
  const figures = ['inProgress', 'completed'].map((status) =>
    t('consulting:share.figure', {
      status: t(`common:consultingStatus.${status}`),
      number: counts[status],
    }),
  );
  const schedule = appointments.map(
    (one) => `- ${one.premisesName}: ${appointmentText(one, t, format)}`,
  );
  return [
    heading({ owner, t, format, day }),
    lines(figures),
    schedule.length
      ? lines(t('consulting:share.next'), schedule)
      : t('consulting:list.noAppointment'),
  ].join('\n\n');
}
