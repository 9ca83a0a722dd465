import { AREAS } from '../../../rules/vocabulary.js';
import html from '../html';
import { fieldsHtml, photosHtml, tableHeadHtml, tableHtml } from '../printParts';
import { itemName } from '../../utils/i18n/reports/result';
import signaturesHtml from './signaturesHtml';

const list = (texts) =>
  html`<ul>
    ${texts.map((text) => html`<li>${text}</li>`)}
  </ul>`;
export const aside = (text) => text && html`<p class="aside">${text}</p>`;
export const toned = ({ tone, label }) => html`<b class="${tone}">${label}</b>`;

const verdictPart = ({ verdict, corrections }, t) =>
  html`<section class="boxed">
    <h2>${t('verdict.title')}: ${toned(verdict)}</h2>
    <p>${verdict.lead}</p>
    ${list(verdict.reasons.map(({ text }) => text))} ${aside(corrections?.label)}
  </section>`;

export function scoresPart({ scores }, t) {
  const areas = AREAS.map((area) => scores.areas[area]);
  const asides = [scores.margin, scores.totalCap, scores.change].map(aside);
  return tableHtml(
    [...AREAS.map((area) => t(`common:area.${area}`)), t('scores.total')],
    [
      [
        ...areas.map(({ value, cap }) => [value, aside(cap)]),
        html`<b>${scores.total}</b>${asides}`,
      ],
    ],
  );
}

const wayPart = ({ way }, t) =>
  html`<h2>${t('way.title')}</h2>
    ${way.map(
      ({ title, steps }) =>
        html`<h3>${title}</h3>
          ${list(steps.map(({ item, gain }) => html`${itemName(item)} <b>${gain}</b>`))}`,
    )}`;

const comparisonPart = ({ title, since, groups }, t) =>
  html`<h2>${title}</h2>
    ${aside(since)}
    ${groups.map((group) => html`<p>${toned(group)} ${group.names.join(' · ')}</p>`)}
    ${groups.length === 0 && html`<p>${t('comparison.none')}</p>`}`;

const selfPart = ({ since, rows }, t) => [
  html`<h2>${t('self.title')}</h2>`,
  aside(since),
  rows.length === 0
    ? html`<p>${t('self.none')}</p>`
    : tableHtml(
        ['items.item', 'self.operator', 'self.officer'].map((key) => t(key)),
        rows.map(({ name, operator, officer }) => [name, toned(operator), toned(officer)]),
      ),
];

const remarkPart = ({ label, text, tone }) =>
  html`<p><b class="${tone}">${label}</b> <span class="typed">${text}</span></p>`;

const itemRow = ({ item, answer, marks, remarks, photoIds }, photos) =>
  html`<tr>
    <td><b>${itemName(item)}</b>${aside(item.criterion)}</td>
    <td>${item.standard}</td>
    <td>${toned(answer)}${marks.map(({ label }) => aside(label))}</td>
    <td>${remarks.map(remarkPart)}${photosHtml(photoIds, photos)}</td>
  </tr>`;

const COLUMN_SHARES = { item: 24, standard: 28, answer: 14, remarks: 34 };

const groupPart = ({ title, rows }, t, photos) =>
  html`<h2>${title}</h2>
    <table>
      <colgroup>
        ${Object.values(COLUMN_SHARES).map((share) => html`<col width="${share}%" />`)}
      </colgroup>
      ${tableHeadHtml(Object.keys(COLUMN_SHARES).map((key) => t(`items.${key}`)))}
      ${rows.map((row) => itemRow(row, photos))}
    </table>`;

/** The printed report, from what `describeReport` gives. `photos` maps ids to data URIs. */
export default function reportHtml(words, t, photos) {
  return html`<h1>${words.title}</h1>
    ${aside(words.caveat)} ${fieldsHtml(words.fields)} ${verdictPart(words, t)}
    ${scoresPart(words, t)} ${words.isSigned && signaturesHtml(words.signatures)}
    ${words.way.length > 0 && wayPart(words, t)}
    ${words.comparison && comparisonPart(words.comparison, t)}
    ${words.selfComparison && selfPart(words.selfComparison, t)}
    ${words.groups.map((group) => groupPart(group, t, photos))} ${aside(t('items.guidanceOnly'))}`;
}
