import { Unzip, UnzipInflate } from 'fflate';
import readSheets from 'read-excel-file/node';
import { UNPACKED_MEGABYTE_LIMIT } from '../../rules/imports/limits.js';
import { bestReading, HEADER_SEARCH_ROWS } from './header.js';
import { Unreadable } from './Unreadable.js';

const UNPACKED_LIMIT = UNPACKED_MEGABYTE_LIMIT * 1024 * 1024;

// Deflate packs a thousand to one at most, which bounds what one step can unpack.
const STEP_BYTES = 8 * 1024;

/** Unpacks it once and keeps nothing, since the sizes that an archive states may be false. */
function refuseOversized(bytes) {
  let stated = 0;
  let unpacked = 0;
  const archive = new Unzip((entry) => {
    if (!/\.xml(\.rels)?$/.test(entry.name)) return;
    stated += entry.originalSize ?? 0;
    entry.ondata = (error, chunk) => {
      if (error) throw error;
      unpacked += chunk.length;
    };
    entry.start();
  });
  archive.register(UnzipInflate);
  for (let at = 0; at < bytes.length; at += STEP_BYTES) {
    archive.push(bytes.subarray(at, at + STEP_BYTES), at + STEP_BYTES >= bytes.length);
    if (Math.max(stated, unpacked) > UNPACKED_LIMIT) throw new Unreadable('workbookTooLarge');
  }
}

// A number too large for a date can still have a date's format.
const textOf = (cell) =>
  cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '#') : String(cell ?? '');

async function sheetsOf(bytes) {
  try {
    refuseOversized(bytes);
    return await readSheets(bytes);
  } catch (error) {
    throw error instanceof Unreadable ? error : new Unreadable('unreadableFile');
  }
}

/** The workbook's sheet with the best header: `{name, header, firstRows, eachRow(visit)}`. */
export async function openWorkbook(bytes) {
  const sheets = await sheetsOf(bytes);
  if (sheets.length === 0) throw new Unreadable('emptyFile');
  return bestReading(
    sheets.map(({ sheet, data }) => ({
      name: sheet,
      otherSheets: sheets.filter((other) => other.data !== data && other.data.length > 0).length,
      firstRows: data.slice(0, HEADER_SEARCH_ROWS).map((cells) => cells.map(textOf)),
      eachRow: (visit) => data.forEach((cells, index) => visit(cells.map(textOf), index + 1)),
    })),
  );
}
