import { addDays, dayInZone, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { atClosedPremises } from '../premises/open.js';
import { presentPremisesList } from '../premises/present.js';
import { countPremises, premisesPage } from '../premises/search.js';
import { notVoided } from '../voids/visibility.js';
import { withIneligibility } from './ineligibility.js';

const AVERAGE_DAYS = 90;
const INELIGIBLE_LIMIT = 100;

const COUNTS = {
  premisesCount: {},
  inProgress: { consultingStatus: 'inProgress' },
  completed: { consultingStatus: 'completed' },
  dueCount: { view: 'due' },
  toVerifyCount: { view: 'toVerify' },
  numberClaimCount: { numberClaimed: true },
  ineligibleCount: { view: 'ineligible' },
};

/** Each count reads its own index, and one statement gives them all as of the same moment. */
const countAll = (db, user) =>
  db
    .selectNoFrom(
      Object.entries(COUNTS).map(([name, filters]) => countPremises(db, user, filters).as(name)),
    )
    .executeTakeFirstOrThrow();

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
