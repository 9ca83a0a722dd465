import Papa from 'papaparse';
import { FORMULA_START } from '../../rules/imports/cells.js';

// Without it, Excel reads the file in the computer's own encoding.
const BYTE_ORDER_MARK = '\ufeff';
const LINE_END = '\r\n';

const write = (cells) => Papa.unparse([cells], { escapeFormulae: FORMULA_START });

/** Yields a CSV file's bytes. Text that a spreadsheet would run gets an apostrophe before it. */
export default async function* csvFile({ columns, language }, batches) {
  const written = new WeakMap();
  const textOf = (part) => written.get(part) ?? written.set(part, write(part)).get(part);
  yield Buffer.from(
    BYTE_ORDER_MARK + write(columns.map(({ header }) => header(language))) + LINE_END,
  );
  for await (const rows of batches) {
    let text = '';
    for (const parts of rows) {
      for (let at = 0; at < parts.length; at += 1) text += (at > 0 ? ',' : '') + textOf(parts[at]);
      text += LINE_END;
    }
    yield Buffer.from(text);
  }
}
