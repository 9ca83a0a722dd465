// A document to print is `{title, issuer, css, body}`. `body` comes from the `html` tag, and `css`
// holds rules of its own. With an `issuer`, the government's name, it gets a letterhead, a running
// header and page numbers.
import { colors, tones } from '../theme';
import { fontStyle } from '../platform/fonts';
import html from './html';
import i18n from '../utils/i18n/index';

export const PAGE_MARGIN_PT = 40;

const FAMILY = `${fontStyle.fontFamily}, sans-serif`;
const TONE_RULES = Object.entries(tones).map(([name, { text }]) => `.${name} { color: ${text}; }`);

// Beyond headings, lists and tables: dl.fields, .boxed, .aside, .photos, a class for each tone, and
// .typed for what people wrote, whose line breaks are kept.
export const PAPER_CSS = `
  * { box-sizing: border-box; margin: 0; padding: 0; }
  .paper {
    font: 9.5pt/1.45 ${FAMILY}; color: ${colors.text}; padding: 0 1pt;
    word-break: keep-all; overflow-wrap: anywhere; text-rendering: geometricPrecision;
    -webkit-print-color-adjust: exact; print-color-adjust: exact;
  }
  h1 { font-size: 18pt; text-align: center; margin-bottom: 12pt; }
  h2 { font-size: 12pt; margin: 14pt 0 4pt; }
  h3 { font-size: 10pt; margin: 6pt 0 2pt; }
  h2, h3, h2 + .aside { break-after: avoid; }
  ul { padding-left: 14pt; }
  p + p { margin-top: 2pt; }
  table { width: 100%; margin: 4pt 0; border-collapse: collapse; table-layout: fixed; font-size: 8.5pt; }
  tr, img, .boxed { break-inside: avoid; }
  th, td { padding: 4pt 5pt; border: 0.5pt solid ${colors.outline}; text-align: left; vertical-align: top; }
  th { background: ${colors.tableHeader}; color: ${colors.onDark}; }
  .fields { display: grid; grid-template-columns: repeat(3, 1fr); gap: 6pt 12pt; }
  .fields > div { padding-bottom: 2pt; border-bottom: 0.5pt solid ${colors.outline}; }
  dt, .aside { color: ${colors.muted}; font-size: 8.5pt; }
  .boxed { margin: 12pt 0 8pt; padding: 8pt 10pt; border: 1pt solid ${colors.tableHeader}; }
  .boxed h2 { margin-top: 0; font-size: 14pt; }
  .letterhead { margin-bottom: 10pt; padding-bottom: 3pt; border-bottom: 1pt solid; font-weight: bold; }
  .sheet + .sheet { break-before: page; }
  .typed { white-space: pre-wrap; }
  .photos { margin-top: 4pt; }
  .photos img { max-width: 100%; max-height: 120pt; margin: 0 4pt 4pt 0; vertical-align: top; }
  ${TONE_RULES.join('\n')}
`;

const LONGEST_HEADING = 70;

// Every character is escaped, so that no name can end the string or the style element.
const cssString = (text) =>
  `'${[...text].map((character) => `\\${character.codePointAt(0).toString(16)} `).join('')}'`;

const shortened = (text) =>
  [...text].length > LONGEST_HEADING ? `${[...text].slice(0, LONGEST_HEADING).join('')}…` : text;

// A box that is empty still keeps the browser's own date and address off that edge.
const marginBox = (place, content = "''") =>
  `@${place} { content: ${content}; font: 8pt ${FAMILY}; color: ${colors.muted}; }`;

/** The size of the paper, and what stands in its margins. */
export function pageRules({ title, issuer }) {
  const boxes = [
    marginBox('top-left', issuer && cssString(shortened(issuer))),
    marginBox('top-right', issuer && cssString(shortened(title))),
    marginBox('bottom-center', issuer && "counter(page) ' / ' counter(pages)"),
  ];
  return `
    @page { size: A4; margin: ${PAGE_MARGIN_PT}pt; ${boxes.join(' ')} }
    @page :first { ${marginBox('top-left')} ${marginBox('top-right')} }
  `;
}

export const paperHtml = ({ issuer, body }) =>
  html`<article class="paper">
    ${issuer && html`<p class="letterhead">${issuer}</p>`}${body}
  </article>`;

/** The document as a page of its own. `fontFaces` are the rules that bring Pretendard in. */
export function standalonePage(printed, fontFaces) {
  const head = html`<meta charset="utf-8" /><title>${printed.title}</title>`;
  const style = [fontFaces, pageRules(printed), PAPER_CSS, printed.css].join('');
  return `<!doctype html><html lang="${i18n.language}"><head>${head}<style>${style}</style></head><body>${paperHtml(printed)}</body></html>`;
}
