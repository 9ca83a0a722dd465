// Wording that the summary and its lists share. `t` is that of the summary's namespace.
import { BAND_FLOORS, CORRECTION_FIGURES } from '../../../../rules/summary/figures.js';

/** With its thousands marked, and at most one decimal. Both languages write numbers alike. */
export const numberText = (value) =>
  String(Math.round(value * 10) / 10).replace(/\B(?=(\d{3})+(?!\d))/g, ',');

// `toFixed` alone rounds the binary fraction, by which 94.05 is a little under its half.
export const averageText = (value) =>
  value === null ? '–' : (Math.round(value * 10) / 10).toFixed(1);

/** What a figure counts. */
export function unitOf(figure) {
  if (CORRECTION_FIGURES.includes(figure)) return 'corrections';
  return figure === 'reports' || figure === 'month' ? 'reports' : 'premises';
}

export const daysText = (days, t) =>
  t('days', { count: Math.round(days * 10) / 10, number: numberText(days) });

export const itemText = ({ itemCode, titles }, language) => `${itemCode} ${titles[language]}`;

export function bandText(floor, t) {
  const next = BAND_FLOORS[BAND_FLOORS.indexOf(floor) - 1];
  if (floor === 0) return t('band.lowest', { next });
  return t('band.between', { floor, top: next ? next - 0.5 : 100 });
}

/** What the figures are narrowed to, as `{label, value}` fields. The period comes first. */
export function scopeFields({ from, to, neighbourhood, unplaced, category, type }, { t, format }) {
  return [
    { label: t('period.title'), value: `${format.day(from)} – ${format.day(to)}` },
    { label: t('premises:detail.neighbourhood'), value: unplaced ? t('unplaced') : neighbourhood },
    { label: t('premises:detail.category'), value: category },
    { label: t('reports:fields.type'), value: type && t(`common:assessmentType.${type}`) },
  ].filter(({ value }) => value);
}

export const scopeText = (filters, reader) =>
  scopeFields(filters, reader)
    .map(({ value }) => value)
    .join(' · ');

const KEY_TEXTS = {
  verdict: (key, { t }) => t(`common:verdict.${key}`),
  band: (key, { t }) => bandText(Number(key), t),
  month: (key, { format }) => (/^\d{4}-(0[1-9]|1[0-2])$/.test(key) ? format.month(key) : key),
};

/** The heading of a figure's list. `item` is the checklist item that its key names, if any. */
export function listTitle({ figure, key }, item, reader) {
  const name = item ? itemText(item, reader.language) : (KEY_TEXTS[figure]?.(key, reader) ?? key);
  return reader.t([`lists.${figure}`, `figures.${figure}`], { name });
}
