import { SIGNATURE_FIELDS } from '../../../../rules/assessments/signatures.js';
import { itemInLanguage } from '../../../../rules/checklists/itemTexts.js';
import { formatBizRegNo } from '../../../../rules/text.js';
import { describeAnswer, describeItems, describeProblems } from './items';
import {
  describeCorrections,
  describeScores,
  describeVerdict,
  describeWay,
  itemName,
} from './result';
import { premisesNameOf } from './premisesName';
import { describeSignatures } from './signatures';

const CHANGE_TONES = {
  resolved: 'good',
  claimed: 'info',
  stillOpen: 'fail',
  new: 'attention',
  noLongerChecked: 'neutral',
};

const SHORT_FIELDS = ['premises', 'author', 'submittedAt'];

const headingOf = ({ type, submittedAt }, { t, format }) =>
  `${t(`common:assessmentType.${type}`)} · ${format.dateTime(submittedAt)}`;

function describeFields(report, { t, format }) {
  return Object.entries({
    premises: premisesNameOf(report, t),
    bizRegNo: report.bizRegNo && formatBizRegNo(report.bizRegNo),
    type: t(`common:assessmentType.${report.type}`),
    author: report.authorName,
    submittedAt: format.dateTime(report.submittedAt),
    templateVersion: t('fields.version', { version: report.templateVersion }),
    attendees: report.attendees,
  })
    .filter(([, value]) => value)
    .map(([key, value]) => ({ key, label: t(`fields.${key}`), value }));
}

function describeComparison({ type, byConsultant, items, comparison }, wording) {
  const { t, language } = wording;
  const dropped = comparison.droppedItems.map((item) => itemInLanguage(item, language));
  const names = new Map([...dropped, ...items].map((item) => [item.code, itemName(item)]));
  const nameOf = (key) => (key === 'claimed' && byConsultant ? 'claimedByConsultant' : key);
  return {
    title: t(type === 'self' ? 'comparison.sinceReport' : 'comparison.sinceEvaluation'),
    since: headingOf(comparison.since, wording),
    groups: Object.entries(CHANGE_TONES)
      .filter(([key]) => comparison[key]?.length > 0)
      .map(([key, tone]) => ({
        tone,
        label: `${t(`comparison.${nameOf(key)}`)} ${comparison[key].length}`,
        names: comparison[key].map((code) => names.get(code)),
      })),
  };
}

function describeSelfComparison({ items, selfComparison }, wording) {
  const { t } = wording;
  const byCode = new Map(items.map((item) => [item.code, item]));
  return {
    since: headingOf(selfComparison.since, wording),
    rows: selfComparison.differences.map(({ itemCode, ...own }) => {
      const item = byCode.get(itemCode);
      const operator = describeAnswer({ ...item, ...own }, t);
      return { name: itemName(item), operator, officer: describeAnswer(item, t) };
    }),
  };
}

/** The whole report in the reader's words. `wording` is `{ t, format, language }`. */
export default function describeReport(stored, wording) {
  const { t, language } = wording;
  const report = { ...stored, items: stored.items.map((item) => itemInLanguage(item, language)) };
  const fields = describeFields(report, wording);
  const groups = describeItems(report, wording);
  return {
    title: t(report.provisional ? 'provisional' : 'title'),
    shortTitle: t(report.provisional ? 'provisional' : `onePage.titles.${report.type}`),
    caveat: report.provisional ? t('provisionalDetail') : null,
    premisesName: premisesNameOf(report, t),
    heading: headingOf(report, wording),
    fields: fields.map(({ key, ...field }) => field),
    shortFields: fields.filter(({ key }) => SHORT_FIELDS.includes(key)),
    verdict: describeVerdict(report, report.items, t),
    corrections: describeCorrections(report, t),
    scores: describeScores(report, t),
    way: describeWay(report, t),
    previous: report.previous && headingOf(report.previous, wording),
    comparison: report.comparison && describeComparison(report, wording),
    selfComparison: report.selfComparison && describeSelfComparison(report, wording),
    groups,
    problems: describeProblems(groups, report, wording),
    signatures: describeSignatures(report, t),
    isSigned: SIGNATURE_FIELDS.some((field) => report[field]),
  };
}
