import { invitationPath } from '../../../rules/accounts/invitations.js';
import { colors } from '../../theme';
import { dayText } from '../../utils/i18n/dateTexts';
import i18n from '../../utils/i18n/index';
import html from '../html';
import { PAGE_MARGIN_PT } from '../printedPage';
import { sheetsHtml } from '../printParts';
import qrCode from './qrCode';

const fromEdge = (mm) => `calc(${mm}mm - ${PAGE_MARGIN_PT}pt)`;

// The window and the folds are those of DIN 5008, form B. The first third holds nothing secret.
export const LETTER_CSS = `
  .letter { position: relative; height: 262mm; padding: ${fromEdge(111)} 6mm 0; overflow: hidden; font-size: 11.5pt; }
  .sender { position: absolute; top: 0; right: 6mm; left: 6mm; max-height: 28mm; overflow: hidden; font-size: 10pt; }
  .sender strong { font-size: 15pt; }
  .window {
    position: absolute; top: ${fromEdge(45)}; left: ${fromEdge(20)}; width: 85mm; height: 45mm;
    display: flex; flex-direction: column; justify-content: center; padding: 0 5mm; line-height: 1.3;
  }
  .window.long { font-size: 7.5pt; }
  .fold { position: absolute; left: 0; width: 4mm; border-top: 0.5pt solid ${colors.muted}; }
  .fold.first { top: ${fromEdge(105)}; }
  .fold.second { top: ${fromEdge(210)}; }
  .letter h1 { margin-bottom: 3mm; text-align: left; }
  .keys { display: flex; align-items: center; gap: 5mm; margin: 4mm 0; }
  .keys dl { flex: 1; min-width: 0; }
  .keys dt { font-size: 10pt; }
  .keys dd { margin-bottom: 1.5mm; font-size: 15pt; font-weight: bold; line-height: 1.25; letter-spacing: 0.06em; }
  .qr { width: 48mm; height: 48mm; }
  .letter ol { margin: 0 0 3mm 6mm; }
`;

const LONGEST_AT_FULL_SIZE = 110;

const wordsIn = (language) => i18n.getFixedT(language, 'letters');

/** What the reader needs to sign in, as `[label, value]`. */
function keysOf({ loginId, temporaryPassword, expiresOn }, { webAddress, language }) {
  const t = wordsIn(language);
  return [
    [t('letter.webAddress'), webAddress],
    [t('letter.loginId'), loginId],
    [t('letter.password'), temporaryPassword],
    [t('letter.lastDay'), dayText(expiresOn, language)],
  ];
}

function helpLine({ government: { name, phone }, language }) {
  return wordsIn(language)(phone ? 'letter.helpByPhone' : 'letter.help', {
    government: name,
    phone,
  });
}

function letterHtml(letter, sending) {
  const { government, webAddress, language } = sending;
  const t = wordsIn(language);
  const { name, address = '', isOfficer, loginId } = letter;
  const isLong = name.length + address.length > LONGEST_AT_FULL_SIZE;
  const purpose = t(isOfficer ? 'letter.purposeOfficer' : 'letter.purposeOperator', {
    government: government.name,
  });
  const keys = keysOf(letter, sending).map(
    ([label, value]) =>
      html`<dt>${label}</dt>
        <dd>${value}</dd>`,
  );
  return html`<div class="letter" lang="${language}">
    <div class="sender">
      <p><strong>${government.name}</strong></p>
      <p>${[government.address, government.phone].filter(Boolean).join(' · ')}</p>
    </div>
    <div class="window ${isLong && 'long'}">
      <p><strong>${t(isOfficer ? 'letter.toOfficer' : 'letter.toOwner', { name })}</strong></p>
      <p>${address}</p>
    </div>
    <div class="fold first"></div>
    <div class="fold second"></div>
    <h1>${t('letter.title')}</h1>
    <p>${purpose}</p>
    <div class="boxed keys">
      <dl>${keys}</dl>
      ${qrCode(webAddress + invitationPath(loginId), t('letter.qrCode'))}
    </div>
    <ol>
      ${['open', 'enter', 'choose'].map((step) => html`<li>${t(`letter.${step}`)}</li>`)}
    </ol>
    <p>${t('letter.keep')}</p>
    <p><strong>${helpLine(sending)}</strong></p>
  </div>`;
}

/**
 * One A4 sheet for each `{name, address, isOfficer, loginId, temporaryPassword, expiresOn}`.
 * `sending` is `{government, webAddress, language}`.
 */
export const lettersHtml = (letters, sending) =>
  sheetsHtml(letters.map((letter) => letterHtml(letter, sending)));

/** The same in a few lines, for a message. Its address fills the ID in, as the QR code does. */
export function letterText(letter, sending) {
  const webAddress = sending.webAddress + invitationPath(letter.loginId);
  const keys = keysOf(letter, { ...sending, webAddress }).map((pair) => pair.join(': '));
  return [wordsIn(sending.language)('letter.title'), letter.name, ...keys, helpLine(sending)].join(
    '\n',
  );
}
