import { addDays, dayInZone, startOfDay } from '../../rules/calendar.js';
import { CONSULTING_STATUSES } from '../../rules/vocabulary.js';
import { inScope } from '../access.js';
import { presentPremisesList } from '../premises/present.js';
import { matchingPremises, searchPremises } from '../premises/search.js';

const AVERAGE_DAYS = 90;
const INELIGIBLE_LIMIT = 100;

const counted = (eb) => eb.fn.countAll().as('count');

async function countByConsultingStatus(db, user) {
  const rows = await matchingPremises(db, user, {})
    .select(['consultingStatus', counted])
    .groupBy('consultingStatus')
    .execute();
  const counts = Object.fromEntries(CONSULTING_STATUSES.map((status) => [status, 0]));
  for (const { consultingStatus, count } of rows) counts[consultingStatus] = count;
  return counts;
}

async function countInView(db, user, view) {
  const select = matchingPremises(db, user, { view }).select(counted);
  return (await select.executeTakeFirstOrThrow()).count;
}

/** Whole days, today included, so that the Reports list from `averageFrom` holds the same ones. */
async function recentAverage(db, user) {
  const { timeZone } = user.government;
  const averageFrom = addDays(dayInZone(Date.now(), timeZone), 1 - AVERAGE_DAYS);
  const { average, count } = await db
    .selectFrom('reports')
    .select([(eb) => eb.fn.avg('total').as('average'), counted])
    .where(inScope(user, 'reports'))
    .where('submittedAt', '>=', startOfDay(averageFrom, timeZone))
    .executeTakeFirstOrThrow();
  return { averageTotal: average, reportCount: count, averageDays: AVERAGE_DAYS, averageFrom };
}

/** `ineligible` holds the first of the `ineligibleCount` premises; the premises list has them all. */
export async function dashboardFigures(db, user) {
  const [consultingStatus, average, ineligible, dueCount, toVerifyCount] = await Promise.all([
    countByConsultingStatus(db, user),
    recentAverage(db, user),
    searchPremises(db, user, { view: 'ineligible', limit: INELIGIBLE_LIMIT }),
    countInView(db, user, 'due'),
    countInView(db, user, 'toVerify'),
  ]);
  return {
    premisesCount: Object.values(consultingStatus).reduce((sum, count) => sum + count),
    consultingStatus,
    ...average,
    dueCount,
    toVerifyCount,
    ineligibleCount: ineligible.total,
    ineligible: await presentPremisesList(db, user, ineligible.items),
  };
}
