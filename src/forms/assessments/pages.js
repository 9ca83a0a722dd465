import { AREAS } from '../../../rules/vocabulary.js';

export const REVIEW = { key: 'review', step: 'review', items: [] };

/** What fell short last time, gathered before the first section. Its items keep their own pages too. */
export const EARLIER = { key: 'earlier', step: 'basic' };

// Every item of a page is drawn, none recycled, so a page is kept short.
const PAGE_LIMITS = { rows: 20, cards: 10 };

function runsOfSection(items) {
  const runs = [];
  for (const item of items) {
    const run = runs[runs.length - 1];
    if (run && (run[0].section || '') === (item.section || '')) run.push(item);
    else runs.push([item]);
  }
  return runs;
}

function evenParts(items, limit) {
  const count = Math.ceil(items.length / limit);
  const size = Math.ceil(items.length / count);
  return Array.from({ length: count }, (_, index) => ({
    section: items[0].section || null,
    part: count > 1 ? index + 1 : null,
    items: items.slice(index * size, (index + 1) * size),
  }));
}

/** The wizard's pages: one for each section of each area, then Review. `key` goes in the URL. */
export function pagesOf(items, byOfficer) {
  const limit = PAGE_LIMITS[byOfficer ? 'rows' : 'cards'];
  const ofArea = (step) =>
    runsOfSection(items.filter(({ area }) => area === step))
      .flatMap((run) => evenParts(run, limit))
      .map((page, index) => ({ ...page, step, key: index ? `${step}-${index + 1}` : step }));
  return [...AREAS.flatMap(ofArea), REVIEW];
}

/** The page of earlier findings, or null if there are none. */
export function earlierPageOf(items, earlierByCode) {
  const found = items.filter(
    ({ code, area }) => area !== 'common' && earlierByCode.get(code)?.finding,
  );
  return found.length > 0 ? { ...EARLIER, items: found } : null;
}

export function pageTitle({ key, step, section, part }, t) {
  if (key === EARLIER.key) return t('earlier.title');
  const name = section ?? t(`steps.${step}`);
  return part ? `${name} ${part}` : name;
}
