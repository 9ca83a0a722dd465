// A "case" is one premises as the summary sees it. The figures and their lists are both read from
// cases, through members.js, so they cannot disagree.
import { addMonths, dayInZone, startOfDay } from '../../rules/calendar.js';
import { isByOfficer } from '../../rules/reports/authority.js';
import { REPORT_VERDICTS } from '../../rules/vocabulary.js';
import { loadTemplate } from '../checklists/templates.js';
import { walkDistrict } from './walk.js';

const severityOf = ({ verdict }) => REPORT_VERDICTS.indexOf(verdict);

// As in a premises' standing, the worse of two reports of one instant counts as the later.
function isLater(one, other) {
  if (one.submittedAt !== other.submittedAt) return one.submittedAt > other.submittedAt;
  const worseBy = severityOf(one) - severityOf(other) || other.total - one.total;
  return worseBy === 0 ? one.id > other.id : worseBy > 0;
}

function latestOf(reports, passes = () => true) {
  let latest;
  for (const report of reports) {
    if (passes(report) && (!latest || isLater(report, latest))) latest = report;
  }
  return latest;
}

const isSelf = ({ type }) => type === 'self';

/** A function from an instant to its month in that zone, which asks the calendar once a month. */
function monthsIn(timeZone) {
  const known = new Map();
  function around(month) {
    const [before, after] = [-1, 1].map((count) => addMonths(`${month}-01`, count));
    return {
      ...{ before: before.slice(0, 7), after: after.slice(0, 7) },
      ...{ start: startOfDay(`${month}-01`, timeZone), end: startOfDay(after, timeZone) },
    };
  }
  return (instant) => {
    const month = instant.slice(0, 7);
    if (!known.has(month)) known.set(month, around(month));
    const { before, after, start, end } = known.get(month);
    if (instant < start) return before;
    return instant < end ? month : after;
  };
}

/** A version's Basic and General items by code, each with its place in a report's `marksLost`. */
async function loadChecked(db, localGovId, version) {
  const { items } = await loadTemplate(db, localGovId, version);
  const placed = items.map((item, index) => [item.code, { item, index }]);
  return new Map(placed.filter(([, { item }]) => item.area !== 'common'));
}

function caseOf({ premises, reports, corrections }, { type }) {
  const chosen = type ? reports.filter((report) => report.type === type) : reports;
  const evaluation = latestOf(reports, isByOfficer);
  // What an owner found afterwards may rightly be better.
  const isClaim = (report) => isSelf(report) && report.submittedAt <= evaluation.submittedAt;
  return {
    ...{ premises, chosen, corrections, evaluation },
    latest: latestOf(chosen),
    self: latestOf(reports, isSelf),
    claim: evaluation && latestOf(reports, isClaim),
  };
}

/** What cases are read against. `checked` gains each checklist version as reports name it. */
export function settingFor({ government: { timeZone } }) {
  const today = dayInZone(Date.now(), timeZone);
  return { today, monthOf: monthsIn(timeZone), checked: new Map() };
}

/** The item as the newest version among the cases so far has it, if any does. */
export function newestItem(code, { checked }) {
  const newestFirst = [...checked].sort(([one], [other]) => other - one);
  return newestFirst.map(([, places]) => places.get(code)).find(Boolean)?.item;
}

/** Yields lists of cases, in order of name. `options` are those of `walkDistrict`. */
export async function* readCases(db, user, filters, { checked }, options) {
  for await (const records of walkDistrict(db, user, filters, options)) {
    for (const { reports } of records) {
      for (const { templateVersion: version } of reports) {
        if (checked.has(version)) continue;
        checked.set(version, await loadChecked(db, user.localGovId, version));
      }
    }
    yield records.map((record) => caseOf(record, filters));
  }
}
