// From a file's bytes to checked rows.
import { tidyCell } from '../../rules/imports/cells.js';
import { fieldsRead, recogniseColumns } from '../../rules/imports/columns.js';
import { IMPORT_COLUMN_LIMIT, IMPORT_ROW_LIMIT } from '../../rules/imports/limits.js';
import { readRow } from '../../rules/imports/rows.js';
import { isEmptyRow } from './header.js';
import { toParcel } from './parcels.js';
import { Unreadable } from './Unreadable.js';

const HEADER_LENGTH_LIMIT = 100;
const ROWS_PER_PARCEL = 500;

const startsWith = (bytes, hex) => bytes.toString('hex', 0, hex.length / 2) === hex;

export async function openSheet(bytes, encoding) {
  // An .xls, or a workbook with a password.
  if (startsWith(bytes, 'd0cf11e0')) throw new Unreadable('unreadableFile');
  const sheet = startsWith(bytes, '504b0304')
    ? await (await import('./workbook.js')).openWorkbook(bytes)
    : (await import('./csv.js')).openCsv(bytes, encoding);
  if (sheet.header.index === -1) throw new Unreadable('emptyFile');
  const headers = sheet.firstRows[sheet.header.index];
  if (headers.length > IMPORT_COLUMN_LIMIT) throw new Unreadable('tooManyColumns');
  return { ...sheet, headers, headerRow: sheet.header.index + 1 };
}

/** The recognised columns, but for those that the lead chose. A null choice leaves a field out. */
function columnsFor(headers, { columns: chosen, designated }) {
  const taken = Object.values(chosen ?? {});
  const recognised = Object.entries(recogniseColumns(headers));
  const columns = {
    ...Object.fromEntries(recognised.filter(([, column]) => !taken.includes(column))),
    ...chosen,
  };
  const fields = fieldsRead(designated).filter((field) => Number.isInteger(columns[field]));
  return Object.fromEntries(fields.map((field) => [field, columns[field]]));
}

/** `{file, rows}`: how the file was understood, and parcels of its rows as `readRow` gives them. */
export async function readFile(bytes, options) {
  const sheet = await openSheet(bytes, options.encoding);
  const { headers, headerRow } = sheet;
  const columns = columnsFor(headers, options);
  const file = {
    encoding: sheet.encoding ?? null,
    sheet: sheet.name ?? null,
    otherSheets: sheet.otherSheets ?? 0,
    headerRow,
    headers: headers.map((header) => tidyCell(header).slice(0, HEADER_LENGTH_LIMIT)),
    columns,
    looksDesignated: 'designatedFrom' in recogniseColumns(headers),
  };
  const key = ['name', 'licenceNo', 'bizRegNo'].find((field) => field in columns);
  if (!key) throw new Unreadable('noColumns', { file });

  const settings = { ...options, columns };
  const repeatsHeader = (cells) => headers.every((header, column) => header === cells[column]);
  const rows = [];
  const unpacked = [];
  let count = 0;
  await sheet.eachRow((cells, number) => {
    if (number <= headerRow || repeatsHeader(cells)) return;
    const row = readRow(cells, number, settings);
    if (!row) return;
    // An unquoted comma has moved the later cells into the wrong columns.
    if (!isEmptyRow(cells.slice(headers.length))) {
      row.problems = [{ row: number, field: key, code: 'extraCells' }];
    }
    count += 1;
    if (count > IMPORT_ROW_LIMIT) throw new Unreadable('tooManyRows');
    if (unpacked.push(row) === ROWS_PER_PARCEL) rows.push(toParcel(unpacked.splice(0)));
  });
  return { file, rows: [...rows, toParcel(unpacked)] };
}
