// The words of consulting records, for the screen, the shared text and the printed page alike.
// What an officer typed is joined in as it is, and never passes through the translator.
import { isStandardStep, lastVisit, sessionContent } from '../../../rules/consulting/progress.js';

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

/**
 * A record or one of its earlier versions, as short `fields` and long `passages`. A version
 * does not name the record's author, so is given `authorName`.
 */
export function describeSession(session, t, format, authorName) {
  const finalMark = session.final ? ` (${t('consulting:marks.final')})` : '';
  const fields = {
    premises: session.premisesName,
    officer: session.officerName,
    amendedBy: session.revisedBy !== (session.officerName ?? authorName) && session.revisedBy,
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

/** What an amendment would replace, for a conflict's notice. */
export function sessionFacts(session, t, format) {
  const { fields, passages } = describeSession(sessionContent(session), t, format);
  return {
    ...Object.fromEntries([...fields, ...passages].map(({ label, value }) => [label, value])),
    [t('consulting:fields.photos')]: String(session.photoIds.length),
  };
}
