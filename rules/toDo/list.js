// An operator's one list. An entry is about a checklist item, or is a consulting visit's thing to do.
import { PASS_MARK, scoreAssessment, wayToEligibility } from '../assessments/scoring.js';
import { thingKey } from '../consulting/thingsToDo.js';
import { isClosed, reopeningOf } from '../corrections/moves.js';
import { findingsOf } from '../reports/findings.js';

// A tick belongs to its report, so the next assessment starts with none.
export const itemKey = (report, code) => `item:${report.id}:${code}`;

/** Whether the tick is the operator's own note. A correction is ticked by marking it as fixed. */
export const isTickable = ({ correction, answer }) => !correction && !answer?.correctedOnSite;

function findingEntries(report, corrections, ticks) {
  const { fixes } = wayToEligibility(report.items, report.answers);
  const needed = new Set(fixes.map(({ itemCode }) => itemCode));
  return [...findingsOf(report)].map(([code, { item, answer }]) => {
    const own = corrections.filter(({ itemCode }) => itemCode === code);
    const correction = own.find(({ status }) => !isClosed(status)) ?? own.at(-1);
    const key = itemKey(report, code);
    const isTicked = Boolean(answer.correctedOnSite || ticks.get(key)?.tickedAt);
    return {
      ...{ key, item, answer, correction },
      points: item.area === 'general' ? item.maxScore - answer.score : 0,
      optional: item.area === 'general' && !needed.has(code) && !correction,
      done: correction ? correction.status !== 'open' : isTicked,
    };
  });
}

const correctionEntry = (correction) => ({
  key: `correction:${correction.id}`,
  ...{ item: correction.item, answer: correction.answer, correction },
  ...{ points: 0, optional: false, done: correction.status !== 'open' },
});

const thingEntry = (thing) => ({
  ...{ key: thingKey(thing.id), thing },
  ...{ points: 0, optional: false, done: thing.status !== 'open' },
});

export const dueDayOf = ({ correction, thing }) => correction?.correctBy ?? thing?.dueOn ?? null;

// Non-compliance, then a fix that was sent back, then by date, then by what there is to gain.
function mostPressing(one, other) {
  const rank = (entry) =>
    [
      entry.answer?.verdict !== 'noncompliant',
      !(entry.correction && reopeningOf(entry.correction)),
      dueDayOf(entry) ?? '9',
      !entry.correction,
    ].join();
  if (rank(one) === rank(other)) return other.points - one.points;
  return rank(one) < rank(other) ? -1 : 1;
}

/** What the report would give with full marks for each item that is done. Nothing stores it. */
function outlookOf({ items, answers }, entries) {
  const done = new Map(entries.filter((one) => one.done).map(({ item }) => [item.code, item]));
  const improved = answers.map((answer) => {
    const item = done.get(answer.itemCode);
    if (!item) return answer;
    const best = item.area === 'basic' ? { verdict: 'compliant' } : { score: item.maxScore };
    return { ...answer, ...best };
  });
  const { total, verdict } = scoreAssessment(items, improved);
  return { total, verdict };
}

/**
 * `report` is the latest, if any, with its `items` and `answers`. `corrections` are those not closed
 * and those closed since it, oldest first. `ticks` is a Map by key.
 */
export function toDoList({ report, corrections, things, ticks }) {
  const findings = report ? findingEntries(report, corrections, ticks) : [];
  const listed = new Set(findings.map(({ correction }) => correction));
  // An officer's finding stays, though a later self-assessment does not show it.
  const others = corrections.filter((one) => !isClosed(one.status) && !listed.has(one));
  const outlook = report ? outlookOf(report, findings) : null;
  const entries = [...findings, ...others.map(correctionEntry), ...things.map(thingEntry)];
  // Other items may have been ticked instead, and reach the pass mark as well.
  const hasPoints = outlook?.total >= PASS_MARK;
  const isSpare = (entry) => hasPoints && entry.points > 0 && !entry.correction;
  return {
    outlook,
    entries: entries
      .map((entry) => ({ ...entry, awaited: !entry.done && !entry.optional && !isSpare(entry) }))
      .sort(mostPressing),
  };
}

/** Whether the ticks would give a better verdict than the report's, with nothing left in the way. */
export const isReadyToAssess = ({ report, outlook }) =>
  Boolean(report) && report.verdict !== 'eligible' && outlook.verdict === 'eligible';
