import { addDays, dayInZone, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { atClosedPremises } from '../premises/open.js';
import { presentPremisesList } from '../premises/present.js';
import { countPremises, indexedPremises, isDue, premisesPage } from '../premises/search.js';
import { notVoided } from '../voids/visibility.js';
import { withIneligibility } from './ineligibility.js';

const AVERAGE_DAYS = 90;
const INELIGIBLE_LIMIT = 100;

const OWN_INDEX_COUNTS = {
  toVerifyCount: { view: 'toVerify' },
  numberClaimCount: { numberClaimed: true },
  ineligibleCount: { view: 'ineligible' },
};

/** One statement gives them all as of the same moment. Those that read every premises share a pass. */
function countAll(db, user) {
  const inOnePass = indexedPremises(db, user, {}).select((eb) => {
    const count = eb.fn.countAll();
    const withStatus = (status) => count.filterWhere('consultingStatus', '=', status).as(status);
    return [
      count.as('premisesCount'),
      count.filterWhere(isDue(eb, user)).as('dueCount'),
      ...['inProgress', 'completed'].map(withStatus),
    ];
  });
  const others = Object.entries(OWN_INDEX_COUNTS).map(([name, filters]) =>
    countPremises(db, user, filters).as(name),
  );
  return db
    .selectFrom(inOnePass.as('counted'))
    .selectAll()
    .select(others)
    .executeTakeFirstOrThrow();
}

/** Whole days, today included, so that the Reports list from `averageFrom` holds the same ones. */
async function recentAverage(db, user) {
  const { timeZone } = user.government;
  const averageFrom = addDays(dayInZone(Date.now(), timeZone), 1 - AVERAGE_DAYS);
  const recent = db
    .selectFrom('reports')
    .select(({ fn }) => [fn.sum('total').as('sum'), fn.countAll().as('count')])
    .where(inScope(user, 'reports'))
    .where(notVoided('reports'))
    .where('submittedAt', '>=', startOfDay(averageFrom, timeZone));
  // Few have closed, so taking theirs off is much quicker than asking it of every report.
  const { sum, count, closedSum, closedCount } = await db
    .selectFrom([recent.as('every'), recent.where(atClosedPremises(user, 'reports')).as('closed')])
    .select(['every.sum', 'every.count', 'closed.sum as closedSum', 'closed.count as closedCount'])
    .executeTakeFirstOrThrow();
  const reportCount = count - closedCount;
  const averageTotal = reportCount > 0 ? (sum - (closedSum ?? 0)) / reportCount : null;
  return { averageTotal, reportCount, averageDays: AVERAGE_DAYS, averageFrom };
}

/** `ineligible` holds the worst of the `ineligibleCount` premises; the premises list has them all. */
export async function dashboardFigures(db, user) {
  const [{ inProgress, completed, ...counts }, average, ineligible] = await Promise.all([
    countAll(db, user),
    recentAverage(db, user),
    premisesPage(db, user, { view: 'ineligible', limit: INELIGIBLE_LIMIT }),
  ]);
  const notStarted = counts.premisesCount - inProgress - completed;
  return {
    ...counts,
    consultingStatus: { notStarted, inProgress, completed },
    ...average,
    ineligible: await withIneligibility(db, await presentPremisesList(db, user, ineligible.items)),
  };
}
