import { findingHeading, labelled, lines, scoreLines, signatureLines } from './reportText';

const problemLines = (problem) => [findingHeading(problem), `  ${problem.finding}`];

/** The one-page result as a message, from what `describeReport` gives. */
export default function onePageText(words, t, contact) {
  const { problems } = words;
  return [
    lines(words.shortTitle, words.caveat, words.premisesName, words.heading),
    lines(labelled(t('verdict.title'), words.verdict.label), scoreLines(words, t)),
    problems.length > 0 && lines(t('toFix.title'), problems.map(problemLines)),
    signatureLines(words),
    lines(contact, t('items.guidanceOnly')),
  ]
    .filter(Boolean)
    .join('\n\n');
}
