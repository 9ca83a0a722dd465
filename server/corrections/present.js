import { loadTemplate } from '../checklists/templates.js';
import { fromRow, historyById } from './rows.js';

/** Corrections from their rows, each with its checklist item and its history, oldest entry first. */
export async function presentCorrections(db, rows) {
  const histories = await historyById(db, rows);
  const presented = [];
  for (const row of rows) {
    const { items } = await loadTemplate(db, row.localGovId, row.templateVersion);
    const item = items.find(({ code }) => code === row.itemCode);
    const history = histories.get(row.id);
    const { actorName: revisedBy, at: revisedAt } = history.at(-1);
    presented.push({ ...fromRow(row), item, history, revisedBy, revisedAt });
  }
  return presented;
}
