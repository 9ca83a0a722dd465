import { dueReasons } from './premisesViews.js';

export const OFFLINE_PREMISES_LIMIT = 10_000;
export const RECENTLY_OPENED_LIMIT = 100;

export const PREMISES_PER_REQUEST = 500;
export const FINDINGS_PER_REQUEST = 200;

/** Splits premises into those that an officer may well visit, likeliest first, and the others. */
export function splitByNeed(premisesList, { openedIds, lines }) {
  const opened = new Set(openedIds);
  const [planned, due, others] = [[], [], []];
  for (const premises of premisesList) {
    if (premises.nextAppointment || opened.has(premises.id)) planned.push(premises);
    else (dueReasons(premises, lines).length > 0 ? due : others).push(premises);
  }
  return { needed: [...planned, ...due], others };
}
