import { BAND_FLOORS, CORRECTION_FIGURES } from '../../rules/summary/figures.js';
import { newestItem, readCases, settingFor } from './cases.js';
import { itemHeading } from './replies.js';
import { createTally, sumOfPlaces } from './tally.js';

// A city has a few hundred neighbourhoods at most.
const PLACE_LIMIT = 500;
const MONTH_LIMIT = 240;

const averageOf = (sum, count) => (count > 0 ? sum / count : null);

function medianOf(values) {
  if (values.length === 0) return null;
  const sorted = Float64Array.from(values).sort();
  return (sorted[(sorted.length - 1) >> 1] + sorted[sorted.length >> 1]) / 2;
}

const ascending = (one, other) => Number(one > other) - Number(one < other);

const withAverage = ({ sumOfTotals, ...place }) => ({
  ...place,
  averageTotal: averageOf(sumOfTotals, place.assessed),
});

/** The largest, by name, and last of all the premises that have no neighbourhood. */
const neighbourhoodsOf = ({ places }) =>
  [...places]
    .map(([name, place]) => ({ name, ...withAverage(place) }))
    .sort((one, other) => other.premises - one.premises)
    .slice(0, PLACE_LIMIT)
    .sort((one, other) => !one.name - !other.name || ascending(one.name, other.name));

const monthsOf = ({ months }) =>
  [...months]
    .map(([month, { reports, sumOfTotals }]) => ({
      ...{ month, reports },
      averageTotal: averageOf(sumOfTotals, reports),
    }))
    .sort((one, other) => ascending(one.month, other.month))
    .slice(-MONTH_LIMIT);

const itemsOf = ({ items }, setting) =>
  [...items].map(([code, counts]) => ({ ...itemHeading(newestItem(code, setting)), ...counts }));

const mostFirst = (name) => (one, other) =>
  other[name] - one[name] || ascending(one.itemCode, other.itemCode);

/** The area summary. docs/summary.md says what each figure counts. */
export async function summarise(db, user, filters) {
  const setting = settingFor(user);
  const { tally, add } = createTally(setting);
  for await (const cases of readCases(db, user, filters, setting)) cases.forEach(add);
  const items = itemsOf(tally, setting);
  return {
    today: setting.today,
    reportCount: tally.reports,
    district: withAverage(sumOfPlaces(tally.places.values())),
    verdicts: tally.verdicts,
    bands: BAND_FLOORS.map((floor) => ({ floor, count: tally.bands[floor] })),
    months: monthsOf(tally),
    neighbourhoods: neighbourhoodsOf(tally),
    items: items
      .filter(({ assessed }) => assessed > 0)
      .map(({ compared, overrated, ...item }) => item)
      .sort(mostFirst('short')),
    selfComparison: {
      compared: tally.compared,
      higher: tally.higher,
      averageGap: averageOf(tally.sumOfGaps, tally.compared),
      items: items
        .filter(({ overrated }) => overrated > 0)
        .map(({ assessed, short, ...item }) => item)
        .sort(mostFirst('overrated')),
    },
    corrections: {
      ...Object.fromEntries(CORRECTION_FIGURES.map((name) => [name, tally[name]])),
      medianDaysToFix: medianOf(tally.daysToFix),
    },
  };
}
