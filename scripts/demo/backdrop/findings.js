import { reportResult } from '../../../rules/reports/report.js';
import { answersFor } from '../events.js';

// What kitchens get wrong most often.
const USUAL_BASIC = ['B01', 'B01', 'B02', 'B02', 'B02', 'B03', 'B04', 'B09', 'B09'];
const USUAL_GENERAL = ['G03', 'G07', 'G09', 'G10', 'G14', 'G15', 'G16', 'G24', 'G28'];
const GRAVE_BASIC = ['B05', 'B05', 'B05', 'B08', 'B09'];

/** For each state of a kitchen, how likely a shortfall is: in a usual item, in another, in Basic. */
const RISKS = {
  good: { usual: 0.2, other: 0.04, basic: 0.12 },
  fair: { usual: 0.45, other: 0.14, basic: 0.3 },
  poor: { usual: 0.75, other: 0.35, basic: 0.5, grave: 0.6 },
};

/** The details of a `report` event, for a kitchen in this state. */
export function findingsOf(state, { items, chance }) {
  const { usual, other, basic, grave = 0 } = RISKS[state];
  const inArea = (name) => items.filter(({ area }) => area === name);
  const lost = inArea('general')
    .filter(({ code }) => chance.happens(USUAL_GENERAL.includes(code) ? usual : other))
    .map(({ code, maxScore }) => [code, chance.happens(0.15) ? maxScore : maxScore / 2]);
  return {
    lost: Object.fromEntries(lost),
    basic: {
      ...(chance.happens(basic) && { [chance.oneOf(USUAL_BASIC)]: 'correction' }),
      ...(chance.happens(grave) && { [chance.oneOf(GRAVE_BASIC)]: 'noncompliant' }),
    },
    bonus: inArea('common')
      .filter(() => chance.happens(0.1))
      .map(({ code }) => code),
  };
}

export const isFailure = (findings, items) =>
  !reportResult(items, answersFor({ template: { items }, texts: { findings: {} } }, findings))
    .eligible;
