import { ITEM_TEXT_FIELDS } from '../../../rules/checklists/itemTexts.js';
import { templateItemSchema } from '../../../rules/checklists/schemas.js';
import { generalMaximum, templateProblems } from '../../../rules/checklists/templates.js';
import { foldKey } from '../../../rules/text.js';
import { AREAS } from '../../../rules/vocabulary.js';
import { itemOf, staleLanguage } from './entries';

// An edit replaces one entry, so a keystroke checks one item rather than all.
const checked = new WeakMap();

function check(entry) {
  if (!checked.has(entry)) {
    const item = itemOf(entry);
    const issues = templateItemSchema.safeParse(item).error?.issues ?? [];
    const stale = ITEM_TEXT_FIELDS.filter((field) => staleLanguage(entry, field));
    const problems = Object.fromEntries([
      ...stale.map((field) => [field, 'staleTranslation']),
      ...issues.map(({ path, message }) => [path.at(-1), message]),
    ]);
    checked.set(entry, { item: { ...item, maxScore: item.maxScore || 0 }, problems });
  }
  return checked.get(entry);
}

const namesOf = (entry) => Object.values(entry.texts.section).map(foldKey).filter(Boolean);

/** Puts each entry with the first that names its section in either language. A new one takes its words. */
function bySection(entries) {
  const sections = [];
  for (const entry of entries) {
    const names = namesOf(entry);
    const section = sections.find((one) => one.names.some((name) => names.includes(name)));
    if (section) section.members.push(worded(entry, section.members[0].texts.section));
    else sections.push({ names, members: [entry] });
  }
  return sections.flatMap(({ members }) => members);
}

const worded = (entry, section) =>
  entry.isNew ? { ...entry, texts: { ...entry.texts, section } } : entry;

/**
 * What would be published after the `current` template, and what stops it: `problems` maps the key
 * of each faulty entry to its problem codes by field.
 */
export default function review(entries, current) {
  const ordered = AREAS.flatMap((area) =>
    bySection(entries.filter((entry) => entry.area === area)),
  );
  const items = ordered.map((entry) => check(entry).item);
  const ofWhole = templateProblems(items, current.retiredCodes);
  const published = new Set(current.items.map(({ code }) => code.toLowerCase()));

  const problems = new Map();
  ordered.forEach((entry, index) => {
    // A removed item's findings must not pass to a new item of the same code.
    const takesOver = entry.isNew && published.has(items[index].code.toLowerCase());
    const code = ofWhole[`items.${index}.code`] ?? (takesOver && 'retiredItemCode');
    const maxScore = ofWhole[`items.${index}.maxScore`];
    const own = check(entry).problems;
    const all =
      code || maxScore ? { ...(code && { code }), ...(maxScore && { maxScore }), ...own } : own;
    if (Object.keys(all).length > 0) problems.set(entry.key, all);
  });

  return { items, problems, generalSum: generalMaximum(items), sumIsWrong: Boolean(ofWhole.items) };
}
