import { addDays, dayInZone, startOfDay } from '../../rules/calendar.js';
import { inScope } from '../access.js';
import { atOpenPremises } from '../premises/open.js';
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
  const { average, count } = await db
    .selectFrom('reports')
    .select(({ fn }) => [fn.avg('total').as('average'), fn.countAll().as('count')])
    .where(inScope(user, 'reports'))
    .where(notVoided('reports'))
    .where(atOpenPremises(user, 'reports'))
    .where('submittedAt', '>=', startOfDay(averageFrom, timeZone))
    .executeTakeFirstOrThrow();
  return { averageTotal: average, reportCount: count, averageDays: AVERAGE_DAYS, averageFrom };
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
