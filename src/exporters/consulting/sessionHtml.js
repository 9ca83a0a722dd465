import html from '../html';
import { fieldsHtml, photosHtml } from '../printParts';
import { pairsHtml, thingsHtml } from './consultingParts';

const passageHtml = ({ label, value }) =>
  html`<h2>${label}</h2>
    <p class="typed">${value}</p>`;

export const sessionHtml = (words, photos) =>
  html`<h1>${words.title}</h1>
    ${words.edited && html`<p class="aside">${words.edited}</p>`} ${fieldsHtml(words.fields)}
    ${words.passages.map(passageHtml)} ${thingsHtml(words.thingsTitle, words.things, photos)}
    ${pairsHtml(words.pairs, photos)} ${photosHtml(words.photoIds, photos)}`;
