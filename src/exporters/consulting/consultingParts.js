import i18n from '../../utils/i18n/index';
import html from '../html';
import { photosHtml, tableHtml } from '../printParts';

/** Every photo that the printed record or closing report holds. */
export const photoIdsIn = ({ things, pairs, photoIds = [] }) => [
  ...things.flatMap((thing) => thing.photoIds),
  ...pairs.flatMap(({ beforeId, afterId }) => [beforeId, afterId]),
  ...photoIds,
];

export const thingsHtml = (title, things, photos) =>
  things.length > 0 &&
  html`<h2>${title}</h2>
    ${tableHtml(
      [i18n.t('consulting:things.what'), i18n.t('consulting:things.outcome')],
      things.map(({ text, remark, photoIds }) => [
        text,
        html`${remark}${photosHtml(photoIds, photos)}`,
      ]),
    )}`;

export const pairsHtml = (pairs, photos) =>
  pairs.length > 0 &&
  html`<h2>${i18n.t('photos:pair.title')}</h2>
    ${tableHtml(
      [i18n.t('photos:pair.before'), i18n.t('photos:pair.after')],
      pairs.map(({ beforeId, afterId }) =>
        [beforeId, afterId].map((id) => photosHtml([id], photos)),
      ),
    )}`;
