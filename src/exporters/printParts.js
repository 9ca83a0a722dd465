import html from './html';
import i18n from '../utils/i18n/index';

/** Underlined `{ label, value }` fields. */
export const fieldsHtml = (fields) =>
  html`<dl class="fields">
    ${fields.map(
      ({ label, value }) =>
        html`<div>
          <dt>${label}</dt>
          <dd class="typed">${value}</dd>
        </div>`,
    )}
  </dl>`;

/** A table's head, which is repeated on each page. */
export const tableHeadHtml = (titles) =>
  html`<thead>
    <tr>
      ${titles.map((title) => html`<th>${title}</th>`)}
    </tr>
  </thead>`;

/** A ruled table. Each row is a list of texts or markups. */
export const tableHtml = (titles, rows) =>
  html`<table>
    ${tableHeadHtml(titles)}
    ${rows.map(
      (cells) =>
        html`<tr>
          ${cells.map((cell) => html`<td>${cell}</td>`)}
        </tr>`,
    )}
  </table>`;

/** Each markup begins a new sheet of paper. */
export const sheetsHtml = (markups) =>
  markups.map((markup) => html`<section class="sheet">${markup}</section>`);

/** Photos on paper, from what `photosForPrint` loads. It says how many could not be had. */
export function photosHtml(photoIds, urisById) {
  const uris = photoIds.map((id) => urisById.get(id)).filter(Boolean);
  const count = photoIds.length - uris.length;
  const images = uris.map((uri) => html`<img src="${uri}" alt="" />`);
  return [
    uris.length > 0 && html`<div class="photos">${images}</div>`,
    count > 0 && html`<p class="aside">${i18n.t('reports:items.photosMissing', { count })}</p>`,
  ];
}
