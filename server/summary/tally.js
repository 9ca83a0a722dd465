import { fellShortAt } from '../../rules/reports/marksLost.js';
import {
  BAND_FLOORS,
  bandOf,
  CORRECTION_FIGURES,
  COVERAGE_FIGURES,
} from '../../rules/summary/figures.js';
import { REPORT_VERDICTS } from '../../rules/vocabulary.js';
import { daysToFix, isOverrated, MEMBERS } from './members.js';

const PLACE_FIGURES = [...COVERAGE_FIGURES, 'assessed', 'eligible'];
const DISTRICT_FIGURES = ['reports', 'compared', 'higher', ...CORRECTION_FIGURES];

const zeros = (names) => Object.fromEntries(names.map((name) => [name, 0]));

const newPlace = () => ({ ...zeros(PLACE_FIGURES), sumOfTotals: 0 });
const newMonth = () => ({ reports: 0, sumOfTotals: 0 });
const newItem = () => zeros(['assessed', 'short', 'compared', 'overrated']);

function slot(map, key, create) {
  if (!map.has(key)) map.set(key, create());
  return map.get(key);
}

/** Running counts, to which `add` takes one case after another. */
export function createTally(setting) {
  const tally = {
    ...zeros(DISTRICT_FIGURES),
    sumOfGaps: 0,
    verdicts: zeros(REPORT_VERDICTS),
    bands: zeros(BAND_FLOORS),
    places: new Map(),
    months: new Map(),
    items: new Map(),
    daysToFix: [],
  };

  const versions = new Map();
  const itemsOf = ({ templateVersion }) =>
    slot(versions, templateVersion, () =>
      [...setting.checked.get(templateVersion)].map(([code, { index }]) => ({
        ...{ code, index },
        counts: slot(tally.items, code, newItem),
      })),
    );

  function addLatest(latest, place) {
    place.sumOfTotals += latest.total;
    tally.verdicts[latest.verdict] += 1;
    tally.bands[bandOf(latest.total)] += 1;
    for (const { index, counts } of itemsOf(latest)) {
      counts.assessed += 1;
      if (fellShortAt(latest.marksLost, index)) counts.short += 1;
    }
  }

  function addPair(one) {
    tally.sumOfGaps += one.claim.total - one.evaluation.total;
    for (const { code, counts } of itemsOf(one.evaluation)) {
      const overrated = isOverrated(one, code, setting);
      if (overrated !== undefined) counts.compared += 1;
      if (overrated) counts.overrated += 1;
    }
  }

  function add(one) {
    const place = slot(tally.places, one.premises.neighbourhood, newPlace);
    for (const name of PLACE_FIGURES) place[name] += MEMBERS[name](one, setting).length;
    for (const name of DISTRICT_FIGURES) tally[name] += MEMBERS[name](one, setting).length;
    if (one.latest) addLatest(one.latest, place);
    if (one.claim) addPair(one);
    for (const { submittedAt, total } of one.chosen) {
      const month = slot(tally.months, setting.monthOf(submittedAt), newMonth);
      month.reports += 1;
      month.sumOfTotals += total;
    }
    for (const { correction } of MEMBERS.fixed(one)) tally.daysToFix.push(daysToFix(correction));
  }

  return { tally, add };
}

/** The counts of all these places together. */
export function sumOfPlaces(places) {
  const sum = newPlace();
  for (const place of places) for (const name of Object.keys(sum)) sum[name] += place[name];
  return sum;
}
