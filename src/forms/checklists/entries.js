// An entry is a checklist item as it is edited: `texts` holds each text in both languages,
// `maxScore` is as typed, and `agreed` holds, for each text that is being changed, the last wording
// in which the two languages said the same.
import { HELP_FIELDS, ITEM_TEXT_FIELDS } from '../../../rules/checklists/itemTexts.js';
import { foldKey } from '../../../rules/text.js';
import { LANGUAGES } from '../../../rules/vocabulary.js';

const CODE_LETTERS = { basic: 'B', general: 'G', common: 'C' };

const isBlank = (text) => text.trim() === '';

const forEachText = (valueOf) =>
  Object.fromEntries(ITEM_TEXT_FIELDS.map((field) => [field, valueOf(field)]));

// An item's own text is its English one, unless it only stands in for the Korean.
function wordingOf(item, field) {
  const own = item[field] ?? '';
  const { en, ko } = item.translations ?? {};
  if (en?.[field]) return { en: en[field], ko: ko?.[field] || own };
  return { en: own === ko?.[field] ? '' : own, ko: ko?.[field] ?? '' };
}

export const entryOf = (item) => ({
  key: item.code,
  code: item.code,
  area: item.area,
  maxScore: String(item.maxScore),
  texts: forEachText((field) => wordingOf(item, field)),
  agreed: {},
});

/** Edits that a device stored earlier may lack a text that items have since gained. */
export const wordingIn = ({ texts }, field) => texts[field] ?? wordingOf({}, field);

/** Takes the help of the offered item of the same code, where the entry has none of its own. */
export function withHelpFrom(offered, entry) {
  const source = offered.find(({ code }) => code === entry.key);
  const isEmpty = (field) => Object.values(wordingIn(entry, field)).every(isBlank);
  if (!source || !HELP_FIELDS.every(isEmpty)) return entry;
  const help = Object.fromEntries(HELP_FIELDS.map((field) => [field, wordingOf(source, field)]));
  return { ...entry, edited: true, texts: { ...entry.texts, ...help } };
}

/** A text left blank in one language shows in the other. */
export function itemOf(entry) {
  const { code, area, maxScore } = entry;
  const texts = forEachText((field) => wordingIn(entry, field));
  const typedScore = foldKey(maxScore);
  const given = (text) => (isBlank(text) ? undefined : text);
  return {
    code: code.normalize('NFKC').trim(),
    area,
    maxScore: /^\d+$/.test(typedScore) ? Number(typedScore) : NaN,
    ...forEachText((field) => given(texts[field].en) ?? given(texts[field].ko)),
    translations: { ko: forEachText((field) => given(texts[field].ko)) },
  };
}

export const shownText = ({ texts }, field, language) =>
  [texts[field][language], ...Object.values(texts[field])].find((text) => !isBlank(text)) ?? '';

/** A blank entry, under a code that no version has had, in the section of the area's last item. */
export function newEntry({ key, area, entries, usedCodes }) {
  const taken = new Set([...usedCodes, ...entries.map(({ code }) => code)].map(foldKey));
  const codeOf = (number) => `${CODE_LETTERS[area]}${String(number).padStart(2, '0')}`;
  let number = 1;
  while (taken.has(foldKey(codeOf(number)))) number += 1;

  const blank = entryOf({ code: codeOf(number), area, maxScore: area === 'basic' ? 0 : '' });
  const last = entries.filter((entry) => entry.area === area).at(-1) ?? blank;
  return { ...blank, key, isNew: true, texts: { ...blank.texts, section: last.texts.section } };
}

export const withText = (entry, field, language, text) => ({
  ...entry,
  texts: { ...entry.texts, [field]: { ...wordingIn(entry, field), [language]: text } },
  agreed: { [field]: wordingIn(entry, field), ...entry.agreed },
});

/** The language that still has its old wording while the other's has changed, if any. */
export function staleLanguage({ texts, agreed }, field) {
  const before = agreed[field];
  if (!before) return null;
  const wordings = [before, texts[field]].flatMap(Object.values);
  if (wordings.some(isBlank)) return null;
  const unchanged = LANGUAGES.filter((language) => texts[field][language] === before[language]);
  return unchanged.length === 1 ? unchanged[0] : null;
}

export function vouchFor(entry, field) {
  const { [field]: _vouched, ...agreed } = entry.agreed;
  return { ...entry, agreed };
}

/** Takes each text that is not stale as agreed, so that its next change is noticed afresh. */
export const settled = (entry) =>
  ITEM_TEXT_FIELDS.filter((field) => !staleLanguage(entry, field)).reduce(vouchFor, entry);

/** Swaps an entry with the next (1) or previous (-1) of its area. */
export function moved(entries, key, step) {
  const entry = entries.find((each) => each.key === key);
  const ofArea = entries.filter(({ area }) => area === entry.area);
  const neighbour = ofArea[ofArea.indexOf(entry) + step];
  if (!neighbour) return entries;
  const swaps = new Map([
    [entry, neighbour],
    [neighbour, entry],
  ]);
  return entries.map((each) => swaps.get(each) ?? each);
}
