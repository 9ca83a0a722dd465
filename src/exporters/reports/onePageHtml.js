import { itemName } from '../../utils/i18n/reports/result';
import html from '../html';
import { fieldsHtml, tableHeadHtml } from '../printParts';
import { aside, scoresPart, toned } from './reportHtml';
import signaturesHtml, { SIGNATURES_CSS } from './signaturesHtml';

// The rows share what the page has left, and text that does not fit its share ends in an ellipsis.
const ROOM_PT = 232;
const LINE_PT = 11.5;
const ROW_EDGES_PT = 5;
const MOST_ROWS = 8;

export const ONE_PAGE_CSS = `${SIGNATURES_CSS}
  .to-fix td { padding: 2pt 4pt; line-height: ${LINE_PT}pt; }
  .cut, .fields dd {
    display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: var(--lines, 2); overflow: hidden;
  }
`;

const COLUMN_SHARES = { item: 24, found: 29, improvement: 29, by: 18 };

const cell = (...contents) => html`<td><div class="cut">${contents}</div></td>`;

const problemRow = ({ item, answer, finding, repeat, due }) =>
  html`<tr>
    ${cell(html`<b>${itemName(item)}</b>`)}
    ${cell(toned(answer), ' ', repeat && ['· ', toned(repeat), ' '], finding)}
    ${cell(item.improvementText)} ${cell(due ?? '–')}
  </tr>`;

function problemsPart(problems, t) {
  if (problems.length === 0) return html`<p>${t('items.noProblems')}</p>`;
  const [shown, rest] = [problems.slice(0, MOST_ROWS), problems.slice(MOST_ROWS)];
  const lines = Math.floor((ROOM_PT / shown.length - ROW_EDGES_PT) / LINE_PT);
  const others = rest.map(({ item, due }) => (due ? `${itemName(item)} (${due})` : itemName(item)));
  return html`<table class="to-fix" style="--lines: ${lines}">
      <colgroup>
        ${Object.values(COLUMN_SHARES).map((share) => html`<col width="${share}%" />`)}
      </colgroup>
      ${tableHeadHtml(Object.keys(COLUMN_SHARES).map((key) => t(`toFix.${key}`)))}
      ${shown.map(problemRow)}
    </table>
    ${rest.length > 0 && html`<p class="cut aside" style="--lines: 4"><b>${t('toFix.more', { number: rest.length })}</b> ${others.join(' · ')}</p>`}`;
}

/** The result on one sheet, from what `describeReport` gives. `contact` says whom to ask. */
export default function onePageHtml(words, t, contact) {
  const { reasons, lead } = words.verdict;
  return html`<h1>${words.shortTitle}</h1>
    ${aside(words.caveat)} ${fieldsHtml(words.shortFields)}
    <section class="boxed">
      <h2>${t('verdict.title')}: ${toned(words.verdict)}</h2>
      <p class="cut">${reasons.map(({ text }) => text).join(' · ') || lead}</p>
    </section>
    ${scoresPart({ scores: { ...words.scores, change: null } }, t)}
    <h2>${t('toFix.title')}</h2>
    ${problemsPart(words.problems, t)} ${signaturesHtml(words.signatures)}
    <p><b>${contact}</b></p>
    ${aside(`${t('onePage.fullReport')} ${t('items.guidanceOnly')}`)}`;
}
