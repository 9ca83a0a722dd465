import { loadTemplate } from '../checklists/templates.js';

async function historyById(db, ids) {
  const history = new Map(ids.map((id) => [id, []]));
  if (ids.length === 0) return history;
  const events = await db
    .selectFrom('correctionEvents')
    .selectAll()
    .where('correctionId', 'in', ids)
    .orderBy('at')
    .orderBy('revision')
    .execute();
  for (const { correctionId, photoIds, ...event } of events) {
    history.get(correctionId).push({ ...event, photoIds: JSON.parse(photoIds) });
  }
  return history;
}

/** Corrections, each with its checklist item and its history, oldest entry first. */
export async function presentCorrections(db, corrections) {
  const ids = corrections.map(({ id }) => id);
  const history = await historyById(db, ids);
  const presented = [];
  for (const correction of corrections) {
    const { items } = await loadTemplate(db, correction.localGovId, correction.templateVersion);
    const item = items.find(({ code }) => code === correction.itemCode);
    presented.push({ ...correction, item, history: history.get(correction.id) });
  }
  return presented;
}
