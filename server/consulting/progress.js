import { lastVisit, programmeProgress, withLatestVisits } from '../../rules/consulting/progress.js';
import { enrolmentsAt } from '../enrolments/rows.js';
import { notVoided } from '../voids/visibility.js';
import { thingsAt } from './things.js';

const VISIT_COLUMNS = [
  'id',
  'programme',
  'date',
  'step',
  'final',
  'recordedAt',
  'createdAt',
  'enrolmentId',
];

const stoppedAs = (eb) =>
  eb
    .selectFrom('enrolments')
    .select('stoppedAs')
    .whereRef('enrolments.id', '=', 'consultingSessions.enrolmentId')
    .as('withdrawn');

/** Rows that have a `premisesId`, without it, as a Map from each of the ids to its rows. */
export function byPremises(premisesIds, rows) {
  const groups = new Map(premisesIds.map((id) => [id, []]));
  for (const { premisesId, ...row } of rows) groups.get(premisesId).push(row);
  return groups;
}

/** These premises' consulting records, as far as progress needs them, in their order of arrival. */
export async function visitsAt(db, premisesIds, { withVoided = false } = {}) {
  const rows = await db
    .selectFrom('consultingSessions')
    .select(['premisesId', ...VISIT_COLUMNS, stoppedAs])
    .where('premisesId', 'in', premisesIds)
    .$call((all) =>
      withVoided ? all.select('voidedAt') : all.where(notVoided('consultingSessions')),
    )
    .orderBy('arrival')
    .orderBy('createdAt')
    .execute();
  return rows.map((row) => ({ ...row, final: row.final === 1, withdrawn: row.withdrawn !== null }));
}

/** The progress of the four programmes, as a Map by premises id. */
export async function progressOf(db, premisesIds) {
  const visits = byPremises(premisesIds, await visitsAt(db, premisesIds));
  return new Map(
    [...visits].map(([id, own]) => [id, programmeProgress(own).map(withLatestVisits)]),
  );
}

// Still open, or ticked since the programme's last visit set it.
const isCurrentIn =
  (entry) =>
  ({ programme, withdrawn, status, recordId }) =>
    programme === entry.programme &&
    !withdrawn &&
    (status === 'open' || (status === 'ticked' && recordId === lastVisit(entry)?.id));

/** One premises' progress, with each programme's running enrolment, last advice and things to do. */
export async function progressWithAdvice(db, premisesId) {
  const progress = (await progressOf(db, [premisesId])).get(premisesId);
  const lastIds = progress.flatMap((entry) => lastVisit(entry)?.id ?? []);
  const advice =
    lastIds.length === 0
      ? []
      : await db
          .selectFrom('consultingSessions')
          .select(['programme', 'recommendations'])
          .where('id', 'in', lastIds)
          .execute();
  const running = (await enrolmentsAt(db, [premisesId])).filter(
    ({ status }) => status === 'enrolled',
  );
  const enrolments = new Map(
    running.map(({ programme, id, officerId }) => [programme, { id, officerId }]),
  );
  const things = await thingsAt(db, premisesId);
  return progress.map((entry) => ({
    ...entry,
    thingsToDo: things.filter(isCurrentIn(entry)),
    enrolment: enrolments.get(entry.programme) ?? null,
    recommendations:
      advice.find(({ programme }) => programme === entry.programme)?.recommendations ?? '',
  }));
}
