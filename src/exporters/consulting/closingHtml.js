import i18n from '../../utils/i18n/index';
import html from '../html';
import { fieldsHtml, tableHtml } from '../printParts';
import { pairsHtml, thingsHtml } from './consultingParts';

const COLUMNS = ['date', 'findings', 'recommendations'];

export const CLOSING_CSS = '.visits th:first-child { width: 24%; }';

const typed = (text) => html`<p class="typed">${text}</p>`;

const visitCells = ({ heading, officerName, findings, recommendations }) =>
  [`${heading}\n${officerName}`, findings, recommendations].map(typed);

export const closingHtml = (words, photos) =>
  html`<h1>${words.title}</h1>
    ${fieldsHtml(words.fields)}
    <h2>${words.visitsTitle}</h2>
    <div class="visits">
      ${tableHtml(
        COLUMNS.map((name) => i18n.t(`consulting:fields.${name}`)),
        words.visits.map(visitCells),
      )}
    </div>
    ${thingsHtml(words.thingsTitle, words.things, photos)} ${pairsHtml(words.pairs, photos)}`;
