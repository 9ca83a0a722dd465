// What an assessment does to the corrections of its premises. Everything goes by when it was
// finished, not by when it arrived. A correction keeps three instants for that: `foundAt`, of the
// finding that it shows; `failedAt`, when the item was last seen to fall short or was reopened;
// and `fixedAt`, when it was last said or seen to be right.
import { answersByCode, fallsShort } from '../assessments/answers.js';
import { isClosed } from './moves.js';

/** What one assessment saw of each Basic and General item. */
export function observationsOf({ report, items, answers }) {
  const byCode = answersByCode(answers);
  return items
    .filter((item) => item.area !== 'common')
    .map((item) => {
      const answer = byCode.get(item.code);
      const short = fallsShort(item, answer);
      const raises = short && (item.area === 'basic' || Boolean(answer.correctBy));
      const byOfficer = report.type !== 'self';
      return { report, at: report.submittedAt, byOfficer, answer, short, raises };
    });
}

const findingOf = ({ report, at, byOfficer, answer }) => ({
  itemCode: answer.itemCode,
  templateVersion: report.templateVersion,
  reportId: report.id,
  reportType: report.type,
  answer,
  byOfficer,
  foundAt: at,
});

function stateAfterShortfall({ at, byOfficer, answer }, fixedAt) {
  if (answer.correctedOnSite && byOfficer) {
    return { status: 'verified', failedAt: at, fixedAt: at, closedAt: at };
  }
  if (fixedAt > at) return { status: 'fixed', failedAt: at };
  if (answer.correctedOnSite) return { status: 'fixed', failedAt: at, fixedAt: at };
  return { status: 'open', failedAt: at, fixedAt: null };
}

const raised = (seen) => ({
  ...findingOf(seen),
  correctBy: seen.answer.correctBy ?? null,
  closedAt: null,
  ...stateAfterShortfall(seen, null),
});

// An officer's words and date stand before the operator's, whichever is the newer.
function foundAgain(correction, seen) {
  const isLatest = seen.at >= correction.failedAt;
  const outranks = seen.byOfficer && !correction.byOfficer;
  const isPeer = seen.byOfficer === correction.byOfficer;
  const { correctBy } = seen.answer;
  const setsDate = outranks || (isPeer && (isLatest || !correction.correctBy));
  return {
    ...correction,
    ...((outranks || (isPeer && seen.at >= correction.foundAt)) && findingOf(seen)),
    ...(correctBy && setsDate && { correctBy }),
    ...(isLatest && stateAfterShortfall(seen, correction.fixedAt)),
  };
}

const mayClose = (correction, seen) =>
  seen.at >= correction.failedAt && (seen.byOfficer || !correction.byOfficer);

const met = (correction, { at, byOfficer }) => ({
  ...correction,
  status: byOfficer ? 'verified' : 'resolved',
  fixedAt: at,
  closedAt: at,
});

// Only an officer's verification answers for an officer's finding.
const alreadyAnswers = (correction, seen) =>
  isClosed(correction.status) &&
  correction.fixedAt > seen.at &&
  (correction.status === 'verified' || !seen.byOfficer);

/**
 * Given the corrections of the observed item, returns `{correction, event}`: the one that changes
 * or is new, and the kind of entry for its history. Returns null when nothing changes.
 */
export function effectOf(seen, corrections) {
  const unclosed = corrections.find(({ status }) => !isClosed(status));
  if (!seen.short) {
    if (!unclosed || !mayClose(unclosed, seen)) return null;
    return { correction: met(unclosed, seen), event: 'met' };
  }
  const event = seen.answer.correctedOnSite ? 'correctedOnSite' : 'found';
  const putRightSince = corrections.find((correction) => alreadyAnswers(correction, seen));
  if (putRightSince) return seen.raises ? { correction: putRightSince, event } : null;
  if (unclosed) return { correction: foundAgain(unclosed, seen), event };
  return seen.raises ? { correction: raised(seen), event } : null;
}

/**
 * A correction after a person's move. A verification from a desk vouches for the fix as it was
 * reported, so a finding made after that fix still counts when it arrives late.
 */
export function afterMove(correction, { status, correctBy }, now) {
  if (status === 'fixed') return { ...correction, status, fixedAt: now };
  if (status === 'verified') {
    return { ...correction, status, fixedAt: correction.fixedAt ?? now, closedAt: now };
  }
  return {
    ...correction,
    status,
    byOfficer: true,
    correctBy: correctBy ?? correction.correctBy,
    failedAt: now,
    fixedAt: null,
    closedAt: null,
  };
}
