import { colors } from '../../theme';
import { neighbourhoodTable, RANKING_LENGTH, summaryCharts } from '../../utils/i18n/summary/charts';
import { scopeFields } from '../../utils/i18n/summary/words';
import html from '../html';
import { fieldsHtml, tableHtml } from '../printParts';

export const SUMMARY_CSS = `
  .fields + .aside { margin-top: 4pt; }
  .chart { break-inside: avoid; }
  .chart td { padding: 2.5pt 5pt; vertical-align: middle; }
  .chart td:first-child { width: 42%; }
  .chart td:nth-child(2), .chart td:nth-child(3) { width: 18%; text-align: right; }
  .bar { height: 7pt; background: ${colors.text}; }
  .places th:first-child { width: 17%; }
  .places th:nth-child(7) { width: 15%; }
  .places th + th, .places td + td { text-align: right; }
`;

const rowHtml = ({ label, value, detail, share }) =>
  html`<tr>
    <td>${label}</td>
    <td><b>${value}</b></td>
    <td>${detail}</td>
    <td>${share !== undefined && html`<div class="bar" style="width: ${share * 100}%"></div>`}</td>
  </tr>`;

function chartHtml({ title, note, empty, isRanking, rows }) {
  const shown = isRanking ? rows.slice(0, RANKING_LENGTH) : rows;
  return html`<section class="chart">
    <h2>${title}</h2>
    <p class="aside">${rows.length > 0 ? note : empty}</p>
    ${
      rows.length > 0 &&
      html`<table>
        ${shown.map(rowHtml)}
      </table>`
    }
  </section>`;
}

function placesHtml({ title, note, heading, rows }) {
  if (rows.length === 0) return null;
  const titles = [heading, ...rows[0].cells.map(({ label }) => label)];
  const lines = rows.map(({ name, cells }) => [name, ...cells.map(({ value }) => value)]);
  return html`<section class="places">
    <h2>${title}</h2>
    <p class="aside">${note}</p>
    ${tableHtml(titles, lines)}
  </section>`;
}

export default function summaryHtml(summary, filters, reader) {
  const { t, format } = reader;
  const asOf = { label: t('asOf'), value: format.day(summary.today) };
  return html`<h1>${t('common:routes.Summary')}</h1>
    ${fieldsHtml([...scopeFields(filters, reader), asOf])}
    <p class="aside">${t('leftOut')}</p>
    ${summaryCharts(summary, filters, reader).map(chartHtml)}
    ${placesHtml(neighbourhoodTable(summary, reader))}`;
}
