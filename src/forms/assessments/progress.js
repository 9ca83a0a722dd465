import { answersByCode, fallsShort, isAnswered } from '../../../rules/assessments/answers.js';
import { answerFormSchema, answerFormValues } from '../../../rules/assessments/answerForm.js';
import { scoreAssessment } from '../../../rules/assessments/scoring.js';

export function remembering(work, results = new WeakMap()) {
  return (key, ...rest) => {
    if (!results.has(key)) results.set(key, work(key, ...rest));
    return results.get(key);
  };
}

/**
 * Reads a draft's answers against its items. Results are remembered by identity, so a tap scores
 * the draft once however many parts of the screen ask, and checks only the answer that changed.
 */
export function createProgressReader(items, firstDay) {
  const schemaFor = remembering((maxScore) => answerFormSchema(maxScore, firstDay), new Map());

  const problemOf = remembering((answer, item) => {
    const { error } = schemaFor(item.maxScore).safeParse(answerFormValues(item, answer));
    return error?.issues[0].message;
  });

  const read = remembering((answers) => {
    const byCode = answersByCode(answers);
    const problems = new Map();
    const open = new Set();
    for (const item of items) {
      const answer = byCode.get(item.code);
      const problem = answer && problemOf(answer, item);
      if (problem) problems.set(item.code, problem);
      if (problem || !isAnswered(item, answer)) open.add(item.code);
    }
    const doneOf = (some) => some.filter(({ code }) => !open.has(code)).length;
    return { ...scoreAssessment(items, answers), byCode, problems, open, doneOf };
  });

  return { read, schemaFor };
}

/** The first item after `code` that is unanswered or wrong, going round to the start. */
export function nextOpenItem(items, { open }, code) {
  const start = items.findIndex((item) => item.code === code) + 1;
  return [...items.slice(start), ...items.slice(0, start)].find((item) => open.has(item.code));
}

/** The first page from this one on with something to answer. Bonus items may be left unanswered. */
export function onwardPage(pages, page, { doneOf }) {
  const index = pages.findIndex(({ key }) => key === page.key);
  const from = page.step === 'common' ? index + 1 : index;
  return pages.slice(from).find(({ items }) => doneOf(items) < items.length) ?? pages.at(-1);
}

/** Where to reopen: on a finding, whose note may be half written, or else on what comes next. */
export function itemLeftOffAt(items, progress) {
  // Answers from another device have no `touchedAt`, and are in the order they were given.
  const last = [...progress.byCode.values()].reduce(
    (latest, answer) => ((answer.touchedAt ?? 0) >= (latest?.touchedAt ?? 0) ? answer : latest),
    undefined,
  );
  const item = items.find(({ code }) => code === last?.itemCode);
  const unfinished = item && (progress.open.has(item.code) || fallsShort(item, last));
  return unfinished ? item : nextOpenItem(items, progress, item?.code);
}
