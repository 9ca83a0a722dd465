const inArea = (items, area) => items.filter((item) => item.area === area);

// Prefers earlier items, so the same request always picks the same ones.
function itemsWorth(points, [first, ...rest]) {
  if (points === 0) return [];
  if (!first || points < 0) return null;
  const others = itemsWorth(points - first.maxScore, rest);
  return others ? [first, ...others] : itemsWorth(points, rest);
}

/**
 * An answer for every item of any template, in the template's order.
 * - `general`: the General score. Points are lost from the last item backwards.
 * - `bonus`: the worth of the applied Common items, before the cap.
 * - `basic`: verdicts by code, such as `{ B01: 'noncompliant' }`; the others are compliant.
 * - `extras`: fields to add by code, such as `{ G30: { note: 'No soap' } }`.
 */
export function completeAnswers(items, { general = 100, bonus = 0, basic = {}, extras = {} } = {}) {
  const applied = itemsWorth(bonus, inArea(items, 'common'));
  if (!applied) throw new Error(`No choice of Common items is worth ${bonus}`);

  let pointsLeft = general;
  const answerFor = {
    basic: (item) => ({ verdict: basic[item.code] ?? 'compliant' }),
    common: (item) => ({ bonusApplied: applied.includes(item) }),
    general: (item) => {
      const score = Math.min(item.maxScore, pointsLeft);
      pointsLeft -= score;
      return { score };
    },
  };
  const answers = items.map((item) => ({
    itemCode: item.code,
    note: '',
    ...answerFor[item.area](item),
    ...extras[item.code],
  }));
  if (pointsLeft > 0) throw new Error(`The General items are worth less than ${general}`);
  return answers;
}
