// An answer as it is being typed. Beside `score` and `correctBy` a draft keeps the text of their
// fields, so that a wrong entry is still there, and still wrong, after a reload.
import { z } from 'zod';
import { fallsShort } from './answers.js';
import { NOTE_LIMIT } from '../limits.js';
import { readScore } from './scoreInput.js';
import * as field from '../fields.js';

const note = field.freeText(NOTE_LIMIT);

const checkedBy = (problemOf) =>
  z.string().superRefine((text, context) => {
    const message = problemOf(text);
    if (message) context.addIssue({ code: 'custom', message });
  });

function dayProblem(text, firstDay) {
  if (text === '') return null;
  if (!field.day.safeParse(text).success) return 'invalidDate';
  return text < firstDay ? 'correctByInPast' : null;
}

export const attendeesFormSchema = z.object({ attendees: note });

/** `firstDay` is the earliest day on which a correction can be due. */
export const answerFormSchema = (maxScore, firstDay) =>
  z.object({
    score: checkedBy((text) => readScore(text, maxScore).problem),
    note,
    correctBy: checkedBy((text) => dayProblem(text, firstDay)),
  });

/** "12" of 10 gives no score, although its first key made a valid 1. */
export const typedScore = (text, maxScore) => ({
  score: readScore(text, maxScore).score,
  scoreText: text,
});

export const typedCorrectBy = (text, firstDay) => ({
  correctBy: text === '' || dayProblem(text, firstDay) ? null : text,
  correctByText: text,
});

function scoreField({ maxScore }, { score = null, scoreText = '' }) {
  // Text that says something else is left over from before the score was chosen another way.
  return readScore(scoreText, maxScore).score === score ? scoreText : String(score ?? '');
}

export const takesDate = (item, answer) => fallsShort(item, answer) && !answer.correctedOnSite;

/** What the item's typed fields hold. */
export const answerFormValues = (item, answer = {}) => ({
  score: scoreField(item, answer),
  note: answer.note ?? '',
  correctBy: takesDate(item, answer) ? (answer.correctBy ?? answer.correctByText ?? '') : '',
});

/**
 * The answer without marks that no longer apply. They are kept while editing, so that a slip of
 * the thumb on "compliant" costs nothing.
 */
export function withoutStaleMarks(item, answer) {
  const staleDate = answer.correctBy && !takesDate(item, answer);
  const staleMark = answer.correctedOnSite && !fallsShort(item, answer);
  if (!staleDate && !staleMark) return answer;
  return { ...answer, correctBy: null, ...(staleMark && { correctedOnSite: null }) };
}

/** A problem code, by its path, for each date that would make a correction due before `firstDay`. */
export const dueDateProblems = (answers, firstDay) =>
  Object.fromEntries(
    answers
      .filter(({ correctBy }) => correctBy && correctBy < firstDay)
      .map(({ itemCode }) => [`answers.${itemCode}.correctBy`, 'correctByInPast']),
  );

/** Half of an odd maximum is a half point, which is a step. */
export const quickScores = (maxScore) => ({ full: maxScore, half: maxScore / 2, none: 0 });
