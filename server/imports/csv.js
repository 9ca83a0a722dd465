import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { IMPORT_ROW_LIMIT } from '../../rules/imports/limits.js';
import { bestReading, HEADER_SEARCH_ROWS, isEmptyRow } from './header.js';
import { Unreadable } from './Unreadable.js';

const DELIMITERS = [',', ';', '\t', '|'];
const HEADER_SEARCH_CHARACTERS = 200_000;
const LINE_FEED = 0x0a;

// Finding the encoding of a large file takes seconds, and counting its rows needs none.
function refuseTooManyRows(bytes) {
  const allowed = IMPORT_ROW_LIMIT + HEADER_SEARCH_ROWS;
  let lines = 0;
  let at = -1;
  while (lines <= allowed && (at = bytes.indexOf(LINE_FEED, at + 1)) !== -1) lines += 1;
  if (lines <= allowed) return;
  let rows = 0;
  Papa.parse(bytes.toString('latin1'), {
    step({ data }) {
      if (!isEmptyRow(data) && (rows += 1) > allowed) throw new Unreadable('tooManyRows');
    },
  });
}

/** A CSV file as a sheet: `{encoding, header, firstRows, eachRow(visit)}`. */
export function openCsv(bytes, chosenEncoding) {
  refuseTooManyRows(bytes);
  const encoding = chosenEncoding ?? detect(bytes);
  if (!iconv.encodingExists(encoding)) throw new Unreadable('unknownEncoding');
  const text = iconv.decode(bytes, encoding);

  // Titles above the header mislead the parser's own guess of the delimiter.
  const start = text.slice(0, HEADER_SEARCH_CHARACTERS);
  const { delimiter, header, firstRows } = bestReading(
    DELIMITERS.map((each) => ({
      delimiter: each,
      firstRows: Papa.parse(start, { delimiter: each, preview: HEADER_SEARCH_ROWS }).data,
    })),
  );

  function eachRow(visit) {
    let row = 0;
    Papa.parse(text, {
      delimiter,
      step({ data, errors }) {
        row += 1;
        // The cell would swallow the rows after it.
        if (errors.length > 0) throw new Unreadable('brokenQuotes', { row });
        visit(data, row);
      },
    });
  }
  return { encoding, header, firstRows, eachRow };
}
