import html from '../html';
import { fieldsHtml, tableHtml } from '../printParts';

const withDetail = ({ label, value, detail }) => ({ label, value: `${value} · ${detail}` });

export default function figuresHtml({ title, headlines, titles, rows, method }) {
  return html`<h1>${title}</h1>
    ${fieldsHtml(headlines.map(withDetail))} ${tableHtml(titles, rows)}
    <p class="aside">${method}</p>`;
}
