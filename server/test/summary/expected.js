// Every figure, worked out the slow way from the answers that were sent. It shares no code with the
// server. A count is given as the ids of what it counts.
const ids = (list) => list.map(({ id }) => id).sort();
const distinct = (values) => [...new Set(values)].sort();
const newest = (reports) => reports.toSorted((a, b) => a.at.localeCompare(b.at)).at(-1);

const mean = (values) =>
  values.length > 0 ? values.reduce((sum, value) => sum + value) / values.length : null;

const meanTotal = (reports) => mean(reports.map(({ total }) => total));

function median(values) {
  const sorted = values.toSorted((a, b) => a - b);
  while (sorted.length > 2) {
    sorted.shift();
    sorted.pop();
  }
  return mean(sorted);
}

/** The part of an item's marks that a report gave, or undefined if it was not checked. */
function share({ items, answers }, code) {
  const item = items.find((each) => each.code === code && each.area !== 'common');
  const answer = answers.find(({ itemCode }) => itemCode === code);
  if (item?.area === 'general') return answer.score / item.maxScore;
  return item && { compliant: 1, correction: 0.5, noncompliant: 0 }[answer.verdict];
}

const codesIn = (reports) =>
  distinct(reports.flatMap(({ items }) => items.map(({ code }) => code)));

function placeOf(premises) {
  const latest = premises.flatMap((each) => newest(each.chosen) ?? []);
  const newestOfEach = (passes) =>
    ids(premises.flatMap(({ reports }) => newest(reports.filter(passes)) ?? []));
  return {
    premises: ids(premises),
    signedIn: ids(premises.filter(({ signedIn }) => signedIn)),
    selfAssessed: newestOfEach(({ type }) => type === 'self'),
    evaluated: newestOfEach(({ byOfficer }) => byOfficer),
    designated: ids(premises.filter(({ term }) => term === 'designated')),
    expired: ids(premises.filter(({ term }) => term === 'expired')),
    assessed: ids(latest),
    eligible: ids(latest.filter(({ verdict }) => verdict.startsWith('eligible'))),
    averageTotal: meanTotal(latest),
  };
}

const mostFirst = (items, name) => items.toSorted((a, b) => b[name].length - a[name].length);

function itemsOf(latest) {
  const items = codesIn(latest).map((itemCode) => ({
    itemCode,
    assessed: latest.filter((report) => share(report, itemCode) !== undefined).length,
    short: ids(latest.filter((report) => share(report, itemCode) < 1)),
  }));
  return mostFirst(
    items.filter(({ assessed }) => assessed > 0),
    'short',
  );
}

function selfComparisonOf(premises) {
  const pairs = premises.flatMap(({ reports }) => {
    const visit = newest(reports.filter(({ byOfficer }) => byOfficer));
    const own = newest(reports.filter(({ type, at }) => type === 'self' && at <= visit?.at));
    return own ? [{ ...visit, own }] : [];
  });
  const items = codesIn(pairs).map((itemCode) => ({
    itemCode,
    compared: pairs.filter((pair) => share(pair, itemCode) + share(pair.own, itemCode) >= 0).length,
    overrated: ids(pairs.filter((pair) => share(pair.own, itemCode) > share(pair, itemCode))),
  }));
  return {
    compared: ids(pairs),
    higher: ids(pairs.filter(({ own, total }) => own.total > total)),
    averageGap: mean(pairs.map(({ own, total }) => own.total - total)),
    items: mostFirst(
      items.filter(({ overrated }) => overrated.length > 0),
      'overrated',
    ),
  };
}

function correctionsOf(raised, today) {
  const fixed = raised.filter(({ fixedAt }) => fixedAt);
  const days = fixed.map(
    ({ fixedAt, openedAt }) => (new Date(fixedAt) - new Date(openedAt)) / 864e5,
  );
  return {
    raised: ids(raised),
    fixed: ids(fixed),
    verified: ids(raised.filter(({ status }) => status === 'verified')),
    overdue: ids(raised.filter(({ status, correctBy }) => status === 'open' && correctBy < today)),
    medianDaysToFix: median(days),
  };
}

const BANDS = [
  [95, 101],
  [90, 95],
  [85, 90],
  [80, 85],
  [70, 80],
  [60, 70],
  [0, 60],
];

export function expectedSummary({ premises: all, timeZone }, filters) {
  const { from = '0', to = '9', type, neighbourhood, category } = filters;
  const calendar = new Intl.DateTimeFormat('sv', { timeZone });
  const dayOf = (instant) => calendar.format(new Date(instant));
  const inPeriod = (instant) => dayOf(instant) >= from && dayOf(instant) <= to;
  const fits = (wanted, value) => !wanted || wanted === value;
  const premises = all
    .filter((each) => !each.closed)
    .filter((each) => fits(neighbourhood, each.neighbourhood) && fits(category, each.category))
    .map((each) => ({ ...each, reports: each.reports.filter(({ at }) => inPeriod(at)) }))
    .map((each) => ({ ...each, chosen: each.reports.filter((one) => fits(type, one.type)) }));
  const chosen = premises.flatMap((each) => each.chosen);
  const latest = premises.flatMap((each) => newest(each.chosen) ?? []);
  const withVerdict = (wanted) => ids(latest.filter(({ verdict }) => verdict === wanted));
  const monthOf = ({ at }) => dayOf(at).slice(0, 7);
  const names = distinct(premises.map((each) => each.neighbourhood));
  const raised = premises
    .flatMap(({ corrections }) => corrections)
    .filter(({ openedAt, reportType }) => inPeriod(openedAt) && fits(type, reportType));
  return {
    today: dayOf(Date.now()),
    reportCount: ids(chosen),
    district: placeOf(premises),
    verdicts: {
      eligible: withVerdict('eligible'),
      eligibleAfterCorrection: withVerdict('eligibleAfterCorrection'),
      ineligible: withVerdict('ineligible'),
    },
    bands: BANDS.map(([floor, next]) => ({
      floor,
      count: ids(latest.filter(({ total }) => total >= floor && total < next)),
    })),
    months: distinct(chosen.map(monthOf)).map((month) => {
      const reports = chosen.filter((report) => monthOf(report) === month);
      return { month, reports: ids(reports), averageTotal: meanTotal(reports) };
    }),
    neighbourhoods: [...names.filter(Boolean), ...names.filter((name) => !name)].map((name) => ({
      name,
      ...placeOf(premises.filter((each) => each.neighbourhood === name)),
    })),
    items: itemsOf(latest),
    selfComparison: selfComparisonOf(premises),
    corrections: correctionsOf(raised, dayOf(Date.now())),
  };
}
