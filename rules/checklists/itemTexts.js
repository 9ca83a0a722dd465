export const ITEM_TEXT_FIELDS = [
  'section',
  'title',
  'criterion',
  'standard',
  'improvementText',
  'actionGuidance',
];

/** The item with each text in the given language, where it has a translation of that text. */
export function itemInLanguage(item, language) {
  const translated = Object.entries(item.translations?.[language] ?? {});
  return { ...item, ...Object.fromEntries(translated.filter(([, text]) => text)) };
}
