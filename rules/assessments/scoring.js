import { answersByCode, fallsShort, isAnswered, needsAnswer } from './answers.js';

export const PASS_MARK = 80;
export const TOTAL_CAP = 100;
export const BONUS_CAP = 10;

const sum = (list, valueOf) => list.reduce((total, entry) => total + valueOf(entry), 0);

const pairUp = (items, answers) => {
  const byCode = answersByCode(answers);
  return items.map((item) => ({ item, answer: byCode.get(item.code) }));
};

const inArea = (pairs, area) => pairs.filter(({ item }) => item.area === area);

const codesJudged = (pairs, verdict) =>
  inArea(pairs, 'basic')
    .filter(({ answer }) => answer?.verdict === verdict)
    .map(({ item }) => item.code);

const cappedTotal = (general, bonus) => Math.min(general + Math.min(bonus, BONUS_CAP), TOTAL_CAP);

function judge(failures, corrections, total) {
  const lowTotal = total < PASS_MARK;
  const eligible = failures.length === 0 && !lowTotal;
  const ifEligible = corrections.length > 0 ? 'eligibleAfterCorrection' : 'eligible';
  return {
    eligible,
    verdict: eligible ? ifEligible : 'ineligible',
    reasonDetails: [
      ...failures.map((itemCode) => ({ kind: 'noncompliant', itemCode })),
      ...(lowTotal ? [{ kind: 'totalBelowPassMark', total, passMark: PASS_MARK }] : []),
      ...corrections.map((itemCode) => ({ kind: 'correction', itemCode })),
    ],
  };
}

const NO_VERDICT = { eligible: null, verdict: null, reasonDetails: [] };

/**
 * Scores whole or partial answers. There is no verdict while `missing` holds a code.
 * `bonusEarned` and `totalEarned` are the figures before their caps; `bestTotal` is what full
 * marks on every unanswered item would give.
 */
export function scoreAssessment(items, answers) {
  const pairs = pairUp(items, answers);
  const open = pairs.filter(({ item, answer }) => !isAnswered(item, answer));
  const missing = open.filter(({ item }) => needsAnswer(item)).map(({ item }) => item.code);
  const stillToWin = (area) => sum(inArea(open, area), ({ item }) => item.maxScore);

  const failures = codesJudged(pairs, 'noncompliant');
  const corrections = codesJudged(pairs, 'correction');
  const generalScore = sum(inArea(pairs, 'general'), ({ answer }) => answer?.score ?? 0);
  const bonusEarned = sum(inArea(pairs, 'common'), ({ item, answer }) =>
    answer?.bonusApplied ? item.maxScore : 0,
  );
  const bonusScore = Math.min(bonusEarned, BONUS_CAP);
  const total = cappedTotal(generalScore, bonusEarned);

  return {
    basicCompliant: codesJudged(pairs, 'compliant').length,
    basicCorrections: corrections.length,
    basicFailures: failures.length,
    generalScore,
    bonusEarned,
    bonusScore,
    totalEarned: generalScore + bonusScore,
    total,
    bestTotal: cappedTotal(
      generalScore + stillToWin('general'),
      bonusEarned + stillToWin('common'),
    ),
    answered: pairs.length - open.length,
    missing,
    ...(missing.length > 0 ? NO_VERDICT : judge(failures, corrections, total)),
  };
}

/**
 * What stands between complete answers and a plain "eligible": the Basic items, and the fewest
 * General items whose full marks would reach the pass mark. Bonus items are left out, since an
 * owner cannot simply fix "long-serving staff".
 */
export function wayToEligibility(items, answers) {
  const pairs = pairUp(items, answers);
  const pointsNeeded = Math.max(PASS_MARK - scoreAssessment(items, answers).total, 0);
  const largestFirst = inArea(pairs, 'general')
    .filter(({ item, answer }) => fallsShort(item, answer))
    .map(({ item, answer }) => ({ itemCode: item.code, points: item.maxScore - answer.score }))
    .sort((one, other) => other.points - one.points);

  const fixes = [];
  let gained = 0;
  for (const fix of largestFirst) {
    if (gained >= pointsNeeded) break;
    fixes.push(fix);
    gained += fix.points;
  }
  return {
    blockers: codesJudged(pairs, 'noncompliant'),
    corrections: codesJudged(pairs, 'correction'),
    pointsNeeded,
    fixes,
  };
}
