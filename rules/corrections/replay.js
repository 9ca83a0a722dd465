// What reports and people's moves, taken in the order in which they happened, make of a premises'
// corrections. A correction keeps three instants: `foundAt`, of the finding that it shows;
// `failedAt`, when the item was last seen to fall short or was reopened; and `fixedAt`, when it was
// last said or seen to be right.
import { answersByCode, fallsShort } from '../assessments/answers.js';
import { isByOfficer } from '../reports/authority.js';
import { ENTRY_KINDS, findingReportIds } from './history.js';
import { isClosed } from './moves.js';

/** What a report, given with its `items` and `answers`, saw of each Basic and General item. */
export function observationsOf(report) {
  const byCode = answersByCode(report.answers);
  return report.items
    .filter((item) => item.area !== 'common')
    .map((item) => {
      const answer = byCode.get(item.code);
      const short = fallsShort(item, answer);
      const raises = short && (item.area === 'basic' || Boolean(answer.correctBy));
      return { report, answer, short, raises };
    });
}

const findingOf = ({ report, answer }) => ({
  itemCode: answer.itemCode,
  templateVersion: report.templateVersion,
  reportId: report.id,
  reportType: report.type,
  answer,
  byOfficer: isByOfficer(report),
  foundAt: report.submittedAt,
});

const closed = (status, at) => ({ status, fixedAt: at, closedAt: at });

function stateAfterShortfall({ report, answer }) {
  const at = report.submittedAt;
  if (!answer.correctedOnSite) return { status: 'open', failedAt: at, fixedAt: null };
  if (isByOfficer(report)) return { ...closed('verified', at), failedAt: at };
  return { status: 'fixed', failedAt: at, fixedAt: at };
}

/** What an observation changes in the item's unclosed correction, if anything. */
function changesBy(seen, correction) {
  const { report, answer, short } = seen;
  // An officer's words and date stand before the operator's, and only an officer closes them.
  const mayReplace = isByOfficer(report) || !correction.byOfficer;
  if (!short) {
    return mayReplace && closed(isByOfficer(report) ? 'verified' : 'resolved', report.submittedAt);
  }
  const correctBy = answer.correctBy ?? correction.correctBy;
  return { ...(mayReplace && { ...findingOf(seen), correctBy }), ...stateAfterShortfall(seen) };
}

function entryOfObservation({ report, answer, short }) {
  const shortfall = answer.correctedOnSite ? 'correctedOnSite' : 'found';
  return {
    kind: short ? shortfall : 'met',
    at: report.submittedAt,
    actorName: report.authorName,
    reportId: report.id,
    reportType: report.type,
    correctBy: answer.correctBy ?? null,
    note: answer.note ?? '',
    photoIds: answer.photoIds ?? [],
  };
}

function changesByMove({ status, correctBy, createdAt: at }, correction) {
  if (status === 'fixed') return { status, fixedAt: at };
  if (status === 'verified') return { status, fixedAt: correction.fixedAt ?? at, closedAt: at };
  return {
    status,
    byOfficer: true,
    correctBy: correctBy ?? correction.correctBy,
    failedAt: at,
    fixedAt: null,
    closedAt: null,
  };
}

const entryOfMove = ({ status, createdAt, actorName, note, photoIds }, correctBy) => ({
  kind: ENTRY_KINDS[status],
  at: createdAt,
  actorName,
  reportId: null,
  reportType: null,
  correctBy: status === 'open' ? correctBy : null,
  note,
  photoIds,
});

/**
 * The corrections after `events`, each `{observations}` or `{move}`, in the order in which they
 * were opened. Each has its `history`; those that are new have no id yet. `unclosedBefore` are those
 * that earlier events left, and they come back with only the entries that these events add.
 */
export function replayCorrections(events, unclosedBefore = []) {
  const corrections = unclosedBefore.map((correction) => ({ ...correction, history: [] }));
  const unclosed = new Map(corrections.map((correction) => [correction.itemCode, correction]));

  function change(correction, changes) {
    Object.assign(correction, changes);
    if (isClosed(correction.status)) unclosed.delete(correction.itemCode);
    else unclosed.set(correction.itemCode, correction);
  }

  function raise({ submittedAt }) {
    const blank = { openedAt: submittedAt, closedAt: null, correctBy: null, history: [] };
    corrections.push(blank);
    return blank;
  }

  function observe(seen) {
    const correction = unclosed.get(seen.answer.itemCode) ?? (seen.raises && raise(seen.report));
    const changes = correction && changesBy(seen, correction);
    if (!changes) return;
    change(correction, changes);
    correction.history.push(entryOfObservation(seen));
  }

  const madeOn = ({ itemCode, reportIds }) =>
    corrections
      .filter((correction) => correction.itemCode === itemCode)
      .filter((correction) => findingReportIds(correction).some((id) => reportIds.includes(id)))
      .pop();

  // With none open, a move goes to the closed one that it was made on: a reopening reopens it, and
  // any other only adds its note and photos to the history.
  function apply(move) {
    const open = unclosed.get(move.itemCode);
    const correction = open ?? madeOn(move);
    if (!correction) return;
    if (open || move.status === 'open') change(correction, changesByMove(move, correction));
    correction.history.push(entryOfMove(move, correction.correctBy));
  }

  for (const { observations, move } of events) {
    if (move) apply(move);
    else observations.forEach(observe);
  }
  return corrections;
}

/** What lists show of a premises' corrections. */
export function correctionCounts(corrections) {
  const open = corrections.filter(({ status }) => status === 'open');
  const dates = open.map(({ correctBy }) => correctBy).filter(Boolean);
  return {
    openCorrections: open.length,
    correctionsToVerify: corrections.filter(({ status }) => status === 'fixed').length,
    earliestCorrectionDue: dates.sort()[0] ?? null,
  };
}
