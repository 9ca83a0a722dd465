// The words of consulting records, for the screen, the shared text and the printed page alike.
// What an officer typed is joined in as it is, and never passes through the translator.
import { isStandardStep, lastVisit } from '../../rules/consulting.js';
import html from './html';
import { fieldsHtml, photosHtml } from './printParts';

export const stepText = (step, t) => (isStandardStep(step) ? t(`consulting:steps.${step}`) : step);

export const sessionTitle = ({ programme, step }, t) =>
  [t(`common:programme.${programme}`), stepText(step, t)].filter(Boolean).join(' · ');

/** Where a programme that has begun stands: its last step, and when that was. */
export function lastStepText(entry, t, format) {
  const { step, date } = lastVisit(entry);
  return `${stepText(step, t)} · ${format.day(date)}`;
}

function assessmentText({ report }, t) {
  if (!report) return t('consulting:record.assessmentOnItsWay');
  const total = t('consulting:record.assessmentTotal', { total: report.total });
  return `${total} · ${t(`common:verdict.${report.verdict}`)}`;
}

const labelled = (values, t) =>
  Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ label: t(`consulting:fields.${name}`), value }));

/** A record or one of its earlier versions, as short `fields` and long `passages`. */
export function describeSession(session, t, format) {
  const finalMark = session.final ? ` (${t('consulting:marks.final')})` : '';
  const fields = {
    premises: session.premisesName,
    officer: session.officerName,
    programme: t(`common:programme.${session.programme}`),
    step: stepText(session.step, t) + finalMark,
    date: format.day(session.date),
    assessment: session.id && session.assessmentId && assessmentText(session, t),
  };
  const passages = {
    findings: session.findings,
    recommendations: session.recommendations.trim()
      ? session.recommendations
      : t('consulting:record.noRecommendations'),
  };
  return {
    title: t('common:routes.ConsultingRecord'),
    edited:
      session.edited &&
      t('consulting:record.editedOn', { time: format.dateTime(session.updatedAt) }),
    fields: labelled(fields, t),
    passages: labelled(passages, t),
  };
}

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

const passageHtml = ({ label, value }) =>
  html`<h2>${label}</h2>
    <p class="typed">${value}</p>`;

export const sessionHtml = ({ title, edited, fields, passages }, photoIds, photos) =>
  html`<h1>${title}</h1>
    ${edited && html`<p class="aside">${edited}</p>`} ${fieldsHtml(fields)}
    ${passages.map(passageHtml)} ${photosHtml(photoIds, photos)}`;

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
