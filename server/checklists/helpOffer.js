import { HELP_FIELDS } from '../../rules/checklists/itemTexts.js';
import starter from './starter.js';

const STARTER_ITEMS = new Map(starter.map((item) => [item.code, item]));

const hasHelp = (item) => HELP_FIELDS.some((field) => item[field]);

/**
 * The starter's items whose help fits a checklist that has none. Help describes a standard, so an
 * item whose standard was rewritten gets none. A lead who has written any help has decided.
 */
export function helpOnOffer({ items }) {
  if (items.some(hasHelp)) return [];
  return items.flatMap(({ code, area, standard }) => {
    const source = STARTER_ITEMS.get(code);
    return source?.area === area && source.standard === standard ? [source] : [];
  });
}
