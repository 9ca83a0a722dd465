import { isDone } from '../../../rules/consulting/thingsToDo.js';
import { describeThings, stepText } from './consulting';

function scoreFields({ first, last }, t, format) {
  const field = (which, { total, type, submittedAt }) => ({
    label: t(`consulting:closing.${which}`),
    value: `${total} · ${t(`common:assessmentType.${type}`)} · ${format.date(submittedAt)}`,
  });
  const change = first && last && last.total - first.total;
  return [
    first && field('first', first),
    last && field('last', last),
    first &&
      last && { label: t('enrolments:figures.change'), value: `${change > 0 ? '+' : ''}${change}` },
  ].filter(Boolean);
}

/** The words of a closing report, for the screen and the printed page alike. */
export default function describeClosing({ enrolment, scores, visits, things, pairs }, t, format) {
  const { premisesName, programme, officerName, startedOn, endedOn, visitCount } = enrolment;
  const wanted = things.filter(({ status }) => status !== 'dropped');
  const fields = [
    { label: t('consulting:fields.premises'), value: premisesName },
    { label: t('consulting:fields.programme'), value: t(`common:programme.${programme}`) },
    { label: t('consulting:fields.officer'), value: officerName },
    {
      label: t('consulting:closing.period'),
      value: `${format.day(startedOn)} – ${format.day(endedOn)}`,
    },
    ...scoreFields(scores, t, format),
  ];
  return {
    title: t('common:routes.ClosingReport'),
    fields: fields.filter(({ value }) => value),
    visitsTitle:
      visits.length < visitCount
        ? t('consulting:closing.lastVisits', { shown: visits.length, number: visitCount })
        : t('consulting:closing.visits', { number: visitCount }),
    visits: visits.map((visit) => ({
      ...visit,
      heading: `${format.day(visit.date)} · ${stepText(visit.step, t)}`,
    })),
    thingsTitle: t('consulting:closing.done', {
      done: wanted.filter(isDone).length,
      number: wanted.length,
    }),
    things: describeThings(wanted, t, format),
    pairs,
  };
}
