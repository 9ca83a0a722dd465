import { certificateInk as ink } from '../../theme';
import { longDayText } from '../../utils/i18n/dateTexts';
import i18n from '../../utils/i18n/index';
import html from '../html';
import { emblemSvg, frameSvg, SHEET } from './certificateArt';

export const CERTIFICATE_CSS = `
  .certificate { position: relative; width: ${SHEET.width}pt; height: ${SHEET.height}pt; margin: 0 auto; overflow: hidden; }
  .frame { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
  .face {
    position: relative; display: flex; flex-direction: column; align-items: center; justify-content: space-between;
    height: 100%; padding: 44pt 58pt 58pt; font-size: 12pt; text-align: center;
  }
  .face > * { max-width: 100%; }
  .number { align-self: flex-start; min-height: 14pt; margin-left: -12pt; font-size: 10pt; text-align: left; }
  .emblem { display: block; width: 122pt; height: 105pt; margin: -12pt auto 10pt; }
  .face h1 { margin: 0; color: ${ink.navy}; font-size: 36pt; line-height: 1.15; }
  .kind { margin-top: 7pt; color: ${ink.goldText}; font-size: 12pt; font-weight: bold; letter-spacing: 0.22em; text-transform: uppercase; }
  .face:lang(ko) h1 { font-size: 40pt; letter-spacing: 0.1em; text-indent: 0.1em; }
  .face:lang(ko) .kind { font-size: 10pt; }
  .name { font-weight: bold; line-height: 1.2; }
  .name::after { content: ''; display: block; width: 64pt; margin: 14pt auto 10pt; border-top: 1.5pt solid ${ink.gold}; }
  .address { color: ${ink.quiet}; }
  .statement { font-size: 14pt; line-height: 1.7; text-wrap: balance; }
  .term { padding: 8pt 22pt; border: solid ${ink.gold}; border-width: 0.5pt 0; }
  .term dt { color: ${ink.goldText}; font-size: 10pt; font-weight: bold; }
  .term dd { font-size: 14pt; font-weight: bold; }
  .issuer { margin-top: 6pt; color: ${ink.navy}; font-weight: bold; line-height: 1.2; }
`;

/** A size that falls as the text grows, so that the longest allowed still leaves one page. */
const sized = (text, largest, room) =>
  `font-size: ${Math.min(largest, room / Math.sqrt([...text].length)).toFixed(1)}pt`;

function termOf({ designatedFrom, validUntil }, t, language) {
  const [from, until] = [designatedFrom, validUntil].map(
    (day) => day && longDayText(day, language),
  );
  if (from && until) return t('certificate.fromUntil', { from, until });
  if (from) return t('certificate.from', { from });
  return until && t('certificate.until', { until });
}

/** One A4 sheet. What is not known is left out, with its label. */
export default function certificateHtml(certificate, { governmentName, language }) {
  const t = i18n.getFixedT(language, 'designation');
  const { name, address, designationNo, issuedOn } = certificate;
  const term = termOf(certificate, t, language);
  return html`<div class="certificate">
    ${frameSvg()}
    <div class="face" lang="${language}">
      <p class="number">${t('certificate.number', { number: designationNo })}</p>
      <div>
        ${emblemSvg()}
        <h1>${t('certificate.title')}</h1>
        <p class="kind">${t('certificate.kind')}</p>
      </div>
      <div>
        <p class="name" style="${sized(name, 34, 130)}">${name}</p>
        <p class="address" style="${sized(address, 12, 120)}">${address}</p>
      </div>
      <p class="statement">${t('certificate.statement')}</p>
      ${
        term &&
        html`<dl class="term">
          <dt>${t('certificate.term')}</dt>
          <dd>${term}</dd>
        </dl>`
      }
      <div>
        <p>${t('certificate.issuedOn', { day: longDayText(issuedOn, language) })}</p>
        <p class="issuer" style="${sized(governmentName, 26, 120)}">${governmentName}</p>
      </div>
    </div>
  </div>`;
}
