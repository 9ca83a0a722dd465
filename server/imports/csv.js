import { Readable } from 'node:stream';
import { detect } from 'chardet';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { IMPORT_ROW_LIMIT } from '../../rules/imports/limits.js';
import { bestReading, HEADER_SEARCH_ROWS } from './header.js';
import { Unreadable } from './Unreadable.js';

const DELIMITERS = [',', ';', '\t', '|'];
const CHUNK_BYTES = 256 * 1024;
const [QUOTE, LINE_FEED, DIGIT_ZERO, SEMICOLON] = Buffer.from('"\n0;');

// Finding the encoding of a large file takes seconds, and counting its filled rows needs none.
function refuseTooManyRows(bytes) {
  let [rows, isQuoted, isFilled] = [0, false, false];
  for (let at = 0; at < bytes.length; at += 1) {
    const byte = bytes[at];
    if (byte === QUOTE) isQuoted = !isQuoted;
    else if (byte >= DIGIT_ZERO && byte !== SEMICOLON) isFilled = true;
    else if (byte === LINE_FEED && isFilled && !isQuoted) [rows, isFilled] = [rows + 1, false];
  }
  if (rows > IMPORT_ROW_LIMIT + HEADER_SEARCH_ROWS) throw new Unreadable('tooManyRows');
}

// Decoded whole, a large file would take four times its size.
function* chunksOf(bytes) {
  for (let at = 0; at < bytes.length; at += CHUNK_BYTES) yield bytes.subarray(at, at + CHUNK_BYTES);
}

/** A CSV file as a sheet: `{encoding, header, firstRows, eachRow(visit)}`. */
export function openCsv(bytes, chosenEncoding) {
  refuseTooManyRows(bytes);
  const encoding = chosenEncoding ?? detect(bytes);
  if (!iconv.encodingExists(encoding)) throw new Unreadable('unknownEncoding');

  // Titles above the header mislead the parser's own guess of the delimiter.
  const start = iconv.decode(bytes.subarray(0, CHUNK_BYTES), encoding);
  const { delimiter, header, firstRows } = bestReading(
    DELIMITERS.map((each) => ({
      delimiter: each,
      firstRows: Papa.parse(start, { delimiter: each, preview: HEADER_SEARCH_ROWS }).data,
    })),
  );

  const eachRow = (visit) =>
    new Promise((complete, error) => {
      let row = 0;
      function step({ data, errors }) {
        row += 1;
        // The cell would swallow the rows after it.
        if (errors.length > 0) throw new Unreadable('brokenQuotes', { row });
        visit(data, row);
      }
      const text = Readable.from(chunksOf(bytes)).pipe(iconv.decodeStream(encoding));
      Papa.parse(text, { delimiter, step, complete, error });
    });
  return { encoding, header, firstRows, eachRow };
}
