import { inOrderOfEvents } from '../history/order.js';
import { VISITS_LISTED } from '../limits.js';
import { PROGRAMMES } from '../vocabulary.js';
import { thingContent } from './thingsToDo.js';

/** Stored as these codes and worded for each reader. Any other step is the officer's own words. */
export const STANDARD_STEPS = ['diagnosis', 'improvement', 'recheck'];

export const isStandardStep = (step) => STANDARD_STEPS.includes(step);

/** What an officer writes in a record, and so what an amendment can change. */
export const SESSION_FIELDS = [
  'programme',
  'date',
  'step',
  'findings',
  'recommendations',
  'final',
  'photoIds',
  'assessmentId',
  'appointmentId',
  'thingsToDo',
  'photoPairs',
];

/** In one order of keys, so that two compare as text. A draft from release 1.0 lacks the two lists. */
export const sessionContent = (session) => ({
  ...Object.fromEntries(SESSION_FIELDS.map((name) => [name, session[name]])),
  thingsToDo: (session.thingsToDo ?? []).map(thingContent),
  photoPairs: (session.photoPairs ?? [])
    .filter(({ afterId }) => session.photoIds.includes(afterId))
    .map(({ beforeId, afterId }) => ({ beforeId, afterId })),
});

export const sameSession = (one, other) =>
  JSON.stringify(sessionContent(one)) === JSON.stringify(sessionContent(other));

// Two visits on one day go by when Save was first pressed, not by when they arrived.
export const visitOrder = ({ date, recordedAt, id }) => `${date} ${recordedAt} ${id}`;

const oldestFirst = (one, other) => (visitOrder(one) < visitOrder(other) ? -1 : 1);

function statusAfter(visits) {
  const visit = visits.filter(({ final, withdrawn }) => final || !withdrawn).pop();
  if (!visit) return 'notStarted';
  return visit.final ? 'completed' : 'inProgress';
}

/**
 * All four programmes, each with its visits, oldest first. The latest visit decides the status,
 * leaving out a round that was `withdrawn`. `sessions` come in the order in which the server received them.
 */
export const programmeProgress = (sessions) =>
  PROGRAMMES.map((programme) => {
    const own = sessions.filter((session) => session.programme === programme);
    const visits = inOrderOfEvents(own, visitOrder).map(({ record }) => record);
    return { programme, status: statusAfter(visits), visits };
  });

export const consultingStatus = (progress) =>
  ['inProgress', 'completed'].find((status) => progress.some((entry) => entry.status === status)) ??
  'notStarted';

export const lastVisit = ({ visits }) => visits[visits.length - 1];

// A visit after a final one, or in another enrolment, begins the programme afresh.
function roundsOf(visits) {
  const rounds = [[]];
  for (const visit of visits) {
    const before = rounds.at(-1).at(-1);
    if (before && (before.final || before.enrolmentId !== visit.enrolmentId)) rounds.push([]);
    rounds.at(-1).push(visit);
  }
  return rounds;
}

/** A programme's progress cut to its latest visits, with how many visits and whole rounds came before. */
export function withLatestVisits(progress) {
  const visits = progress.visits.slice(-VISITS_LISTED);
  return {
    ...progress,
    visits,
    earlierVisits: progress.visits.length - visits.length,
    earlierRounds: roundsOf(progress.visits).length - roundsOf(visits).length,
  };
}

function stepsAhead(round) {
  const standard = round.filter((visit) => isStandardStep(visit.step));
  return STANDARD_STEPS.slice(STANDARD_STEPS.indexOf(standard[standard.length - 1]?.step) + 1);
}

/** A programme's rounds, oldest first, as steps: their visits, then the standard steps ahead. */
export const programmeRounds = ({ visits }) =>
  roundsOf(visits).map((round) => {
    const isFinished = Boolean(round.at(-1)?.final);
    const ahead = isFinished || round.at(-1)?.withdrawn ? [] : stepsAhead(round);
    const steps = [
      ...round.map((visit) => ({ step: visit.step, visit })),
      ...ahead.map((step) => ({ step, visit: null })),
    ];
    return { isFinished, steps };
  });

/** A recheck that did not close the programme calls for another. */
export function suggestedStep({ status, visits }) {
  if (status !== 'inProgress') return 'diagnosis';
  return stepsAhead(roundsOf(visits).at(-1))[0] ?? 'recheck';
}

/**
 * Among the programmes in this officer's charge, or else among all: the one under way that was
 * visited last, or one that awaits its first visit, or else the first not yet completed.
 */
export function suggestedProgramme(progress, officerId) {
  const own = progress.filter(({ enrolment }) => enrolment && enrolment.officerId === officerId);
  const likely = own.length > 0 ? own : progress;
  const underWay = likely.filter(({ status }) => status === 'inProgress');
  const visitedLast = underWay.map(lastVisit).sort(oldestFirst).pop();
  const enrolled = likely.find(({ enrolment }) => enrolment);
  const untouched = likely.find(({ status }) => status === 'notStarted');
  return (visitedLast ?? enrolled ?? untouched ?? likely[0]).programme;
}
