import { dueReasons } from './views.js';

export const OFFLINE_PREMISES_LIMIT = 10_000;
export const RECENTLY_OPENED_LIMIT = 100;

// Few enough that one reply does not hold up the server's other calls.
export const PREMISES_PER_REQUEST = 250;
export const FINDINGS_PER_REQUEST = 200;
export const CORRECTIONS_PER_REQUEST = 500;

/** Splits premises into groups whose findings and open corrections fit one reply. */
export function inBatches(premisesList) {
  const batches = [];
  let room = 0;
  for (const premises of premisesList) {
    const size = 1 + premises.openCorrections + premises.correctionsToVerify;
    if (size > room) {
      batches.push([]);
      room = FINDINGS_PER_REQUEST;
    }
    batches.at(-1).push(premises);
    room -= size;
  }
  return batches;
}

/** Splits premises into those that an officer may well visit, likeliest first, and the others. */
export function splitByNeed(premisesList, { openedIds, plannedIds = [], lines }) {
  const opened = new Set([...plannedIds, ...openedIds]);
  const [planned, due, others] = [[], [], []];
  for (const premises of premisesList) {
    if (premises.nextAppointment || opened.has(premises.id)) planned.push(premises);
    else if (premises.correctionsToVerify > 0 || dueReasons(premises, lines).length > 0)
      due.push(premises);
    else others.push(premises);
  }
  return { needed: [...planned, ...due], others };
}

/** At most the limit, in the list's order. Those that are needed least are the first to go. */
export function keptWithinLimit(premisesList, needs) {
  const { needed, others } = splitByNeed(premisesList, needs);
  const kept = [...needed, ...others].slice(0, OFFLINE_PREMISES_LIMIT);
  return kept.sort((one, other) => (one.searchKey < other.searchKey ? -1 : 1));
}

/** Rows of values under one row of names: less than half the bytes of a list of objects. */
export const packRows = (records, columns = Object.keys(records[0] ?? {})) => ({
  columns,
  rows: records.map((record) => columns.map((column) => record[column])),
});

export const unpackRows = ({ columns, rows }) =>
  rows.map((row) => {
    const record = {};
    columns.forEach((column, index) => (record[column] = row[index]));
    return record;
  });
