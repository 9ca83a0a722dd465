// A restore from a backup can take a checklist away while assessments on it still wait on devices.
// So a device notes what each item asked, and can later tell which answers fit another checklist.

function digestOf({ area, maxScore, title, criterion, standard }) {
  const text = JSON.stringify([area, maxScore, title, criterion, standard]);
  const hash = [...text].reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)) >>> 0, 0);
  return hash.toString(36);
}

export const itemDigests = (items) =>
  Object.fromEntries(items.map((item) => [item.code, digestOf(item)]));

/**
 * The `answers` that hold for these items, and how many are `left`. An item that now asks something
 * else keeps only its note and photos.
 */
export function carryAnswers(answers, digests, items) {
  const current = itemDigests(items);
  const fits = ({ itemCode }) => current[itemCode] === digests?.[itemCode];
  const remarksOf = ({ itemCode, note, photoIds }) => ({ itemCode, note, photoIds });
  const present = answers.filter(({ itemCode }) => itemCode in current);
  return {
    answers: present.map((answer) => (fits(answer) ? answer : remarksOf(answer))),
    left: answers.length - present.filter(fits).length,
  };
}
