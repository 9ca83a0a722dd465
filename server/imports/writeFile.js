// The two workbooks that the import hands out. Every cell is text, so none can run as a formula.
import writeWorkbook from 'write-excel-file/node';
import { headerOf } from '../../rules/imports/columns.js';
import { importText } from '../../rules/imports/problems.js';
import { openSheet } from './readFile.js';

const BLANK_FIELDS = ['name', 'licenceNo', 'bizRegNo', 'category', 'address', 'phone'];
const FORMATTED_BLANK_ROWS = 1000;
const COLUMN_WIDTH = 24;

// Formatted as text, a cell keeps a number's leading zeros and all its digits.
const textCell = (value) => ({ value, type: String, format: '@' });

function workbookOf(headers, rows) {
  const heading = headers.map((value) => ({ ...textCell(value), fontWeight: 'bold' }));
  const columns = headers.map(() => ({ width: COLUMN_WIDTH }));
  const data = [heading, ...rows.map((cells) => cells.map(textCell))];
  return writeWorkbook(data, { columns, stickyRowsCount: 1 }).toBuffer();
}

export function blankWorkbook({ language, designated }) {
  const more = designated ? ['designatedFrom', 'validUntil', 'designationNo'] : ['closedOn'];
  const fields = [...BLANK_FIELDS, 'neighbourhood', ...more];
  const headers = fields.map((field) => headerOf(field, language));
  return workbookOf(headers, Array(FORMATTED_BLANK_ROWS).fill(fields.map(() => '')));
}

/** The file's header and its rows with `problems`, which a last column words. */
export async function problemWorkbook(bytes, { encoding, language, problems }) {
  const { headers, eachRow } = await openSheet(bytes, encoding);
  const notes = new Map();
  for (const { row, column, message } of problems) {
    notes.set(row, [...(notes.get(row) ?? []), `${column}: ${message}`]);
  }
  const problemHeader = importText('problemHeader', language);
  // Mended rows come back with the column of the last round.
  const kept = headers.at(-1) === problemHeader ? headers.slice(0, -1) : headers;
  const rows = [];
  await eachRow((cells, row) => {
    if (!notes.has(row)) return;
    const own = kept.map((_, column) => cells[column]?.trim() ?? '');
    rows.push([...own, notes.get(row).join(' '), ...cells.slice(headers.length)]);
  });
  return workbookOf([...kept, problemHeader], rows);
}
