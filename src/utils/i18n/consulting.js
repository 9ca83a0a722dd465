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

/** What has become of a thing to do, or by when it is to be done. */
export function thingRemark({ status, dueOn, tickedAt, lastNamedOn }, t, format) {
  if (status === 'open' && dueOn) return t('consulting:things.openBy', { day: format.day(dueOn) });
  const day = status === 'ticked' ? format.date(tickedAt) : format.day(lastNamedOn);
  return t(`consulting:things.status.${status}`, { day });
}

export const thingLine = ({ text, remark }) => `- ${text} (${remark})`;

export const describeThings = (things, t, format) =>
  things.map((thing) => ({ ...thing, remark: thingRemark(thing, t, format) }));

// In the record's own words. An earlier version, or a save that waits, has no `outcomes`.
const thingsIn = ({ date, thingsToDo, outcomes = [] }) =>
  thingsToDo.map(({ id, text, dueOn, state }) => ({
    ...{ status: state, lastNamedOn: date, photoIds: [] },
    ...outcomes.find((outcome) => outcome.id === id),
    ...{ id, text, dueOn },
  }));

const labelled = (values, t) =>
  Object.entries(values)
    .filter(([, value]) => value)
    .map(([name, value]) => ({ label: t(`consulting:fields.${name}`), value }));

/**
 * A record or one of its earlier versions, as short `fields`, long `passages`, `things` to do and
 * photos. A version does not name the record's author, so is given `authorName`.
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
  const { thingsToDo, photoPairs: pairs, photoIds } = sessionContent(session);
  const passages = {
    findings: session.findings,
    recommendations: session.recommendations.trim()
      ? session.recommendations
      : thingsToDo.length === 0 && t('consulting:record.noRecommendations'),
  };
  return {
    title: t('common:routes.ConsultingRecord'),
    edited:
      session.edited &&
      t('consulting:record.editedOn', { time: format.dateTime(session.updatedAt) }),
    fields: labelled(fields, t),
    passages: labelled(passages, t),
    thingsTitle: t('consulting:things.title'),
    things: describeThings(thingsIn({ ...session, thingsToDo }), t, format),
    pairs,
    photoIds: photoIds.filter((id) => !pairs.some(({ afterId }) => afterId === id)),
  };
}

/** What an amendment would replace, for a conflict's notice. */
export function sessionFacts(session, t, format) {
  const { fields, passages, thingsTitle, things, pairs } = describeSession(
    sessionContent(session),
    t,
    format,
  );
  return {
    ...Object.fromEntries([...fields, ...passages].map(({ label, value }) => [label, value])),
    [thingsTitle]: things.map(thingLine).join('\n'),
    [t('photos:pair.title')]: String(pairs.length),
    [t('consulting:fields.photos')]: String(session.photoIds.length),
  };
}
