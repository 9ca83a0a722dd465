// What a file would do to a government's premises. The preview shows this plan; the import stores it.
import { PROFILE_FIELDS, profileChanges, saysTheSame, termToRecord } from './changes.js';
import { createMatcher, hasOtherNumber, onlyOne } from './matching.js';
import { agreeRepeats, refuseContested } from './repeats.js';

const BLANK = {
  ...Object.fromEntries(PROFILE_FIELDS.map((field) => [field, null])),
  ...{ name: '', address: '', phone: '', closedOn: null, designation: 'none' },
};

/** Tells whether the file has an open row for a premises, counting rows that have problems. */
function openRowTest(matcher, openRows) {
  const named = new Set();
  const numbers = new Set();
  const places = new Set();
  for (const { values } of openRows) {
    const premises = matcher.byKey(values);
    numbers.add(values.bizRegNo);
    if (premises) named.add(premises);
    else matcher.byPlace(values).forEach((shelf) => places.add(shelf));
  }
  for (const shelf of places) shelf.forEach((premises) => named.add(premises));
  return (premises) =>
    named.has(premises) || (!premises.licenceNo && numbers.has(premises.bizRegNo));
}

// A closing from before the handover is the previous owner's, unless it bears the new one's number.
const isPreviousOwners = (matcher, premises, { licenceNo, bizRegNo, closedOn = '' }) =>
  hasOtherNumber(premises, { bizRegNo })
    ? matcher.withLicence(licenceNo).some((earlier) => earlier.bizRegNo === bizRegNo)
    : !bizRegNo && Boolean(premises.handedOverOn) && closedOn <= premises.handedOverOn;

// A premises that closed may have left its numbers to another, which its row must not close too.
const isKnownClosing = (matcher, { name, licenceNo, bizRegNo, closedOn }) =>
  [...matcher.withLicence(licenceNo), ...matcher.withNumber(bizRegNo)].some(
    (one) => closedOn && one.closedOn === closedOn && saysTheSame('name', one.name, name),
  );

function planClosings({ matcher, skip, refuse, today }, closedRows, openRows) {
  if (closedRows.length === 0) return [];
  const hasOpenRow = openRowTest(matcher, openRows);
  const closings = new Map();
  for (const row of closedRows) {
    const premises = matcher.byKey(row.values);
    if (!premises || premises.closedOn || hasOpenRow(premises)) skip(row, 'closedRow');
    else if (isPreviousOwners(matcher, premises, row.values)) skip(row, 'beforeHandover');
    else if (isKnownClosing(matcher, row.values)) skip(row, 'closedRow');
    else if (row.problems.length > 0) refuse(row);
    else if (hasOtherNumber(premises, row.values)) refuse(row, 'bizRegNo', 'anotherOwner');
    else {
      const { closedOn = today } = row.values;
      if (closedOn > (closings.get(premises)?.closedOn ?? '')) {
        closings.set(premises, { row: row.row, premises, closedOn });
      }
    }
  }
  // Only now, so that every closed row met the same premises. It frees their numbers for open rows.
  for (const { premises, closedOn } of closings.values()) {
    matcher.change(premises, { closedOn });
  }
  return [...closings.values()];
}

/** Surer matches go first, so that a guess by name never takes a premises from its own row. */
function inMatchingOrder(matcher, rows) {
  function rank(values) {
    if (matcher.byKey(values)) return 0;
    // Whether this is a new owner depends on whether any other row is about the old one.
    if (matcher.otherOwnerAt(values)) return 4;
    if (values.licenceNo) return 1;
    return values.bizRegNo ? 2 : 3;
  }
  const ranked = [[], [], [], [], []];
  for (const row of rows) ranked[rank(row.values)].push(row);
  return ranked.flat();
}

/** `{premises}`, `{problem: [field, code]}`, or `{}` for a row that is about a new premises. */
function match({ matcher, touched }, values) {
  const keyed = matcher.byKey(values);
  if (keyed) {
    return hasOtherNumber(keyed, values)
      ? { problem: ['bizRegNo', 'anotherOwner'] }
      : { premises: keyed };
  }
  const shelves = matcher.byPlace(values);
  if (shelves.length > 0) {
    const [first] = shelves[0];
    const isSure = first.closedOn || onlyOne(shelves);
    return isSure ? { premises: first } : { problem: ['name', 'severalMatches'] };
  }
  const sold = matcher.otherOwnerAt(values);
  return sold && !touched.has(sold) ? { problem: ['bizRegNo', 'anotherOwner'] } : {};
}

function revise({ matcher, touched, designated }, premises, { row, values, term }) {
  if (!touched.has(premises)) touched.set(premises, { row, before: premises, term, lastRow: row });
  // The later row of the file holds, whichever was matched first.
  const entry = touched.get(premises);
  const blanksOnly = designated || row < entry.lastRow;
  entry.lastRow = Math.max(entry.lastRow, row);
  const changes = profileChanges(premises, values, { blanksOnly });
  if (Object.keys(changes).every((field) => changes[field] === premises[field])) return;
  // Copied only now, since most of a register is as it was last month.
  if (entry.before === premises) entry.before = { ...premises };
  matcher.change(premises, changes);
}

function planOpenRow(context, row) {
  const { matcher, touched, skip, refuse, designated, create } = context;
  const { values, term } = row;
  const { premises: known, problem } = match(context, values);
  if (problem) return refuse(row, ...problem);
  if (known?.closedOn) return skip(row, 'premisesClosed');
  if (!known && !create) return skip(row, 'unknown');
  if (!known && !values.name) return refuse(row, 'name', 'required');
  if (term && (term.designatedFrom ?? '') < (known?.handedOverOn ?? '')) {
    return skip(row, 'beforeHandover');
  }
  if (matcher.withNumber(values.bizRegNo).some((other) => other !== known && !other.closedOn)) {
    return refuse(row, 'bizRegNo', 'duplicateBizRegNo');
  }

  if (known) return revise(context, known, row);
  const premises = { ...BLANK, ...profileChanges(BLANK, values, { blanksOnly: designated }) };
  touched.set(premises, { row: row.row, before: null, term, lastRow: row.row });
  matcher.file(premises);
}

function outcomes(touched) {
  const lists = { created: [], updated: [], unchanged: [] };
  for (const [after, { row, before, term: listed }] of touched) {
    const term = listed && termToRecord(after, listed);
    if (!before) {
      lists.created.push({ row, premises: after, term });
      continue;
    }
    const fields = PROFILE_FIELDS.filter((name) => !saysTheSame(name, before[name], after[name]));
    const changes = Object.fromEntries(fields.map((name) => [name, after[name]]));
    const entry = {
      row,
      premises: fields.length > 0 ? { ...before, ...changes } : before,
      before,
      fields,
      term,
    };
    lists[fields.length > 0 || term ? 'updated' : 'unchanged'].push(entry);
  }
  return lists;
}

/** Files copies. Text that the row of its licence repeats is kept once, which saves much memory. */
function fileStored(matcher, stored, rows) {
  const byLicence = new Map();
  for (const { values } of rows) byLicence.set(values.licenceNo, values);
  for (const premises of stored) {
    const copy = { ...premises };
    const values = byLicence.get(copy.licenceNo);
    for (const field of values ? PROFILE_FIELDS : []) {
      if (values[field] === copy[field]) copy[field] = values[field];
    }
    matcher.file(copy);
  }
}

function matchRows(given, stored, { designated = false, create = true, today }) {
  const rows = [...given];
  const skipped = [];
  const problems = [];
  const context = {
    ...{ designated, create, today },
    matcher: createMatcher(),
    touched: new Map(),
    skip: ({ row, values }, reason) => skipped.push({ row, reason, values }),
    refuse: ({ row, problems: own }, field, code) =>
      problems.push(...(field ? [{ row, field, code }] : own)),
  };
  const isRevoked = (row) => designated && !row.term;
  const openRows = agreeRepeats(
    refuseContested(rows.filter((row) => !row.closed && !isRevoked(row))),
  );
  const closedRows = rows.filter((row) => row.closed);
  fileStored(context.matcher, stored, rows);

  // A list of designations is older than the register, so it closes nothing.
  for (const row of designated ? rows : []) {
    if (row.closed || isRevoked(row)) context.skip(row, row.closed ? 'closedRow' : 'notDesignated');
  }
  const closed = designated ? [] : planClosings(context, closedRows, openRows);

  for (const row of inMatchingOrder(context.matcher, openRows)) {
    if (row.problems.length > 0) context.refuse(row);
    else planOpenRow(context, row);
  }

  return { touched: context.touched, closed, skipped, problems };
}

/**
 * `rows` come from `readRow`. Each of `stored` has its profile, `closedOn`, `createdAt` and
 * `handedOverOn` (the day on which it took over), and for a list of designations its present term
 * and `decidedInApp`. Both are any iterable. Gives `{created, updated, unchanged, closed}`, with an
 * entry for each premises, and `{skipped, problems}`, with entries for rows.
 */
export function planImport(rows, stored, options) {
  // A step apart, so that the rows and their index are freed before the outcomes are listed.
  const { touched, ...others } = matchRows(rows, stored, options);
  const plan = { ...outcomes(touched), ...others };
  for (const list of Object.values(plan)) list.sort((one, other) => one.row - other.row);
  return plan;
}
