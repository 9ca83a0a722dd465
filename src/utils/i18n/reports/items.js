import { fallsShort } from '../../../../rules/assessments/answers.js';
import { AREAS } from '../../../../rules/vocabulary.js';
import { BASIC_TONES } from './verdictTones';

/** What was wrong with an item that falls short. A bare standard would read as praise. */
export function findingText(item, { note, correctedOnSite }, t) {
  const finding = note?.trim() ? note : `${t('common:unmetStandard')}: ${item.standard}`;
  return correctedOnSite ? `${finding} (${t('reports:items.correctedOnSite')})` : finding;
}

export function describeAnswer({ area, maxScore, answer }, t) {
  if (area === 'basic') {
    return { label: t(`common:basicVerdict.${answer.verdict}`), tone: BASIC_TONES[answer.verdict] };
  }
  if (area === 'common') {
    return answer?.bonusApplied
      ? { label: t('items.applied', { points: maxScore }), tone: 'good' }
      : { label: t('items.notApplied'), tone: 'neutral' };
  }
  const ifShort = answer.score === 0 ? 'fail' : 'attention';
  return {
    label: t('outOf', { score: answer.score, max: maxScore }),
    tone: answer.score === maxScore ? 'good' : ifShort,
  };
}

/** The guidance on administrative action, which is only a warning while a correction would do. */
export function actionRemark({ answer, actionGuidance }, t) {
  const tone = BASIC_TONES[answer?.verdict];
  if (!actionGuidance || !tone || tone === 'good') return null;
  if (tone === 'attention' && answer.correctedOnSite) return null;
  const label = t(tone === 'fail' ? 'items.action' : 'items.actionWarning');
  return { label, text: actionGuidance, tone };
}

function remarksOn(item, t) {
  const { area, answer, improvementText } = item;
  const note = answer?.note?.trim() ? answer.note : null;
  if (fallsShort(item, answer)) {
    const noteLabel = area === 'basic' ? 'items.violation' : 'items.shortfall';
    return [
      note
        ? { label: t(noteLabel), text: note }
        : { label: t('common:unmetStandard'), text: item.standard },
      { label: t('items.improvement'), text: improvementText },
      actionRemark(item, t),
    ];
  }
  const bonusToEarn = area === 'common' && !answer?.bonusApplied;
  return [
    { label: t('items.note'), text: note },
    bonusToEarn && { label: t('items.bonusGuidance'), text: improvementText },
  ];
}

const repeatMark = (t) => ({ label: t('items.repeat'), tone: 'fail', icon: 'repeat' });

/** What has become of a finding's correction since the report, if it is no longer open. */
function mendedText({ code, answer }, { mended }, t) {
  const status = mended?.find(({ itemCode }) => itemCode === code)?.status;
  return status && !answer.correctedOnSite ? t(`corrections:status.${status}`) : null;
}

/** The chips of a finding: whether it has been seen before, and when it is due or that it is done. */
export function marksOn(item, report, { t, format }) {
  const { code, answer } = item;
  const { repeats, comparison } = report;
  const mended = mendedText(item, report, t);
  return [
    repeats?.includes(code) && repeatMark(t),
    comparison?.stillOpen.includes(code) &&
      !repeats?.includes(code) && { label: t('items.foundBefore'), tone: 'fail', icon: 'clock' },
    answer.correctedOnSite && { label: t('items.correctedOnSite'), tone: 'good', icon: 'tool' },
    mended && { label: mended, tone: 'good', icon: 'check' },
    !mended &&
      answer.correctBy && {
        label: t('items.correctBy', { day: format.day(answer.correctBy) }),
        tone: 'attention',
        icon: 'calendar',
      },
  ].filter(Boolean);
}

/** Every item in words, grouped by area and, within it, by runs of one section. */
export function describeItems(report, wording) {
  const { t } = wording;
  const groups = [];
  for (const area of AREAS) {
    for (const item of report.items.filter((candidate) => candidate.area === area)) {
      const title = [t(`common:area.${area}`), item.section].filter(Boolean).join(' · ');
      if (groups.at(-1)?.title !== title) groups.push({ key: item.code, title, rows: [] });
      const isProblem = fallsShort(item, item.answer);
      groups.at(-1).rows.push({
        item,
        isProblem,
        mended: isProblem && mendedText(item, report, t),
        answer: describeAnswer(item, t),
        remarks: remarksOn(item, t).filter((remark) => remark?.text),
        marks: isProblem ? marksOn(item, report, wording) : [],
        photoIds: item.answer?.photoIds ?? [],
      });
    }
  }
  return groups;
}

export const problemsIn = (groups) =>
  groups
    .map((group) => ({ ...group, rows: group.rows.filter((row) => row.isProblem) }))
    .filter((group) => group.rows.length > 0);

// What is left to do comes first: non-compliance, then the earliest date, then Basic items.
const urgencyOf = ({ item: { answer }, mended }) =>
  [
    Boolean(answer.correctedOnSite || mended),
    answer.verdict !== 'noncompliant',
    answer.correctBy ?? '9',
    !answer.verdict,
  ].join();

/** The rows that fall short, the most pressing first, each with its `finding`, `due` and `repeat`. */
export function describeProblems(groups, { repeats }, { t, format }) {
  const dueText = ({ correctedOnSite, correctBy }) =>
    correctedOnSite ? t('items.correctedOnSite') : correctBy && format.day(correctBy);
  return problemsIn(groups)
    .flatMap(({ rows }) => rows)
    .sort(
      (one, other) =>
        Number(urgencyOf(one) > urgencyOf(other)) - Number(urgencyOf(one) < urgencyOf(other)),
    )
    .map((row) => ({
      ...row,
      finding: findingText(row.item, { note: row.item.answer.note }, t),
      due: row.mended || dueText(row.item.answer),
      repeat: repeats?.includes(row.item.code) && repeatMark(t),
    }));
}
