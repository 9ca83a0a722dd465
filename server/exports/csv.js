import Papa from 'papaparse';
import { FORMULA_START } from '../../rules/imports/cells.js';

// Without it, Excel reads the file in the computer's own encoding.
const BYTE_ORDER_MARK = Buffer.from('\ufeff');
const LINE_END = '\r\n';

const write = (cells, end) =>
  Buffer.from(Papa.unparse([cells], { escapeFormulae: FORMULA_START }) + end);

/** Yields a CSV file's bytes. Text that a spreadsheet would run gets an apostrophe before it. */
export default async function* csvFile({ columns, language }, batches) {
  const written = new WeakMap();
  const headers = columns.map(({ header }) => header(language));
  yield Buffer.concat([BYTE_ORDER_MARK, write(headers, LINE_END)]);
  for await (const rows of batches) {
    const pieces = [];
    for (const parts of rows) {
      for (const part of parts) {
        let bytes = written.get(part);
        if (!bytes)
          written.set(part, (bytes = write(part, part === parts.at(-1) ? LINE_END : ',')));
        pieces.push(bytes);
      }
    }
    yield Buffer.concat(pieces);
  }
}
