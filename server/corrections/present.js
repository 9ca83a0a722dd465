import { loadTemplate } from '../checklists/templates.js';
import { recentHistories } from './history.js';
import { fromRow } from './rows.js';

/** Corrections from their rows, each with its checklist item and its recent history. */
export async function presentCorrections(db, rows) {
  const histories = await recentHistories(
    db,
    rows.map(({ id }) => id),
  );
  const presented = [];
  for (const row of rows) {
    const { items } = await loadTemplate(db, row.localGovId, row.templateVersion);
    const item = items.find(({ code }) => code === row.itemCode);
    const recent = histories.get(row.id);
    const { actorName: revisedBy, at: revisedAt } = recent.history.at(-1);
    presented.push({ ...fromRow(row), item, ...recent, revisedBy, revisedAt });
  }
  return presented;
}
