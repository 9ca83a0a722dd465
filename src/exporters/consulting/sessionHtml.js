import html from '../html';
import { fieldsHtml, photosHtml } from '../printParts';

const passageHtml = ({ label, value }) =>
  html`<h2>${label}</h2>
    <p class="typed">${value}</p>`;

export const sessionHtml = ({ title, edited, fields, passages }, photoIds, photos) =>
  html`<h1>${title}</h1>
    ${edited && html`<p class="aside">${edited}</p>`} ${fieldsHtml(fields)}
    ${passages.map(passageHtml)} ${photosHtml(photoIds, photos)}`;
