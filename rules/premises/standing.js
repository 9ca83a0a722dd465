// A premises' standing is all that its records add up to. It is given here and nowhere else.
import { consultingStatus, programmeProgress } from '../consulting/progress.js';
import { correctionCounts, observationsOf, replayCorrections } from '../corrections/replay.js';
import { isDesignated } from '../designation/decisions.js';
import { designationAfter } from '../designation/standing.js';
import { enrolmentStandings } from '../enrolments/standing.js';
import { inOrderOfEvents, later, runsBackwards } from '../history/order.js';
import { isByOfficer } from '../reports/authority.js';
import { REPORT_VERDICTS } from '../vocabulary.js';

const resultAs = (prefix, report) => ({
  [`${prefix}ReportId`]: report?.id ?? null,
  [`${prefix}Total`]: report?.total ?? null,
  [`${prefix}Eligible`]: report?.eligible ?? null,
  [`${prefix}Verdict`]: report?.verdict ?? null,
  [`${prefix}Type`]: report?.type ?? null,
  [`${prefix}SubmittedAt`]: report?.submittedAt ?? null,
});

// A decision answers only the reports that the server had received when it was made.
const isAnswered = (report, decisions) =>
  decisions.some(({ reportsSeen }) => reportsSeen >= report.arrival);

function followUpResult(report, designation, decisions) {
  const failed = report?.eligible === false;
  return {
    lastFollowUpAt: report?.submittedAt ?? null,
    failedFollowUpAt: failed ? report.submittedAt : null,
    decisionAwaited: failed && isDesignated(designation) && !isAnswered(report, decisions),
  };
}

const selfResult = (report) => ({
  selfReportId: report?.id ?? null,
  selfSubmittedAt: report?.submittedAt ?? null,
});

/** For each kind of report, what the latest one gives the standing. */
const LATEST = [
  [() => true, (report) => resultAs('last', report)],
  [isByOfficer, (report) => resultAs('officer', report)],
  [({ type }) => type === 'self', selfResult],
  [({ type }) => type === 'followUp', followUpResult],
];

// Within one instant, the worse report counts as the later, and moves come after reports.
function placeOf({ report, observations, move }) {
  if (move) return `${move.countsAt} move`;
  const { submittedAt, verdict, total, type } = report;
  const marksLost = (100 - total).toFixed(1).padStart(5, '0');
  const findings = observations.filter(({ raises }) => raises);
  const codes = findings.map(({ answer }) => answer.itemCode);
  return [submittedAt, REPORT_VERDICTS.indexOf(verdict), marksLost, type, ...codes].join(' ');
}

const eventOf = (report) => ({ report, observations: observationsOf(report) });

function inOrderOfArrival(reports, moves) {
  const arrivals = [
    ...reports.map((report) => ({
      ...eventOf(report),
      createdAt: report.createdAt,
      after: report.arrival,
    })),
    ...moves.map((move) => ({ move, createdAt: move.createdAt, after: move.reportsSeen })),
  ];
  const numberOf = ({ move }) => move?.number ?? 0;
  return arrivals.sort((one, other) => one.after - other.after || numberOf(one) - numberOf(other));
}

const stands = (record) => !record.voidedAt;

/**
 * The standing that a premises' facts give: its derived columns, its `corrections` and its
 * `enrolments`. Reports come with their `items` and `answers`, and decisions and sessions in their order of arrival.
 * `replayedTo` and `lastReceivedAt` say how far the replay got, for `standingAfterReport`.
 */
export function standingOf({ reports, moves, decisions, sessions, enrolments = [] }) {
  const placed = inOrderOfEvents(inOrderOfArrival(reports.filter(stands), moves), placeOf);
  const events = placed.map(({ record }) => record);
  const inOrder = events.flatMap(({ report }) => report ?? []);
  const designation = designationAfter(decisions);
  const results = LATEST.map(([isOfKind, resultOf]) =>
    resultOf(inOrder.filter(isOfKind).pop(), designation, decisions),
  );
  const corrections = replayCorrections(events);
  const receipts = placed.filter(({ misdated }) => !misdated).map(({ record }) => record.createdAt);
  return {
    ...Object.assign({}, ...results),
    reportCount: inOrder.length,
    ...designation,
    consultingStatus: consultingStatus(programmeProgress(sessions.filter(stands))),
    ...correctionCounts(corrections),
    corrections,
    enrolments: enrolmentStandings(enrolments, sessions.filter(stands)),
    replayedTo: placed[placed.length - 1]?.place ?? '',
    lastReceivedAt: receipts.reduce(later, ''),
  };
}

/** Whether a report that has just arrived comes after everything else, as nearly all do. */
export const followsOn = (standing, report) =>
  placeOf(eventOf(report)) >= standing.replayedTo &&
  !runsBackwards(standing.lastReceivedAt, report.createdAt);

/**
 * What a report that `followsOn` changes in a standing: the replay's last step, taken alone.
 * It needs only the corrections that are not closed.
 */
export function standingAfterReport(standing, unclosed, report) {
  const event = eventOf(report);
  const results = LATEST.filter(([isOfKind]) => isOfKind(report)).map(([, resultOf]) =>
    resultOf(report, standing, []),
  );
  const corrections = replayCorrections([event], unclosed);
  return {
    ...Object.assign({}, ...results),
    reportCount: standing.reportCount + 1,
    ...correctionCounts(corrections),
    corrections,
    replayedTo: placeOf(event),
    lastReceivedAt: later(standing.lastReceivedAt, report.createdAt),
  };
}
