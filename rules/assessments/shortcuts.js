// An officer's ways to say much in one tap. Each gives changes to answers, and none is made unasked.
import { fallsShort, needsAnswer } from './answers.js';

export const DUE_IN_DAYS = [7, 14, 30];

/** The changes that make an item compliant, or give it full marks. */
export const meetsStandard = ({ area, maxScore }) =>
  area === 'basic' ? { verdict: 'compliant' } : { score: maxScore, scoreText: '' };

export const unanswered = ({ area }) => (area === 'basic' ? { verdict: null } : { score: null });

/**
 * The items that "the rest is fine" may answer. `needsOwnAnswer(code)` keeps earlier findings out,
 * and a score that was typed wrongly is no more passed over than they are.
 */
export const restOf = (items, byCode, needsOwnAnswer) =>
  items.filter((item) => {
    const answer = byCode.get(item.code);
    return needsAnswer(item, answer) && !answer?.scoreText?.trim() && !needsOwnAnswer(item.code);
  });

/** Of items that were answered as fine together, those that no one has since found short. */
export const stillFine = (items, byCode) =>
  items.filter((item) => !fallsShort(item, byCode.get(item.code)));

// Points do not carry over to a maximum that has changed, but "nothing" and "in part" do.
function scoreAgain({ maxScore }, { item, answer }) {
  if (item.maxScore === maxScore) return answer.score;
  return answer.score === 0 ? 0 : maxScore / 2;
}

/** An earlier finding, found again. An officer's words come along unless new ones are written. */
export function stillOpen(item, finding, answer) {
  const note = answer?.note || (finding.source === 'officer' && finding.answer.note) || '';
  if (fallsShort(item, answer)) return { note };
  return item.area === 'basic'
    ? { verdict: finding.answer.verdict ?? 'correction', note }
    : { score: scoreAgain(item, finding), scoreText: '', note };
}

/** An earlier finding that has been put right. Words that `stillOpen` brought along go with it. */
export const putRight = (item, finding, answer) => ({
  ...meetsStandard(item),
  ...(answer?.note === finding.answer.note && { note: '' }),
});

const linesOf = (note) => (note ? note.split('\n') : []);

export const hasLine = (note, line) => linesOf(note).includes(line);

/** A usual finding is a line of the note, so that it can be reworded like any other. */
export const toggleLine = (note, line) =>
  hasLine(note, line)
    ? linesOf(note)
        .filter((other) => other !== line)
        .join('\n')
    : [...linesOf(note?.trimEnd()), line].join('\n');
