import { isRepeat } from '../../rules/corrections/repeats.js';
import { loadTemplate } from '../checklists/templates.js';
import { recentHistories } from './history.js';
import { fromRow } from './rows.js';
import { verifiedItems } from './verified.js';

/** Corrections from their rows, each with its checklist item and its recent history. */
export async function presentCorrections(db, rows) {
  const histories = await recentHistories(
    db,
    rows.map(({ id }) => id),
  );
  const verified = await verifiedItems(db, [...new Set(rows.map((row) => row.premisesId))]);
  const presented = [];
  for (const row of rows) {
    const { items } = await loadTemplate(db, row.localGovId, row.templateVersion);
    const item = items.find(({ code }) => code === row.itemCode);
    const recent = histories.get(row.id);
    const { actorName: revisedBy, at: revisedAt } = recent.history.at(-1);
    presented.push({
      ...fromRow(row),
      item,
      ...recent,
      revisedBy,
      revisedAt,
      isRepeat: isRepeat(verified.get(row.premisesId), row.itemCode, row.openedAt),
    });
  }
  return presented;
}
