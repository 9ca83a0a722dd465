import { AREAS } from '../../../rules/vocabulary.js';
import { problemsIn } from '../../utils/i18n/reports/items';
import { itemName } from '../../utils/i18n/reports/result';
import { signatureText } from '../../utils/i18n/reports/signatures';

export const lines = (...parts) => parts.flat(Infinity).filter(Boolean).join('\n');
export const labelled = (label, text) => `${label}: ${text}`;
const withAside = (text, aside) => (aside ? `${text} (${aside})` : text);
const bullet = (text) => `- ${text}`;

export const scoreLines = ({ scores }, t) => [
  labelled(t('scores.total'), withAside(scores.total, scores.totalCap)),
  AREAS.map((area) => {
    const { value, cap } = scores.areas[area];
    return labelled(t(`common:area.${area}`), withAside(value, cap));
  }),
];

export const signatureLines = ({ isSigned, signatures }) =>
  isSigned && lines(signatures.map((one) => labelled(one.label, signatureText(one))));

export const findingHeading = ({ item, answer, marks }) =>
  bullet(withAside(itemName(item), [answer, ...marks].map(({ label }) => label).join(', ')));

const findingLines = (row) => [
  findingHeading(row),
  row.remarks.map(({ label, text }) => `  ${labelled(label, text)}`),
];

/** The summary that is shared, from what `describeReport` gives. */
export default function reportText(words, t) {
  const { verdict, scores, way, comparison } = words;
  const findings = problemsIn(words.groups).flatMap((group) => group.rows);
  return [
    lines(
      words.title,
      words.caveat,
      words.fields.map(({ label, value }) => labelled(label, value)),
    ),
    lines(
      labelled(t('verdict.title'), withAside(verdict.label, words.corrections?.label)),
      verdict.reasons.map(({ text }) => bullet(text)),
    ),
    lines(scoreLines(words, t), scores.change),
    way.length > 0 &&
      lines(
        t('way.title'),
        way.map(({ title, steps }) => [
          title,
          steps.map(({ item, gain }) => bullet(withAside(itemName(item), gain))),
        ]),
      ),
    comparison?.groups.length > 0 &&
      labelled(comparison.title, comparison.groups.map(({ label }) => label).join(', ')),
    findings.length > 0 && lines(t('share.findings'), findings.map(findingLines)),
    signatureLines(words),
    t('items.guidanceOnly'),
  ]
    .filter(Boolean)
    .join('\n\n');
}
