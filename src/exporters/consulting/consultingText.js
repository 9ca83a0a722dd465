import { lastStepText } from '../../utils/i18n/consulting';

const lines = (...parts) => parts.flat().filter(Boolean).join('\n');

export const sessionText = ({ title, edited, fields, passages }) =>
  [
    lines(
      title,
      fields.map(({ label, value }) => `${label}: ${value}`),
      edited,
    ),
    ...passages.map(({ label, value }) => lines(`[${label}]`, value)),
  ].join('\n\n');

function premisesText({ name, programmes, appointments }, t, format) {
  const progress = programmes.map((entry) => {
    const status = t(`common:consultingStatus.${entry.status}`);
    return `- ${t(`common:programme.${entry.programme}`)}: ${status} (${lastStepText(entry, t, format)})`;
  });
  const schedule = appointments.map(({ startsAt, programme, status }) => {
    const about = `${t(`common:programme.${programme}`)} (${t(`common:appointmentStatus.${status}`)})`;
    return `- ${t('consulting:share.appointment')}: ${format.dateTime(startsAt)} · ${about}`;
  });
  return lines(
    name,
    progress,
    schedule.length ? schedule : `- ${t('consulting:list.noAppointment')}`,
  );
}

/** The progress and schedule of these premises, as text to share. */
export const overviewText = (rows, { owner, t, format }) =>
  [
    lines(
      t('consulting:share.title'),
      `${owner} · ${t('consulting:share.asOf', { time: format.day(format.today()) })}`,
    ),
    ...rows.map((row) => premisesText(row, t, format)),
    ...(rows.length === 0 ? [t('consulting:progress.none')] : []),
  ].join('\n\n');
