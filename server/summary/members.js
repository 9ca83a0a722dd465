// What each figure counts. A figure is the number of entries that its function gives for all cases.
import { isOverdue } from '../../rules/corrections/moves.js';
import { hasExpired, isDesignated } from '../../rules/designation/decisions.js';
import { fellShortAt, shareLost } from '../../rules/reports/marksLost.js';
import { bandOf } from '../../rules/summary/figures.js';

const DAY_MS = 86_400_000;

export const daysToFix = ({ openedAt, fixedAt }) =>
  (Date.parse(fixedAt) - Date.parse(openedAt)) / DAY_MS;

export const isEligible = ({ verdict }) => verdict !== 'ineligible';

/** How the item stands in the report's own checklist version: `{item, index}`, if it is checked. */
const placeIn = (report, code, { checked }) => checked.get(report.templateVersion).get(code);

/** Whether the owner rated the item above the officer, or undefined unless both were asked it. */
export function isOverrated({ claim, evaluation }, code, setting) {
  const claimed = placeIn(claim, code, setting);
  const found = placeIn(evaluation, code, setting);
  if (!claimed || claimed.item.area !== found?.item.area) return undefined;
  return (
    shareLost(claim.marksLost, claimed.index, claimed.item) <
    shareLost(evaluation.marksLost, found.index, found.item)
  );
}

function fellShort(report, code, setting) {
  const place = placeIn(report, code, setting);
  return Boolean(place) && fellShortAt(report.marksLost, place.index);
}

const premisesIf = (passes) => (one, setting) => (passes(one.premises, setting) ? [{}] : []);

const reportIf =
  (name, passes = () => true) =>
  (one, setting, key) =>
    one[name] && passes(one[name], setting, key) ? [{ report: one[name] }] : [];

const pairIf = (passes) => (one, setting, key) =>
  one.claim && passes(one, setting, key) ? [{ report: one.evaluation, claim: one.claim }] : [];

const reportsIf = (passes) => (one, setting, key) =>
  one.chosen.filter((report) => passes(report, setting, key)).map((report) => ({ report }));

const correctionsIf = (passes) => (one, setting) =>
  one.corrections.filter((each) => passes(each, setting)).map((correction) => ({ correction }));

/** By figure, `(case, setting, key)` gives entries, each with any of `report, claim, correction`. */
export const MEMBERS = {
  premises: premisesIf(() => true),
  signedIn: premisesIf(({ hasSignedIn }) => hasSignedIn),
  designated: premisesIf((each, { today }) => isDesignated(each) && !hasExpired(each, today)),
  expired: premisesIf((each, { today }) => hasExpired(each, today)),
  selfAssessed: reportIf('self'),
  evaluated: reportIf('evaluation'),

  assessed: reportIf('latest'),
  eligible: reportIf('latest', isEligible),
  verdict: reportIf('latest', ({ verdict }, _, key) => verdict === key),
  band: reportIf('latest', ({ total }, _, key) => bandOf(total) === Number(key)),
  short: reportIf('latest', (report, setting, code) => fellShort(report, code, setting)),

  reports: reportsIf(() => true),
  month: reportsIf(({ submittedAt }, { monthOf }, key) => monthOf(submittedAt) === key),

  compared: pairIf(() => true),
  higher: pairIf(({ claim, evaluation }) => claim.total > evaluation.total),
  overrated: pairIf((one, setting, code) => isOverrated(one, code, setting)),

  raised: correctionsIf(() => true),
  fixed: correctionsIf(({ fixedAt }) => fixedAt),
  verified: correctionsIf(({ status }) => status === 'verified'),
  overdue: correctionsIf((correction, { today }) => isOverdue(correction, today)),
};
