// Turns one row of a file into checked values. Knows nothing of what is stored.
import { address, bizRegNo, phone, shortText } from '../premises/schemas.js';
import { foldKey } from '../text.js';
import { saysNothing, tidyCell } from './cells.js';
import { readDay } from './days.js';

const CLOSED = /폐업|폐쇄|취소|말소|^closed|^ceased/;
const OPEN = /^(영업|정상|운영|휴업|open|active|operating|trading|suspended)/;
const NOT_DESIGNATED = /미지정|비지정|취소|안됨|없음|^(no|n$|x$|revoked|false)/;
const TOTAL_OR_FOOTNOTE = /^((총?합|총|소)?계|(grand|sub)?total)$|^(※|\*|(source|notes?|출처):)/;

// What Excel leaves of a long number. Rows of different licences would all read the same.
const ROUNDED_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;

const text = (schema) => (cell) => {
  if (cell.includes('\ufffd')) return { problem: 'wrongEncoding' };
  const { data, error } = schema.safeParse(cell);
  return error ? { problem: error.issues[0].message } : { value: data };
};

const number = (schema) => (cell) =>
  ROUNDED_NUMBER.test(cell) ? { problem: 'roundedNumber' } : text(schema)(cell);

function date(cell) {
  const { day, problem } = readDay(cell);
  return { value: day, problem };
}

const word = (cell) => ({ value: foldKey(cell) });

const READERS = {
  name: text(shortText),
  licenceNo: number(shortText),
  bizRegNo: number(bizRegNo),
  category: text(shortText),
  address: text(address),
  lotAddress: text(address),
  phone: text(phone),
  neighbourhood: text(shortText),
  status: word,
  closedOn: date,
  designation: word,
  designatedFrom: date,
  redesignatedOn: date,
  // A period, "2024.12.10 ~ 2026.12.09", ends on its last date.
  validUntil: (cell) => date(cell.split(/[~～]/).pop()),
  designationNo: text(shortText),
  revokedOn: date,
};

// "None" can be a name, and is an answer to "Designation".
const TAKEN_AS_WRITTEN = ['name', 'designation'];

function termOf(values, today, addProblem) {
  const { designatedFrom, redesignatedOn, validUntil = null, designationNo = null } = values;
  const latest =
    (redesignatedOn ?? '') > (designatedFrom ?? '') ? 'redesignatedOn' : 'designatedFrom';
  const from = values[latest] ?? null;
  if (NOT_DESIGNATED.test(values.designation ?? '')) return null;
  if (values.revokedOn && values.revokedOn >= (from ?? '')) return null;
  if (from && from > today) addProblem(latest, 'dateInFuture');
  if (from && validUntil && validUntil < from) addProblem('validUntil', 'endBeforeStart');
  return { designatedFrom: from, validUntil, designationNo };
}

/**
 * `{row, values, closed, term, problems}`, or null for a row that is about no premises. `values`
 * holds only the cells that say something. `term` is null unless the row designates.
 */
export function readRow(cells, row, { columns, designated, today }) {
  const values = {};
  const problems = [];
  const addProblem = (field, code) => problems.push({ row, field, code });
  for (const [field, column] of Object.entries(columns)) {
    const cell = tidyCell(cells[column] ?? '');
    if (cell === '' || (saysNothing(cell) && !TAKEN_AS_WRITTEN.includes(field))) continue;
    const { value, problem } = READERS[field](cell);
    if (problem) addProblem(field, problem);
    else values[field] = value;
  }

  const filled = Object.keys(values);
  const isLoneName = filled.length === 1 && values.name;
  if (problems.length === 0 && filled.length === 0) return null;
  if (isLoneName && TOTAL_OR_FOOTNOTE.test(foldKey(values.name))) return null;

  const { status = '', closedOn } = values;
  const closed = CLOSED.test(status) || (Boolean(closedOn) && !OPEN.test(status));
  if (closed && closedOn > today) addProblem('closedOn', 'dateInFuture');
  const term = designated ? termOf(values, today, addProblem) : null;
  return { row, values, closed, term, problems };
}
