import { addDays, dayInZone, startOfDay } from '../../rules/calendar.js';
import { CONSULTING_STATUSES } from '../../rules/vocabulary.js';
import { inScope } from '../access.js';
import { presentPremisesList } from '../premises/present.js';
import { IN_VIEW, matchingPremises } from '../premises/search.js';

const AVERAGE_DAYS = 90;
const INELIGIBLE_LIMIT = 100;
const COUNTED_VIEWS = ['due', 'toVerify', 'ineligible'];

/** Every count, in one pass over the premises. */
function countPremises(db, user) {
  return matchingPremises(db, user, {})
    .select((eb) => {
      const countWhere = (name, filter) => eb.fn.countAll().filterWhere(filter).as(name);
      return [
        ...CONSULTING_STATUSES.map((status) =>
          countWhere(status, eb('consultingStatus', '=', status)),
        ),
        ...COUNTED_VIEWS.map((view) => countWhere(`${view}Count`, IN_VIEW[view](eb, user))),
      ];
    })
    .executeTakeFirstOrThrow();
}

const firstIneligible = (db, user) =>
  matchingPremises(db, user, { view: 'ineligible' })
    .selectAll()
    .orderBy('searchKey')
    .limit(INELIGIBLE_LIMIT)
    .execute();

/** Whole days, today included, so that the Reports list from `averageFrom` holds the same ones. */
async function recentAverage(db, user) {
  const { timeZone } = user.government;
  const averageFrom = addDays(dayInZone(Date.now(), timeZone), 1 - AVERAGE_DAYS);
  const { average, count } = await db
    .selectFrom('reports')
    .select(({ fn }) => [fn.avg('total').as('average'), fn.countAll().as('count')])
    .where(inScope(user, 'reports'))
    .where('submittedAt', '>=', startOfDay(averageFrom, timeZone))
    .executeTakeFirstOrThrow();
  return { averageTotal: average, reportCount: count, averageDays: AVERAGE_DAYS, averageFrom };
}

/** `ineligible` holds the first of the `ineligibleCount` premises; the premises list has them all. */
export async function dashboardFigures(db, user) {
  const [{ notStarted, inProgress, completed, ...viewCounts }, average, ineligible] =
    await Promise.all([
      countPremises(db, user),
      recentAverage(db, user),
      firstIneligible(db, user),
    ]);
  return {
    premisesCount: notStarted + inProgress + completed,
    consultingStatus: { notStarted, inProgress, completed },
    ...viewCounts,
    ...average,
    ineligible: await presentPremisesList(db, user, ineligible),
  };
}
