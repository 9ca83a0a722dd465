// What enrolments changed. Reports and designations come with their `day`, oldest first.
import { addDays } from '../calendar.js';

/** A designation often follows a final visit by months, and counts for this long after it. */
const DESIGNATED_WITHIN_DAYS = 365;

const spans = ({ startedOn, endedOn }, day, daysAfter = 0) =>
  day >= startedOn && (!endedOn || day <= (daysAfter ? addDays(endedOn, daysAfter) : endedOn));

/**
 * The first and last scores of one premises during these enrolments of its own, or linked to their
 * records. Like is compared with like, since owners mark themselves more kindly: visitors' scores
 * if there are two, and otherwise the owner's. With only one score, `last` is null.
 */
export function firstAndLastScores(enrolments, reports) {
  const during = reports.filter(({ day, enrolmentIds }) =>
    enrolments.some((enrolment) => enrolmentIds.includes(enrolment.id) || spans(enrolment, day)),
  );
  const byVisitors = during.filter(({ type }) => type !== 'self');
  const byOwner = during.filter(({ type }) => type === 'self');
  const series = [byVisitors, byOwner].find(({ length }) => length > 1);
  if (!series) return { first: byVisitors[0] ?? byOwner[0] ?? null, last: null };
  return { first: series[0], last: series.at(-1) };
}

const averageOf = (totals) =>
  totals.length === 0
    ? null
    : Math.round((10 * totals.reduce((sum, total) => sum + total)) / totals.length) / 10;

function groupByPremises(rows) {
  const groups = new Map();
  for (const row of rows) {
    if (!groups.has(row.premisesId)) groups.set(row.premisesId, []);
    groups.get(row.premisesId).push(row);
  }
  return groups;
}

/** The first four figures count enrolments. The rest count each premises once. */
export function figuresOf(enrolments, { reports, designations }) {
  const [reportsAt, designationsAt] = [reports, designations].map(groupByPremises);
  const premises = [...groupByPremises(enrolments)];
  const scored = premises
    .map(([id, own]) => firstAndLastScores(own, reportsAt.get(id) ?? []))
    .filter(({ last }) => last);
  const designated = premises.filter(([id, own]) =>
    designationsAt
      .get(id)
      ?.some(({ day }) => own.some((one) => spans(one, day, DESIGNATED_WITHIN_DAYS))),
  );
  const count = (wanted) => enrolments.filter(({ status }) => status === wanted).length;
  return {
    enrolled: enrolments.length,
    underWay: count('enrolled'),
    completed: count('completed'),
    withdrawn: count('withdrawn'),
    scored: scored.length,
    firstAverage: averageOf(scored.map(({ first }) => first.total)),
    lastAverage: averageOf(scored.map(({ last }) => last.total)),
    averageChange: averageOf(scored.map(({ first, last }) => last.total - first.total)),
    designated: designated.length,
  };
}
