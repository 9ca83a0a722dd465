/** What full, half and no marks look like. */
export const MARK_FIELDS = ['fullMarks', 'halfMarks', 'noMarks'];

/** Texts that help in answering an item, and are no part of a report. */
export const HELP_FIELDS = ['whereToLook', ...MARK_FIELDS, 'usualFindings'];

export const ITEM_TEXT_FIELDS = [
  'section',
  'title',
  'criterion',
  'standard',
  'improvementText',
  'actionGuidance',
  ...HELP_FIELDS,
];

const ONLY_IN = {
  actionGuidance: ['basic'],
  usualFindings: ['basic', 'general'],
  ...Object.fromEntries(MARK_FIELDS.map((field) => [field, ['general']])),
};

export const textFieldsOf = (area) =>
  ITEM_TEXT_FIELDS.filter((field) => ONLY_IN[field]?.includes(area) ?? true);

/** The item with each text in the given language, where it has a translation of that text. */
export function itemInLanguage(item, language) {
  const translated = Object.entries(item.translations?.[language] ?? {});
  return { ...item, ...Object.fromEntries(translated.filter(([, text]) => text)) };
}

export const titleInLanguage = (item, language) =>
  item.translations?.[language]?.title || item.title;

/** An item's usual findings are one text, with a finding on each line. */
export const usualFindingsOf = ({ usualFindings }) => [
  ...new Set(
    (usualFindings ?? '')
      .split('\n')
      .map((line) => line.trim())
      .filter(Boolean),
  ),
];

const omitHelp = (texts) =>
  texts && Object.fromEntries(Object.entries(texts).filter(([key]) => !HELP_FIELDS.includes(key)));

export function withoutHelp({ translations, ...item }) {
  if (!translations) return omitHelp(item);
  const languages = Object.entries(translations).map(([code, texts]) => [code, omitHelp(texts)]);
  return { ...omitHelp(item), translations: Object.fromEntries(languages) };
}
