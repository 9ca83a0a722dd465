import { PROFILE_FIELDS } from '../../rules/imports/changes.js';
import { columnLetters, headerOf } from '../../rules/imports/columns.js';
import { LISTED_PROBLEM_LIMIT } from '../../rules/imports/limits.js';
import { importText } from '../../rules/imports/problems.js';

const FIRST_ROWS = 5;
const LISTED_CHANGE_LIMIT = 500;

/** A problem's `column` is the file's own header, where it has one for the field. */
export function wordProblems(problems, { headers, columns }, language) {
  const columnOf = (field) =>
    field in columns
      ? headers[columns[field]] || columnLetters(columns[field])
      : headerOf(field, language);
  return problems.map(({ row, field, code }) => ({
    row,
    column: columnOf(field),
    code,
    message: importText(code, language),
  }));
}

const profileOf = (premises) =>
  Object.fromEntries(PROFILE_FIELDS.map((field) => [field, premises[field]]));

function firstRows(plan) {
  const rows = ['created', 'updated', 'unchanged'].flatMap((outcome) =>
    plan[outcome].slice(0, FIRST_ROWS).map(({ row, premises, term }) => ({
      ...{ row, outcome, term },
      ...profileOf(premises),
    })),
  );
  return rows.sort((one, other) => one.row - other.row).slice(0, FIRST_ROWS);
}

const named = ({ row, premises: { name, address } }) => ({ row, name, address });

const presentChange = (entry) => ({
  ...named(entry),
  term: entry.term,
  fields: entry.fields.map((field) => ({
    field,
    from: entry.before[field],
    to: entry.premises[field],
  })),
});

// Of a list of designations, the lead chooses whether these are added.
const unknownOf = ({ skipped }) =>
  skipped
    .filter(({ reason }) => reason === 'unknown')
    .slice(0, LISTED_CHANGE_LIMIT)
    .map(({ row, values: { name, licenceNo, bizRegNo, address, lotAddress } }) => ({
      row,
      name: name ?? licenceNo ?? bizRegNo ?? '',
      address: address ?? lotAddress ?? '',
    }));

/** The reply to a preview and to an import alike. */
export function presentPlan(plan, file, language) {
  const skippedBecause = {};
  for (const { reason } of plan.skipped) skippedBecause[reason] = (skippedBecause[reason] ?? 0) + 1;
  const counted = ['created', 'updated', 'unchanged', 'closed', 'skipped'];
  return {
    ...Object.fromEntries(counted.map((outcome) => [outcome, plan[outcome].length])),
    skippedBecause,
    problems: wordProblems(plan.problems.slice(0, LISTED_PROBLEM_LIMIT), file, language),
    problemRows: new Set(plan.problems.map(({ row }) => row)).size,
    file,
    firstRows: firstRows(plan),
    changes: plan.updated.slice(0, LISTED_CHANGE_LIMIT).map(presentChange),
    unknown: unknownOf(plan),
    closings: plan.closed.map((entry) => ({ ...named(entry), closedOn: entry.closedOn })),
  };
}
